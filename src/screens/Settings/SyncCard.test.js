import { screen } from '@testing-library/react-native';
import { toTestTimestamp } from '../../../test/breakHelpers';
import { TOMORROW } from '../../../test/factories';
import { createApiError } from '../../../test/fakes/createFakeConnection';
import { press, runAndFlush } from '../../../test/renderApp';
import {
  openSettings,
  openSettingsWithQueue,
} from '../../../test/settingsHelpers';
import { logAlarmCodeReveal } from '../../controllers/alarmCodeController';
import {
  setLineDone,
  skipAssignment,
  startAssignment,
} from '../../controllers/assignmentController';

describe('status', () => {
  test('shows the time of the sync after Sync now', async () => {
    await openSettings();
    jest.setSystemTime(new Date(toTestTimestamp('10:18')));

    await press('Sync now');

    expect(screen.getByText('10:18')).toBeOnTheScreen();
    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });

  test('adds the date to a sync from an earlier day', async () => {
    const app = await openSettings();
    await app.goOffline();

    jest.setSystemTime(new Date(toTestTimestamp('08:00', TOMORROW)));
    await app.setAppState('active');

    expect(screen.getByText('10:00 on Tue, Jan 12')).toBeOnTheScreen();
  });

  test('shows a busy button until the sync finishes', async () => {
    const { services } = await openSettings();
    const deliverResponse = services.connection.delayNextResponse(/GET \/sync/);

    await press('Sync now');
    expect(screen.getByRole('button', { name: 'Syncing…' })).toBeBusy();
    await runAndFlush(deliverResponse);

    expect(screen.getByRole('button', { name: 'Sync now' })).toBeEnabled();
  });

  test('says that the server had a problem when a sync fails', async () => {
    const { services } = await openSettings();
    services.connection.intercept(/GET \/sync/, () => createApiError(503));

    await press('Sync now');

    expect(screen.getByText('Failed')).toBeOnTheScreen();
    expect(screen.getByText(/^The server had a problem/)).toBeOnTheScreen();
  });

  test('says that there is no connection when Sync now is pressed offline', async () => {
    const app = await openSettings();
    await app.goOffline();

    await press('Sync now');

    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
  });

  test('syncs on Sync now although the network is reported offline', async () => {
    const { services } = await openSettings();
    await runAndFlush(() => services.network.emit(false));

    await press('Sync now');

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });
});

describe('queued writes', () => {
  test('lists them in the collector’s words', async () => {
    await openSettingsWithQueue([
      skipAssignment('stop-1', 'Closed'),
      startAssignment('stop-2'),
    ]);

    expect(screen.getByText('2 waiting')).toBeOnTheScreen();
    expect(screen.getByText('Skipped Location 1')).toBeOnTheScreen();
    expect(screen.getByText('Started Location 2')).toBeOnTheScreen();
  });

  test('shows consecutive line updates of one stop as one row', async () => {
    await openSettingsWithQueue([
      startAssignment('stop-1'),
      setLineDone('stop-1', 'cassette-1', true),
      setLineDone('stop-1', 'coin-1', true),
    ]);

    expect(screen.getAllByText(/^Ticked the cash load/)).toHaveLength(1);
    expect(screen.getByText('2 changes')).toBeOnTheScreen();
  });

  test('removes them once they are uploaded', async () => {
    const app = await openSettingsWithQueue([startAssignment('stop-1')]);

    await app.goOnline();

    expect(screen.queryByText('Started Location 1')).toBeNull();
    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });
});

describe('300 queued writes', () => {
  function openSettingsWithLongQueue() {
    return openSettingsWithQueue(
      Array.from({ length: 300 }, () => logAlarmCodeReveal('location-1')),
    );
  }

  function getRowCount() {
    return screen.getAllByText(/^Viewed the alarm/).length;
  }

  test('show as 5 rows', async () => {
    await openSettingsWithLongQueue();

    expect(getRowCount()).toBe(5);
  });

  test('open in a virtualized sheet', async () => {
    await openSettingsWithLongQueue();

    await press('Show all 300 changes');

    expect(getRowCount()).toBeGreaterThan(5);
    expect(getRowCount()).toBeLessThan(300);
  });
});

describe('a write that gets status 500', () => {
  async function failFirstWrite(failureCount) {
    const app = await openSettingsWithQueue([
      skipAssignment('stop-1', 'Closed'),
      startAssignment('stop-2'),
    ]);
    const { connection } = app.services;
    connection.isOffline = false;
    for (let index = 0; index < failureCount; index += 1) {
      connection.intercept(/stop-1/, () => createApiError(500));
      await press('Sync now');
    }
    return app;
  }

  test('cannot be discarded after four failures', async () => {
    await failFirstWrite(4);

    expect(screen.queryByText('Discard this change')).toBeNull();
  });

  test('can be discarded after five, which lets later writes upload', async () => {
    const { server } = await failFirstWrite(5);

    await press('Discard this change');
    await press('Discard');

    expect(server.database.assignments.get('stop-1').status).toBe('pending');
    expect(server.database.assignments.get('stop-2').status).toBe(
      'in_progress',
    );
  });

  test('stays queued after Keep trying', async () => {
    await failFirstWrite(5);

    await press('Discard this change');
    await press('Keep trying');

    expect(screen.getByText('2 waiting')).toBeOnTheScreen();
  });
});
