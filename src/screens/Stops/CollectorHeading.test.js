import { screen } from '@testing-library/react-native';
import { buildUser } from '../../../test/factories';
import { enterText, press, renderApp } from '../../../test/renderApp';
import { getStopNames } from '../../../test/stopListHelpers';
import { buildTeamRecords, switchScope } from '../../../test/supervisorHelpers';
import { createTestServer } from '../../../test/testDevice';

function renderEveryone(records = buildTeamRecords()) {
  return renderApp({ records, userId: 'sam' });
}

/** The first words of each heading's and row's label. */
function getListItems() {
  return screen
    .getAllByRole('button', { name: /^Stops? (of|\d)/ })
    .map(item => item.props.accessibilityLabel.match(/^Stops? (of \w+|\d)/)[0]);
}

function getHeadingLabels() {
  return screen
    .queryAllByRole('button', { name: /^Stops of/ })
    .map(heading => heading.props.accessibilityLabel);
}

test('groups Everyone by collector, each in sequence order', async () => {
  await renderEveryone();

  expect(getListItems()).toEqual([
    'Stops of Dana',
    'Stop 1',
    'Stop 2',
    'Stop 3',
    'Stops of Marcus',
    'Stop 1',
    'Stop 2',
  ]);
});

test('groups a shared route by collector, with their progress on it', async () => {
  const records = buildTeamRecords();
  records.assignments[0].routeId = 'route-2';
  await renderEveryone(records);

  await switchScope('Lakeside', 'Routes');

  expect(getHeadingLabels().sort()).toEqual([
    'Stops of Dana Reyes · 0 of 1 done',
    'Stops of Marcus Bell · 0 of 2 done',
  ]);
});

test('keeps only the groups that match a search, with their whole progress', async () => {
  await renderEveryone();

  await enterText('Search stops', 'location 5');

  expect(getHeadingLabels()).toEqual(['Stops of Marcus Bell · 0 of 2 done']);
});

test('marks a deactivated collector', async () => {
  const server = createTestServer(buildTeamRecords());
  server.putRecords({ users: [buildUser({ active: false })] });

  await renderApp({ server, userId: 'sam' });

  expect(getHeadingLabels()).toContain(
    'Stops of Dana Reyes · 0 of 3 done · Inactive',
  );
});

test('opens the collector’s day, which has no heading', async () => {
  await renderEveryone();

  await press(/^Stops of Marcus Bell/);

  expect(getStopNames()).toEqual(['Location 4', 'Location 5']);
  expect(getHeadingLabels()).toEqual([]);
});
