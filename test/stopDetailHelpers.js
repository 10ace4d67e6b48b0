import { screen } from '@testing-library/react-native';
import { buildAssignment, buildLocation, buildRecords } from './factories';
import { advanceAppTime, press, renderApp } from './renderApp';

const TRANSITION_DURATION_MS = 1000;

/** One stop, with overrides for its assignment and location and any other records. */
export function buildStopRecords({ assignment, location, ...records } = {}) {
  return buildRecords({
    locations: [buildLocation(1, location)],
    assignments: [buildAssignment(1, assignment)],
    ...records,
  });
}

export function openStop() {
  return press(/^Stop \d+, Location 1,/);
}

/** Renders the app and opens stop 1. `options` are those of `renderApp`. */
export async function renderStopDetail(options) {
  const app = await renderApp(options);
  await openStop();
  return {
    ...app,
    getServerAssignment: () => app.server.database.assignments.get('stop-1'),
  };
}

export async function renderStartedStop(options) {
  const app = await renderStopDetail(options);
  await press('Start Stop');
  return app;
}

export async function renderLocationTab(overrides) {
  const app = await renderStopDetail({ records: buildStopRecords(overrides) });
  await press('Location', 'tab');
  return app;
}

export async function renderContacts(contacts = []) {
  const app = await renderLocationTab({ contacts });
  await press('Manage contacts');
  return {
    ...app,
    getServerContacts: () => [...app.server.database.contacts.values()],
  };
}

export async function markAllLinesDone() {
  await press(/^Cassette A/, 'checkbox');
  await press(/^Coin Hopper/, 'checkbox');
}

export async function skipStop(reason) {
  await press('Skip');
  await press(reason, 'radio');
  await press('Skip stop');
}

export function finishTransition() {
  return advanceAppTime(TRANSITION_DURATION_MS);
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}
