import { MS_PER_MINUTE, addDays, toTimestamp } from '@dropline/domain';
import { randomUUID } from 'node:crypto';
import {
  DEMO_ORGANIZATION,
  createDemoRecords,
} from '../../dev/demoData/createDemoRecords.js';
import { recordDemoWork } from '../../dev/demoData/recordDemoWork.js';
import { createFakeServer } from '../../dev/fakeServer/createFakeServer.js';
import { signInToFakeServer } from '../../dev/signIn/signInToFakeServer.js';

const TODAY = '2027-01-12';
export const YESTERDAY = addDays(TODAY, -1);
const START_MS = Date.parse(`${TODAY}T12:42:00-06:00`);

function createClock() {
  let nowMs = START_MS;
  return {
    now: () => nowMs,
    advance(durationMs) {
      nowMs += durationMs;
    },
  };
}

function createRecords() {
  const records = createDemoRecords(TODAY);
  const assignments = records.assignments.filter(
    ({ date }) => date >= YESTERDAY && date <= addDays(TODAY, 2),
  );
  return { ...records, assignments };
}

/**
 * A fake server with the demo data, whose clock stands at 12:42 on `TODAY`. The
 * login `collector` has skipped stop 1 and completed stop 2.
 */
export async function createDemoServer() {
  const clock = createClock();
  const server = createFakeServer({ organization: DEMO_ORGANIZATION, clock });
  const records = createRecords();
  const signIn = login => signInToFakeServer(server, login);
  const getPastTimestamp = ageMinutes =>
    toTimestamp(START_MS - ageMinutes * MS_PER_MINUTE);

  /** Returns the stored record of a stop of `collector`, which callers may change. */
  function getAssignment(sequence, date = TODAY) {
    return [...server.database.assignments.values()].find(
      assignment =>
        assignment.collectorId === 'collector' &&
        assignment.date === date &&
        assignment.sequence === sequence,
    );
  }

  function getLocation(sequence) {
    return server.database.locations.get(getAssignment(sequence).locationId);
  }

  async function updateAssignment(sequence, update, ageMinutes) {
    const client = await signIn('collector');
    await client.patch(`/assignments/${getAssignment(sequence).id}`, {
      ...update,
      updatedAt: getPastTimestamp(ageMinutes),
    });
  }

  function getLineIds(sequence) {
    return getAssignment(sequence).cashLoadLines.map(line => line.id);
  }

  async function startAssignment(sequence, doneCount = 3) {
    const doneLineIds = getLineIds(sequence).slice(0, doneCount);
    await updateAssignment(sequence, { status: 'in_progress' }, 11);
    await updateAssignment(sequence, { doneLineIds }, 5);
  }

  function completeAssignment(sequence, ageMinutes = 2) {
    const completion = {
      status: 'completed',
      startedAt: getPastTimestamp(ageMinutes + 18),
      doneLineIds: getLineIds(sequence),
    };
    return updateAssignment(sequence, completion, ageMinutes);
  }

  /** Completes the pending stops of today, except the last `pendingCount`. */
  async function completeAllExcept(pendingCount) {
    for (let sequence = 3; getAssignment(sequence + pendingCount); sequence++) {
      await completeAssignment(sequence);
    }
  }

  /** Without `durationMinutes`, the break is open. */
  function addBreak({ ageMinutes, durationMinutes, ...fields }) {
    const id = randomUUID();
    const startAt = getPastTimestamp(ageMinutes);
    server.database.breaks.set(id, {
      id,
      userId: 'collector',
      date: TODAY,
      startAt,
      endAt: durationMinutes
        ? getPastTimestamp(ageMinutes - durationMinutes)
        : null,
      note: null,
      isAutoClosed: false,
      updatedAt: startAt,
      ...fields,
    });
  }

  server.putRecords(records);
  await recordDemoWork({ ...records, today: TODAY, signIn, nowMs: START_MS });
  await updateAssignment(1, { status: 'skipped', skipReason: 'Closed' }, 70);
  await completeAssignment(2, 30);

  return {
    ...server,
    clock,
    signIn,
    getAssignment,
    getLocation,
    startAssignment,
    completeAssignment,
    completeAllExcept,
    addBreak,
  };
}

/** Gives the collector, the route and stop 3 long names, and the stop large amounts. */
export function applyLongContent(server) {
  const { users, routes, contacts } = server.database;
  users.get('collector').name = 'Maximiliana Featherstonehaugh-Castellanos';
  routes.get('north-loop').name = 'North Loop and Sangamon River Townships';
  Object.assign(server.getLocation(3), {
    name: 'Sangamon Valley Volunteer Firefighters’ Association Banquet Hall & Canteen',
    address: '14400 Old Camp Butler Frontage Rd, Building C, Springfield, IL',
    alarmCode: '*4827#190355',
  });
  Object.assign(contacts.get('north-loop-3-gm'), {
    name: 'Alexandria Vanderhoeven-Okonkwo',
    email: 'alexandria.vanderhoeven-okonkwo@sangamonvalleybanquets.example',
  });
  for (const line of server.getAssignment(3).cashLoadLines) {
    line.quantity *= 250;
    line.valueCents *= 250;
  }
}
