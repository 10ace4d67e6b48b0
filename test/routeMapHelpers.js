import { fireEvent, screen } from '@testing-library/react-native';
import { TODAY, buildAssignment, buildRecords } from './factories';
import { createAppServices, press, renderApp, runAndFlush } from './renderApp';
import { createTestServer, runOnOtherDevice } from './testDevice';
import { pickStopsDate } from './stopListHelpers';

/**
 * Stops in the order of `numbers`. The locations lie in a line north of the
 * phone's position, so the best order is ascending.
 */
export function buildRouteRecords(numbers = [3, 1, 4, 2], overrides = {}) {
  return buildRecords({
    stopCount: Math.max(...numbers),
    assignments: numbers.map((number, index) =>
      buildAssignment(number, { sequence: index + 1, ...overrides }),
    ),
  });
}

/**
 * Signs in and opens the Map tab. `actions` are controllers that Dana ran
 * beforehand, and `geolocation` overrides fields of that fake.
 */
export async function renderMap({
  records = buildRouteRecords(),
  actions = [],
  userId = 'dana',
  geolocation,
  date,
} = {}) {
  const server = createTestServer(records);
  await runOnOtherDevice(server, actions);
  const services = createAppServices(server, userId);
  Object.assign(services.geolocation, geolocation);
  const app = await renderApp({ server, services });
  if (date) {
    await selectDate(date);
  }
  await press('Map', 'tab');
  return app;
}

/** Like `renderMap`, and then presses Optimize. */
export async function renderPreview(options) {
  const app = await renderMap(options);
  await press('Optimize');
  return app;
}

export async function selectDate(date) {
  await press('Stops', 'tab');
  await pickStopsDate(date);
}

export function getMapProps() {
  return screen.getByTestId('map').props;
}

export function fireMapEvent(eventName) {
  return runAndFlush(() => fireEvent(screen.getByTestId('map'), eventName));
}

/** Returns each pin as "<label> <assignment id>". */
export function getPins() {
  return getMapProps().pins.map(({ label, id }) => `${label} ${id}`);
}

/** Returns each row of the drawer as "<sequence> <location name>". */
export function getRows() {
  return screen
    .getAllByLabelText(/^Stop \d+,/)
    .map(row => row.props.accessibilityLabel ?? row.props['aria-label'])
    .map(label => label.replace(/^Stop (\d+), ([^,]+),.*/, '$1 $2'));
}

export function getRow(locationName) {
  return screen.getByLabelText(new RegExp(`^Stop \\d+, ${locationName},`));
}

/** `from` and `to` are indexes among the pending stops. */
export function dragRow(from, to) {
  const [handle] = screen.getAllByTestId('drag-handle');
  return runAndFlush(() => fireEvent(handle, 'reorder', { from, to }));
}

export function getStoredOrder(server, date = TODAY) {
  return [...server.database.assignments.values()]
    .filter(assignment => assignment.date === date)
    .sort((first, second) => first.sequence - second.sequence)
    .map(({ id }) => id);
}
