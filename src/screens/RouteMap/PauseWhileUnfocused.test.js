import { screen } from '@testing-library/react-native';
import { buildRecords } from '../../../test/factories';
import { press } from '../../../test/renderApp';
import { getMapProps, renderMap } from '../../../test/routeMapHelpers';
import { finishTransition, openStop } from '../../../test/stopDetailHelpers';

function getHiddenMapProps() {
  return screen.getByTestId('map', { includeHiddenElements: true }).props;
}

async function openStopAfterMap() {
  await renderMap({ records: buildRecords() });
  await press('Stops', 'tab');
  await openStop();
}

test('a write does not render the map while another screen has focus', async () => {
  await openStopAfterMap();
  const previousPins = getHiddenMapProps().pins;

  await press('Start Stop');

  expect(getHiddenMapProps().pins).toBe(previousPins);
});

test('the map shows that write when it regains focus', async () => {
  await openStopAfterMap();
  await press('Start Stop');
  await press('Back');
  await finishTransition();

  await press('Map', 'tab');

  expect(getMapProps().pins[0].accessibilityLabel).toBe(
    'Pin 1, Location 1, In progress',
  );
});
