import {
  buildAssignment,
  buildRecords,
  buildRoute,
  TOMORROW,
} from '../../test/factories';
import { createTestServer, signInDevice } from '../../test/testDevice';
import { scopeSelected } from '../store/selectionSlice';
import {
  selectDayCollectorId,
  selectOptimization,
  selectPreview,
} from '../store/selectors';
import { skipAssignment, startAssignment } from './assignmentController';
import { applyPreview, optimizeRoute } from './routeController';
import { signOut } from './sessionController';
import { openDate, syncNow } from './syncController';

const FAILURE = { errorCode: 'optimize_failed' };

async function setUpDevice({ userId = 'dana', records = buildRecords() } = {}) {
  const server = createTestServer(records);
  const device = await signInDevice(server, userId);
  return { server, device, ...device.services };
}

/** Optimizes, and returns the body of the request. */
async function captureRequest(device) {
  const body = device.services.connection.captureNextBody(/optimize/);
  await device.run(optimizeRoute());
  return body;
}

describe('the start', () => {
  test('is the current position, now', async () => {
    const { device, geolocation } = await setUpDevice();

    expect(await captureRequest(device)).toEqual({
      assignmentIds: ['stop-1', 'stop-2', 'stop-3'],
      startPosition: geolocation.position,
      shouldUseTimeWindows: true,
    });
  });

  test.each([{ permission: 'denied' }, { position: null }])(
    'is the first pending stop with %j',
    async geolocationFields => {
      const { device, geolocation } = await setUpDevice();
      Object.assign(geolocation, geolocationFields);

      expect(await captureRequest(device)).not.toHaveProperty('startPosition');
    },
  );

  test('is not the user’s own stop in progress when the position is unknown', async () => {
    const { device, geolocation } = await setUpDevice();
    geolocation.permission = 'denied';
    await device.run(startAssignment('stop-1'));

    expect(await captureRequest(device)).not.toHaveProperty('startPosition');
  });

  test('is the first stop on a future date', async () => {
    const assignments = [1, 2].map(number =>
      buildAssignment(number, { date: TOMORROW }),
    );
    const { device } = await setUpDevice({
      records: buildRecords({ assignments }),
    });
    await device.run(openDate(TOMORROW));

    expect(await captureRequest(device)).not.toHaveProperty('startPosition');
  });

  test('is the stop in progress of the collector for a supervisor', async () => {
    const { server, device } = await setUpDevice({ userId: 'sam' });
    const collectorDevice = await signInDevice(server);
    await collectorDevice.run(startAssignment('stop-2'));
    await device.run(syncNow());

    const { startPosition } = await captureRequest(device);

    expect(startPosition).toEqual({
      lat: expect.closeTo(39.82, 5),
      lng: -89.65,
    });
  });

  test('is never the position of a supervisor who optimizes for someone else', async () => {
    const { device } = await setUpDevice({ userId: 'sam' });

    expect(await captureRequest(device)).not.toHaveProperty('startPosition');
  });
});

describe('queued writes', () => {
  async function setUpWithQueuedSkip() {
    const context = await setUpDevice();
    await context.device.goOffline();
    await context.device.run(skipAssignment('stop-1', 'Closed'));
    context.connection.isOffline = false;
    context.connection.requests.length = 0;
    return context;
  }

  test('reach the server before the optimization', async () => {
    const { device, connection } = await setUpWithQueuedSkip();

    const { assignmentIds } = await captureRequest(device);

    expect(connection.requests[0]).toBe('PATCH /assignments/stop-1');
    expect(assignmentIds).toEqual(['stop-2', 'stop-3']);
  });

  test('fail the optimization while one cannot upload', async () => {
    const { device, connection } = await setUpWithQueuedSkip();
    connection.loseNextResponse(/PATCH/);

    expect(await device.run(optimizeRoute())).toEqual(FAILURE);
    expect(connection.requests).not.toContain('POST /optimize');
  });

  test('are followed by a second check of the stop count', async () => {
    const { server, device } = await setUpWithQueuedSkip();
    server.deleteAssignment('stop-2');

    expect(await device.run(optimizeRoute())).toEqual({
      errorCode: 'too_few_stops',
    });
  });
});

describe('the response', () => {
  test.each([2, 25])('becomes the preview for %i stops', async stopCount => {
    const { device } = await setUpDevice({
      records: buildRecords({ stopCount }),
    });

    await device.run(optimizeRoute());

    expect(device.select(selectPreview).stops).toHaveLength(stopCount);
  });

  test('is a failure when the server answers with an error', async () => {
    const { server, device } = await setUpDevice();
    server.deleteAssignment('stop-2');

    expect(await device.run(optimizeRoute())).toEqual(FAILURE);
  });

  test.each([
    ['a change of date', () => openDate(TOMORROW)],
    [
      'a change of scope',
      () => scopeSelected({ type: 'route', id: 'route-1' }),
    ],
    ['a sign-out', signOut],
  ])('is dropped after %s', async (_, createAction) => {
    const { device, connection } = await setUpDevice();
    connection.intercept(/optimize/, async sendRequest => {
      const response = await sendRequest();
      await device.run(createAction());
      return response;
    });

    expect(await device.run(optimizeRoute())).toEqual({});
    expect(device.select(selectOptimization).preview).toBeNull();
  });

  test('cannot be applied after the pending stops change', async () => {
    const { device } = await setUpDevice();
    await device.run(optimizeRoute());
    await device.run(skipAssignment('stop-1', 'Closed'));

    expect(await device.run(applyPreview())).toEqual({
      errorCode: 'preview_outdated',
    });
  });
});

describe('a route as the scope', () => {
  test.each([
    ['is one collector’s whole day', { routeId: 'route-1' }, 'dana'],
    ['is part of a collector’s day', { routeId: 'route-2' }, null],
    ['is shared by two collectors', { collectorId: 'marcus' }, null],
  ])('has the expected collector when it %s', async (_, fields, expectedId) => {
    const records = buildRecords({
      routes: [buildRoute(), buildRoute({ id: 'route-2' })],
      assignments: [buildAssignment(1), buildAssignment(2, fields)],
    });
    const { device } = await setUpDevice({ userId: 'sam', records });

    await device.run(scopeSelected({ type: 'route', id: 'route-1' }));

    expect(device.select(selectDayCollectorId)).toBe(expectedId);
  });
});
