import { screen } from '@testing-library/react-native';
import { press } from '../../../test/renderApp';
import {
  finishTransition,
  openStop,
  queryButton,
  renderStopDetail,
  skipStop,
} from '../../../test/stopDetailHelpers';
import {
  createTestServer,
  signInDevice,
  runOnOtherDevice,
} from '../../../test/testDevice';
import {
  completeAssignment,
  reassignAssignments,
  startAssignment,
} from '../../controllers/assignmentController';

const CONFLICT_MESSAGE = 'Stop already completed by another device.';

describe('after a skip loses to another device’s completion', () => {
  async function renderConflict() {
    const { server, goOffline, goOnline } = await renderStopDetail();
    await goOffline();
    await runOnOtherDevice(
      server,
      [
        startAssignment('stop-1'),
        completeAssignment('stop-1', 'Loaded by the supervisor'),
      ],
      'sam',
    );
    await skipStop('Closed');
    await finishTransition();
    await openStop();
    await goOnline();
  }

  test('shows the conflict above the server’s status', async () => {
    await renderConflict();

    expect(queryButton(`Dismiss: ${CONFLICT_MESSAGE}`)).toBeOnTheScreen();
    expect(screen.getByText('Completed')).toBeOnTheScreen();
  });

  test('reports the skip once', async () => {
    await renderConflict();

    expect(screen.queryByText(/skipped this stop at/)).toBeNull();
  });

  test('dismisses the conflict', async () => {
    await renderConflict();

    await press(`Dismiss: ${CONFLICT_MESSAGE}`);

    expect(queryButton(/^Dismiss/)).toBeNull();
  });
});

describe('after the server rejects the completion of a reassigned stop', () => {
  const WARNING =
    'Dana Reyes completed this stop at 10:00, but it wasn’t saved.';

  async function renderRejectedCompletion(userId) {
    const server = createTestServer();
    const device = await signInDevice(server, 'dana');
    await device.goOffline();
    await device.run(startAssignment('stop-1'));
    await device.run(completeAssignment('stop-1', 'Hopper was full'));
    await runOnOtherDevice(
      server,
      [reassignAssignments(['stop-1'], 'marcus')],
      'sam',
    );
    await device.goOnline();
    device.stop();
    return renderStopDetail({ server, userId });
  }

  test.each(['marcus', 'sam'])('warns %s, with the note', async userId => {
    await renderRejectedCompletion(userId);

    expect(screen.getByText(WARNING)).toBeOnTheScreen();
    expect(screen.getByText(/Note: Hopper was full/)).toBeOnTheScreen();
  });

  test('asks before the stop starts', async () => {
    const { getServerAssignment } = await renderRejectedCompletion('marcus');

    await press('Start Stop');

    expect(screen.getByText('This stop may already be loaded')).toBeVisible();
    expect(getServerAssignment().status).toBe('pending');
  });

  test('repeats the warning above the cash load', async () => {
    await renderRejectedCompletion('marcus');

    await press('Cash Load', 'tab');

    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });
});
