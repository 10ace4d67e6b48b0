import { MS_PER_HOUR, MS_PER_MINUTE } from '@dropline/domain';
import { screen } from '@testing-library/react-native';
import {
  buildAssignment,
  buildCoinLine,
  buildLocation,
  buildRecords,
  TOMORROW,
} from '../../../test/factories';
import {
  advanceAppTime,
  press,
  renderApp,
  renderAppWithQueuedWrites,
} from '../../../test/renderApp';
import { getStopNames } from '../../../test/stopListHelpers';
import { createTestServer, signInDevice } from '../../../test/testDevice';
import {
  completeAssignment,
  skipAssignment,
  startAssignment,
} from '../../controllers/assignmentController';

describe('offline', () => {
  test('gives the time of the last sync', async () => {
    const app = await renderApp();
    await app.goOffline();

    await advanceAppTime(5 * MS_PER_MINUTE);

    expect(
      screen.getByText('Offline – showing data synced at 10:00'),
    ).toBeOnTheScreen();
  });

  test('counts the queued writes', async () => {
    await renderAppWithQueuedWrites(skipAssignment('stop-1', 'Closed'));

    expect(screen.getByText('1 waiting')).toBeOnTheScreen();
  });

  test('disappears on reconnect', async () => {
    const app = await renderApp();
    await app.goOffline();

    await app.goOnline();

    expect(screen.queryByText(/^Offline/)).toBeNull();
  });
});

describe('rejected write', () => {
  async function renderRejectedSkip() {
    const app = await renderAppWithQueuedWrites(
      skipAssignment('stop-1', 'Closed'),
    );
    const otherDevice = await signInDevice(app.server);
    await otherDevice.run(startAssignment('stop-1'));
    await otherDevice.run(completeAssignment('stop-1', 'Jammed'));
    otherDevice.stop();
    await app.goOnline();
  }

  test('shows the reason in a toast', async () => {
    await renderRejectedSkip();

    expect(
      screen.getByText('Stop already completed by another device.'),
    ).toBeOnTheScreen();
  });

  test('stays counted after the toast has gone', async () => {
    await renderRejectedSkip();

    await advanceAppTime(10_000);

    expect(screen.getByRole('alert')).toHaveTextContent('1 change not saved');
  });
});

describe('progress', () => {
  test('counts a skipped stop as done', async () => {
    await renderAppWithQueuedWrites(skipAssignment('stop-1', 'Closed'));

    expect(screen.getByText('Tue, Jan 12 · 1 of 3 done')).toBeOnTheScreen();
  });

  test('gives the cash to bring back when all stops are done', async () => {
    const server = createTestServer(buildRecords({ stopCount: 1 }));
    const device = await signInDevice(server);
    await device.run(skipAssignment('stop-1', 'Closed'));

    await renderApp({ server });

    expect(screen.getByRole('status')).toHaveTextContent(
      /All done for today.*Bring back \$2,050\.00/,
    );
  });

  test('links to a stop left in progress overnight', async () => {
    const server = createTestServer();
    const device = await signInDevice(server);
    await device.run(startAssignment('stop-1'));
    device.stop();
    jest.setSystemTime(Date.now() + 24 * MS_PER_HOUR);

    await renderApp({ server });

    await press('Open Location 1');

    expect(screen.getByRole('button', { name: 'Complete' })).toBeEnabled();
  });
});

describe('change notices', () => {
  async function renderAfterRemoving(...assignmentIds) {
    const app = await renderApp();
    assignmentIds.forEach(app.server.deleteAssignment);
    await app.sync();
  }

  async function renderAfterSending(assignment) {
    const app = await renderApp();
    app.server.putRecords({
      locations: [buildLocation(4)],
      assignments: [assignment],
    });
    await app.sync();
  }

  test('gives the cash to bring back for a removed stop', async () => {
    await renderAfterRemoving('stop-2');

    expect(getStopNames()).toEqual(['Location 1', 'Location 3']);
    expect(screen.getByRole('status')).toHaveTextContent(
      /Location 2 was removed from your stops.*Bring back \$2,050\.00/,
    );
  });

  test.each([
    ['Location 4 was added to your stops', buildAssignment(4)],
    ['For Wed, Jan 13.', buildAssignment(4, { date: TOMORROW })],
    [
      'The cash load changed at Location 1',
      buildAssignment(1, { cashLoadLines: [buildCoinLine('coin-1')] }),
    ],
    [
      'The details changed for Location 1',
      buildAssignment(1, { instructions: 'Use the side door.' }),
    ],
    ['Your stop order changed', buildAssignment(1, { sequence: 9 })],
  ])('says "%s"', async (expectedText, assignment) => {
    await renderAfterSending(assignment);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('dismisses a notice', async () => {
    await renderAfterRemoving('stop-2');

    await press(/^Dismiss/);

    expect(screen.queryByRole('status')).toBeNull();
  });

  test('lists several notices in a sheet', async () => {
    await renderAfterRemoving('stop-2', 'stop-3');

    await press('Review changes to your stops');

    expect(screen.getAllByText(/was removed from your stops/)).toHaveLength(2);
  });

  test('dismisses several notices at once', async () => {
    await renderAfterRemoving('stop-2', 'stop-3');
    await press('Review changes to your stops');

    await press('Dismiss all');

    expect(screen.queryByRole('status')).toBeNull();
  });
});
