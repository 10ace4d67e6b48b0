import { createApiError } from '../../test/fakes/createFakeConnection';
import {
  createTestServer,
  flushPromises,
  signInDevice,
} from '../../test/testDevice';
import { skipAssignment } from '../controllers/assignmentController';
import { removeWrites } from '../controllers/syncController';
import { selectQueuedWrites } from '../store/selectors';

test.each([
  ['succeeds', sendRequest => sendRequest()],
  ['gets a 500', () => createApiError(500)],
  ['is rejected', () => createApiError(403)],
])(
  'keeps the next write when a write that was discarded in flight %s',
  async (description, createResponse) => {
    const device = await signInDevice(createTestServer());
    const { connection } = device.services;
    let deliverResponse;
    connection.intercept(
      /^PATCH/,
      sendRequest =>
        new Promise(resolve => {
          deliverResponse = () => resolve(createResponse(sendRequest));
        }),
    );
    await device.run(skipAssignment('stop-1', 'Closed'));
    await device.run(removeWrites(device.select(selectQueuedWrites)));
    await device.run(skipAssignment('stop-2', 'Closed'));

    connection.isOffline = true;
    deliverResponse();
    await flushPromises();
    await device.restart();

    expect(device.select(selectQueuedWrites)).toMatchObject([
      { payload: { assignmentId: 'stop-2' } },
    ]);
  },
);
