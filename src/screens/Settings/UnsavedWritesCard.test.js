import { screen } from '@testing-library/react-native';
import { press } from '../../../test/renderApp';
import { openSettingsWithQueue } from '../../../test/settingsHelpers';
import {
  setLineDone,
  skipAssignment,
  startAssignment,
} from '../../controllers/assignmentController';

/** Dana works on stop 1 offline while the back office deletes it. */
async function rejectWrites(thunks) {
  const app = await openSettingsWithQueue(thunks);
  app.server.deleteAssignment('stop-1');
  await app.goOnline();
  return app;
}

const rejectSkip = () => rejectWrites([skipAssignment('stop-1', 'Closed')]);

const rejectStartAndLineUpdates = () =>
  rejectWrites([
    startAssignment('stop-1'),
    setLineDone('stop-1', 'cassette-1', true),
    setLineDone('stop-1', 'coin-1', true),
  ]);

test('lists a rejected write with its reason after a restart', async () => {
  const app = await rejectSkip();

  await app.restart();
  await press('Settings');

  expect(screen.getByText('Skipped Location 1')).toBeOnTheScreen();
  expect(screen.getByText('It was removed by someone else.')).toBeOnTheScreen();
  expect(screen.getByText('1 not saved')).toBeOnTheScreen();
});

test('removes the card when its last write is dismissed', async () => {
  await rejectSkip();

  await press('Dismiss: Skipped Location 1');

  expect(screen.queryByText('Not saved')).toBeNull();
});

test('dismisses every write of a grouped row', async () => {
  await rejectStartAndLineUpdates();

  await press('Dismiss: Ticked the cash load at Location 1');

  expect(screen.getByText('1 not saved')).toBeOnTheScreen();
});

test('dismisses all writes after a confirmation', async () => {
  await rejectStartAndLineUpdates();

  await press('Dismiss all');
  await press('Dismiss');

  expect(screen.queryByText('Not saved')).toBeNull();
});

test('lists a queue entry that cannot be read', async () => {
  const app = await openSettingsWithQueue([skipAssignment('stop-1', 'Closed')]);
  const { entries } = app.services.keyValueStorage;
  const queueKey = [...entries.keys()].find(key => key.startsWith('write/'));
  entries.set(queueKey, 'corrupt');

  await app.restart();
  await press('Settings');

  expect(screen.getByText(/^This phone couldn’t read it/)).toBeOnTheScreen();
});
