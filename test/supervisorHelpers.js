import { screen } from '@testing-library/react-native';
import { buildAssignment, buildRecords, buildRoute } from './factories';
import { press } from './renderApp';

/** Dana has stops 1 to 3 on North Loop, and Marcus has 4 and 5 on Lakeside. */
export function buildTeamRecords() {
  const records = buildRecords({ stopCount: 5 });
  records.routes.push(buildRoute({ id: 'route-2', name: 'Lakeside' }));
  for (const number of [4, 5]) {
    records.assignments[number - 1] = buildAssignment(number, {
      collectorId: 'marcus',
      routeId: 'route-2',
      sequence: number - 3,
    });
  }
  return records;
}

export function openSwitcher() {
  return press(/^Show stops for/);
}

/** `tabName` is "Collectors" or "Routes". */
export async function switchScope(name, tabName = 'Collectors') {
  await openSwitcher();
  await press(tabName, 'tab');
  await press(new RegExp(`^${name}`), 'radio');
}

export function getSwitcherLabels() {
  return screen
    .queryAllByRole('radio')
    .map(row => row.props.accessibilityLabel);
}
