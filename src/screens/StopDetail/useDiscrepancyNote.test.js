import { fireEvent, screen } from '@testing-library/react-native';
import { enterText, press, runAndFlush } from '../../../test/renderApp';
import {
  finishTransition,
  queryButton,
  renderStartedStop,
  skipStop,
  markAllLinesDone,
} from '../../../test/stopDetailHelpers';

const NOTE = 'Cassette A was short by 5 bills.';

async function renderTypedNote(text = NOTE) {
  const app = await renderStartedStop();
  await press('Add a discrepancy note');
  await enterText('Discrepancy note', text);
  return app;
}

test('saves the note when its field loses focus', async () => {
  const { getServerAssignment } = await renderTypedNote();

  await runAndFlush(() => fireEvent(screen.getByDisplayValue(NOTE), 'blur'));

  expect(getServerAssignment().discrepancyNote).toBe(NOTE);
});

test('saves the note when the app goes to the background', async () => {
  const { getServerAssignment, setAppState } = await renderTypedNote();

  await setAppState('background');

  expect(getServerAssignment().discrepancyNote).toBe(NOTE);
});

test('saves the note and closes the screen on Back', async () => {
  const { getServerAssignment } = await renderTypedNote();

  await press('Back');
  await finishTransition();

  expect(getServerAssignment().discrepancyNote).toBe(NOTE);
  expect(queryButton('Complete')).toBeNull();
});

test('saves the note when the session ends', async () => {
  const { server, sync, getServerAssignment } = await renderTypedNote();
  server.revokeSessions('dana');
  await sync();

  await press('Sign in again');

  expect(getServerAssignment().discrepancyNote).toBe(NOTE);
});

test('saves the note when the stop is skipped', async () => {
  const { getServerAssignment } = await renderTypedNote();

  await skipStop('No access');

  expect(getServerAssignment()).toMatchObject({
    status: 'skipped',
    discrepancyNote: NOTE,
  });
});

test('saves a note with a completion whose lines are all done', async () => {
  const { getServerAssignment } = await renderTypedNote();
  await markAllLinesDone();

  await press('Complete');

  expect(getServerAssignment()).toMatchObject({
    status: 'completed',
    discrepancyNote: NOTE,
  });
});

test('treats a blank note as no note', async () => {
  const { getServerAssignment } = await renderTypedNote('  \n ');

  await press('Complete');

  expect(getServerAssignment().status).toBe('in_progress');
});

test('keeps the typed note through a download', async () => {
  const { sync } = await renderTypedNote();

  await sync();

  expect(screen.getByDisplayValue(NOTE)).toBeOnTheScreen();
});

test('stays open with the note when storage fails on Back', async () => {
  const { services } = await renderTypedNote();
  jest
    .spyOn(services.keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('Storage is full'));

  await press('Back');
  await press('Stay here');
  await finishTransition();

  expect(screen.getByDisplayValue(NOTE)).toBeOnTheScreen();
});

test('shows an unsaved note before leaving a stop that was removed', async () => {
  const { server, sync } = await renderTypedNote();
  server.deleteAssignment('stop-1');
  await sync();

  await press('Back to stops');

  expect(screen.getByText('Your note wasn’t saved')).toBeOnTheScreen();
  expect(screen.getByText(NOTE)).toBeOnTheScreen();
});
