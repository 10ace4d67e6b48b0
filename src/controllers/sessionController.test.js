import { MS_PER_MINUTE } from '@dropline/domain';
import { buildContact, buildRecords, buildUser } from '../../test/factories';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { getServerStatuses, skipOffline } from '../../test/sessionHelpers';
import {
  advanceTime,
  createTestServer,
  launchDevice,
  signInDevice,
} from '../../test/testDevice';
import {
  selectQueuedWrites,
  selectSession,
  selectVisibleAssignments,
} from '../store/selectors';
import { logAlarmCodeReveal } from './alarmCodeController';
import { addContact } from './contactController';
import { signIn, signOut } from './sessionController';
import { syncNow } from './syncController';

const SECOND_RETRY_DELAY_MS = 2000;

let server;
let device;
let services;

beforeEach(async () => {
  server = createTestServer(buildRecords({ contacts: [buildContact()] }));
  device = await signInDevice(server);
  ({ services } = device);
});

const getSession = () => device.select(selectSession);

describe('sign-in', () => {
  test("reports the identity provider's access_denied as not authorized", async () => {
    await device.run(signOut());
    jest
      .spyOn(services.signInBrowser, 'authorize')
      .mockRejectedValue(
        Object.assign(new Error('access_denied'), { code: 'access_denied' }),
      );
    await device.run(signIn());

    expect(getSession().signInErrorCode).toBe('account_not_authorized');
  });

  test('keeps the queue of an ended session when the new tokens cannot be stored', async () => {
    await skipOffline(device, 'stop-1');
    server.revokeSessions();
    await device.goOnline();
    jest
      .spyOn(services.secureStore, 'set')
      .mockRejectedValueOnce(new Error('The keychain is locked'));
    await device.run(signIn());
    await device.run(signIn());

    expect(getServerStatuses(server)[0]).toBe('skipped');
  });

  test('reports offline without opening the browser', async () => {
    const otherDevice = await launchDevice(createFakeServices(server));
    const authorize = jest.spyOn(
      otherDevice.services.signInBrowser,
      'authorize',
    );
    await otherDevice.goOffline();
    await otherDevice.run(signIn());

    expect(otherDevice.select(selectSession).signInErrorCode).toBe('offline');
    expect(authorize).not.toHaveBeenCalled();
  });

  test('rejects an inactive user even when the server returns tokens', async () => {
    const otherDevice = await launchDevice(createFakeServices(server));
    otherDevice.services.connection.intercept(
      /auth\/session/,
      async sendRequest => {
        const response = await sendRequest();
        const body = await response.json();
        return Response.json(
          { ...body, user: { ...body.user, active: false } },
          { headers: response.headers },
        );
      },
    );
    await otherDevice.run(signIn());

    expect(otherDevice.select(selectSession)).toMatchObject({
      status: 'signed_out',
      signInErrorCode: 'account_not_authorized',
    });
  });
});

describe('launch', () => {
  test('reads the stored session once when a retry is still running', async () => {
    const getSecret = jest
      .spyOn(services.secureStore, 'get')
      .mockRejectedValueOnce(new Error('The keychain is locked'));
    await device.restart();
    getSecret.mockClear().mockReturnValue(new Promise(() => {}));
    await device.setAppState('active');
    await device.setAppState('active');

    expect(getSecret).toHaveBeenCalledTimes(1);
  });

  test('shows sign-in when reminders cannot be cancelled', async () => {
    await device.run(signOut());
    jest
      .spyOn(services.notifications, 'cancelAll')
      .mockRejectedValue(new Error('The notification service failed'));
    await device.restart();

    expect(getSession().status).toBe('signed_out');
  });

  test('shows the cached day while the server does not answer', async () => {
    server.switches.delayMs = MS_PER_MINUTE;
    await device.restart();

    expect(device.select(selectVisibleAssignments)).toHaveLength(3);
  });

  test('signs out when the cache exists and its key is missing', async () => {
    services.secureStore.entries.delete('encryptionKeys');
    await device.restart();

    expect(getSession().status).toBe('signed_out');
  });

  test('downloads again when the cache cannot be read', async () => {
    services.encryptedCache.entries.set('assignments/stop-1', '\u0000garbage');
    await device.restart();

    expect(device.select(selectVisibleAssignments)).toHaveLength(3);
  });

  test('keeps the queue through a launch with a locked keychain', async () => {
    await skipOffline(device, 'stop-1');
    jest
      .spyOn(services.secureStore, 'get')
      .mockRejectedValueOnce(new Error('The keychain is locked'));
    await device.restart();
    expect(getSession().status).toBe('launch_failed');

    await device.setAppState('active');
    expect(device.select(selectQueuedWrites)).toHaveLength(1);
  });

  test('clears keychain items that survived a reinstallation', async () => {
    services.keyValueStorage.entries.clear();
    await device.restart();

    expect(services.secureStore.entries.size).toBe(0);
  });
});

