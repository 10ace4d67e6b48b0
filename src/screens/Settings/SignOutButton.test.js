import { screen } from '@testing-library/react-native';
import { press } from '../../../test/renderApp';
import { openSettingsWithQueue } from '../../../test/settingsHelpers';
import { logAlarmCodeReveal } from '../../controllers/alarmCodeController';
import { skipAssignment } from '../../controllers/assignmentController';

const SIGN_IN_LABEL = 'Sign in with your organization';

const openSettingsWithSkip = () =>
  openSettingsWithQueue([skipAssignment('stop-1', 'Closed')]);

test('stays signed in when the confirmation is cancelled', async () => {
  await openSettingsWithQueue([]);

  await press('Sign out');
  await press('Cancel');

  expect(screen.getByText('Dana Reyes')).toBeOnTheScreen();
});

test('uploads the queue before it asks', async () => {
  const { server, services } = await openSettingsWithSkip();
  services.connection.isOffline = false;

  await press('Sign out');

  expect(server.database.assignments.get('stop-1').status).toBe('skipped');
  expect(screen.getByText(/^Nothing is waiting to sync/)).toBeOnTheScreen();
});

test('shows a busy button during that upload', async () => {
  const { services } = await openSettingsWithSkip();
  services.connection.isOffline = false;
  services.connection.delayNextResponse(/PATCH/);

  await press('Sign out');

  expect(screen.getByRole('button', { name: 'Sending your work…' })).toBeBusy();
});

test('warns with the counts of the writes and reveals that remain', async () => {
  await openSettingsWithQueue([
    skipAssignment('stop-1', 'Closed'),
    logAlarmCodeReveal('location-2'),
  ]);

  await press('Sign out');

  expect(
    screen.getByText(
      /discards 2 unsent changes, including 1 alarm code reveal\./,
    ),
  ).toBeOnTheScreen();
});

test('warns about a write that the upload just had rejected', async () => {
  const { server, services } = await openSettingsWithSkip();
  server.deleteAssignment('stop-1');
  services.connection.isOffline = false;

  await press('Sign out');

  expect(screen.getByText(/1 change not saved/)).toBeOnTheScreen();
});

test('keeps the queue after Stay signed in', async () => {
  await openSettingsWithSkip();

  await press('Sign out');
  await press('Stay signed in');

  expect(screen.getByText('1 waiting')).toBeOnTheScreen();
});

test('signs out offline after Discard and sign out', async () => {
  await openSettingsWithSkip();

  await press('Sign out');
  await press('Discard and sign out');

  expect(screen.getByRole('button', { name: SIGN_IN_LABEL })).toBeEnabled();
});
