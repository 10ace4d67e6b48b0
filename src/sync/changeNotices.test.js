import {
  TODAY,
  buildAssignment,
  buildCassetteLine,
  buildLocation,
} from '../../test/factories';
import {
  createTestServer,
  signInDevice,
  runOnOtherDevice,
} from '../../test/testDevice';
import {
  reassignAssignments,
  reorderDay,
  setLineDone,
  skipAssignment,
  startAssignment,
} from '../controllers/assignmentController';
import { dismissChangeNotices, syncNow } from '../controllers/syncController';
import { selectChangeNotices } from '../store/selectors';

const CHANGED_LOAD = buildAssignment(1, {
  cashLoadLines: [buildCassetteLine('cassette-1', { quantity: 50 })],
});

let server;
let device;

beforeEach(async () => {
  server = createTestServer();
  device = await signInDevice(server);
});

async function syncAndGetNotices() {
  await device.run(syncNow());
  return device.select(selectChangeNotices);
}

function runAsSupervisor(thunk) {
  return runOnOtherDevice(server, [thunk], 'sam');
}

test('has no notice after the first download', async () => {
  expect(await syncAndGetNotices()).toEqual([]);
});

test("has no notice for the user's own changes", async () => {
  await device.run(skipAssignment('stop-1', 'Closed'));
  await device.run(
    reorderDay({
      date: TODAY,
      collectorId: 'dana',
      assignmentIds: ['stop-3', 'stop-2'],
    }),
  );

  expect(await syncAndGetNotices()).toEqual([]);
});

test('reports an added stop', async () => {
  server.putRecords({
    locations: [buildLocation(4)],
    assignments: [buildAssignment(4)],
  });

  expect(await syncAndGetNotices()).toMatchObject([
    { type: 'added', locationName: 'Location 4' },
  ]);
});

test('reports a removed stop with the cash to bring back', async () => {
  server.deleteAssignment('stop-2');

  expect(await syncAndGetNotices()).toMatchObject([
    { type: 'removed', locationName: 'Location 2', returnCents: 205000 },
  ]);
});

test('leaves lines that were done offline out of the cash to bring back', async () => {
  await device.goOffline();
  await device.run(startAssignment('stop-1'));
  await device.run(setLineDone('stop-1', 'cassette-1', true));
  await runAsSupervisor(reassignAssignments(['stop-1'], 'marcus'));
  await device.goOnline();

  expect(await syncAndGetNotices()).toMatchObject([
    { type: 'removed', returnCents: 5000 },
  ]);
});

test('reports changed instructions', async () => {
  server.putRecords({
    assignments: [buildAssignment(1, { instructions: 'Use the rear door.' })],
  });

  expect(await syncAndGetNotices()).toMatchObject([
    { type: 'details_changed' },
  ]);
});

test("reports a changed cash load that arrives in a write's response", async () => {
  server.putRecords({ assignments: [CHANGED_LOAD] });
  await device.run(startAssignment('stop-1'));

  expect(await syncAndGetNotices()).toMatchObject([
    { type: 'cash_load_changed' },
  ]);
});

test("reports a supervisor's status change", async () => {
  await runAsSupervisor(skipAssignment('stop-1', 'Rescheduled'));

  expect(await syncAndGetNotices()).toMatchObject([
    { type: 'status_changed', status: 'skipped' },
  ]);
});

test("reports a supervisor's reorder once", async () => {
  await runAsSupervisor(
    reorderDay({ date: TODAY, collectorId: 'dana', assignmentIds: ['stop-3'] }),
  );

  expect(await syncAndGetNotices()).toMatchObject([{ type: 'order_changed' }]);
});

test('keeps a notice through a restart until it is dismissed', async () => {
  server.deleteAssignment('stop-2');
  await device.run(syncNow());
  await device.restart();
  const [{ id }] = await syncAndGetNotices();
  await device.run(dismissChangeNotices([id]));

  expect(await syncAndGetNotices()).toEqual([]);
});