describe('token refresh', () => {
  test('uploads 3 queued writes after a lost refresh response', async () => {
    await skipOffline(device, 'stop-1', 'stop-2', 'stop-3');
    server.expireAccessTokens();
    services.connection.loseNextResponse(/auth\/refresh/);
    await device.goOnline();
    await advanceTime(SECOND_RETRY_DELAY_MS);

    expect(getSession()).toMatchObject({
      status: 'signed_in',
      endReason: null,
    });
    expect(getServerStatuses(server)).toEqual([
      'skipped',
      'skipped',
      'skipped',
    ]);
  });

  test('refreshes once for concurrent requests', async () => {
    server.expireAccessTokens();
    const requestSnapshot = (dispatch, getState, { syncSession }) =>
      syncSession.request('GET', '/sync', {
        params: { query: { date: '2027-01-12' } },
      });
    await Promise.all([
      device.run(requestSnapshot),
      device.run(requestSnapshot),
    ]);

    expect(
      services.connection.requests.filter(
        line => line === 'POST /auth/refresh',
      ),
    ).toHaveLength(1);
  });

  test('does not use new tokens that could not be stored', async () => {
    await skipOffline(device, 'stop-1');
    server.expireAccessTokens();
    jest
      .spyOn(services.secureStore, 'set')
      .mockRejectedValue(new Error('The keychain is locked'));
    await device.goOnline();

    expect(getServerStatuses(server)[0]).toBe('pending');
  });

  test('ends the session of a deactivated user, also after an offline restart', async () => {
    server.putRecords({ users: [buildUser({ active: false })] });
    await device.run(syncNow());
    await device.goOffline();
    await device.restart();

    expect(getSession().endReason).toBe('deactivated');
  });

  test.each([
    ['the same user uploads', 'dana', 'skipped'],
    ['another user discards', 'sam', 'pending'],
  ])(
    'after a revoked session, a sign-in by %s the queue',
    async (description, userId, expectedStatus) => {
      await skipOffline(device, 'stop-1');
      server.revokeSessions();
      await device.goOnline();
      services.signInBrowser.userId = userId;
      await device.run(signIn());

      expect(getServerStatuses(server)[0]).toBe(expectedStatus);
      expect(device.select(selectQueuedWrites)).toEqual([]);
    },
  );
});

test('stores no token, alarm code or contact detail in the unencrypted storage', async () => {
  await device.goOffline();
  await device.run(logAlarmCodeReveal('location-1'));
  await device.run(
    addContact('location-1', {
      name: 'Joy Lindqvist',
      role: 'owner',
      phone: '217-555-0100',
    }),
  );
  const { accessToken, refreshToken } = JSON.parse(
    services.secureStore.entries.get('session'),
  );
  const storedText = [...services.keyValueStorage.entries.values()]
    .map(value => value + Buffer.from(value, 'base64').toString('latin1'))
    .join();

  for (const secret of [
    accessToken,
    refreshToken,
    '"4827"',
    'Lindqvist',
    '555-0100',
    'Okafor',
  ]) {
    expect(storedText).not.toContain(secret);
  }
});
