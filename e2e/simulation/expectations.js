import {
  isFinishedStatus,
  isOpenBreak,
  isCompletionRuleMet,
} from '@dropline/domain';
import { expect } from 'vitest';
import { indexById } from '../../src/store/records.js';
import {
  selectQueuedWrites,
  selectSession,
  selectUnsavedWrites,
} from '../../src/store/selectors/index.js';
import { DATES } from './environment.js';

/** Each write and the event that it causes share one signature. */
function getWriteSignature({ type, payload }) {
  const { assignmentId, update } = payload;
  switch (type) {
    case 'updateAssignment':
      if (update.status) {
        return `assignment.status_changed ${assignmentId} ${update.status}`;
      }
      return `assignment.${update.collectorId ? 'reassigned' : 'updated'} ${assignmentId}`;
    case 'reorderAssignments':
      return 'assignments.reordered';
    case 'createContact':
      return `contact.created ${payload.id}`;
    case 'updateContact':
      return `contact.updated ${payload.contactId}`;
    case 'deleteContact':
      return `contact.deleted ${payload.contactId}`;
    case 'startBreak':
      return `break.started ${payload.id}`;
    case 'updateBreak':
      return `break.${update.note ? 'edited' : 'ended'} ${payload.breakId}`;
    default:
      return `alarm_code.revealed ${payload.id}`;
  }
}

function getEventSignature({ type, record }) {
  const status =
    type === 'assignment.status_changed' ? record.status : undefined;
  return [type, record.id, status].filter(Boolean).join(' ');
}

function isRejectionEvent({ type }) {
  return type.endsWith('rejected');
}

/** The user's writes that are not shown as unsaved applied once each, in order. */
function expectWritesAppliedOnce(device, events) {
  const unsavedIds = selectUnsavedWrites(device.getState()).map(({ id }) => id);
  const getSignatures = isIncluded =>
    events
      .filter(event => !isRejectionEvent(event) && isIncluded(event))
      .map(getEventSignature);
  // Deleting a contact that someone else deleted succeeds without an event.
  const otherDeletions = getSignatures(
    ({ type, actorId }) =>
      type === 'contact.deleted' && actorId !== device.userId,
  );
  const expectedSignatures = [...device.writesById.values()]
    .filter(({ id }) => !unsavedIds.includes(id))
    .map(getWriteSignature)
    .filter(signature => !otherDeletions.includes(signature));

  expect(
    getSignatures(
      ({ type, actorId }) =>
        actorId === device.userId && type !== 'break.auto_closed',
    ),
  ).toEqual(expectedSignatures);
}

function listUnsavedStatusWrites(device, isIncludedStatus) {
  return selectUnsavedWrites(device.getState())
    .map(({ payload }) => payload)
    .filter(({ update }) => isIncludedStatus(update?.status));
}

function expectRejectionsRecorded(device, events) {
  const recordedIds = events
    .filter(
      ({ type, actorId }) =>
        type === 'assignment.write_rejected' && actorId === device.userId,
    )
    .map(({ record }) => record.assignmentId);

  expect(recordedIds).toEqual(
    listUnsavedStatusWrites(device, isFinishedStatus).map(
      ({ assignmentId }) => assignmentId,
    ),
  );
}

function expectCompletionsRejectedOnlyAfterOtherChanges(
  device,
  events,
  environment,
) {
  const changedByOthers = events
    .filter(
      event => !isRejectionEvent(event) && event.actorId !== device.userId,
    )
    .map(({ record }) => record.id);
  for (const { assignmentId } of listUnsavedStatusWrites(
    device,
    status => status === 'completed',
  )) {
    expect([
      ...changedByOthers,
      ...environment.withdrawnAssignmentIds,
    ]).toContain(assignmentId);
  }
}

function expectDeviceShowsServerState(
  device,
  { assignments, breaks, contacts },
) {
  const { view } = device.getState().records;
  const filterVisible = (records, ownerField) =>
    records.filter(
      record =>
        device.userId === 'supervisor' || record[ownerField] === device.userId,
    );
  const visibleAssignments = filterVisible(assignments, 'collectorId');

  expect(view.assignments).toEqual(indexById(visibleAssignments));
  expect(view.breaks).toEqual(indexById(filterVisible(breaks, 'userId')));
  expect(view.contacts).toEqual(
    indexById(visibleAssignments.length > 0 ? contacts : []),
  );
}

function expectUnique(values) {
  expect(values).toEqual([...new Set(values)]);
}

function expectInvariants({ assignments, breaks }) {
  expectUnique(
    assignments
      .filter(({ status }) => status === 'in_progress')
      .map(({ collectorId }) => collectorId),
  );
  expectUnique(breaks.filter(isOpenBreak).map(({ userId }) => userId));
  for (const assignment of assignments.filter(
    ({ status }) => status === 'completed',
  )) {
    expect(
      isCompletionRuleMet(assignment.cashLoadLines, assignment.discrepancyNote),
    ).toBe(true);
    expect(Date.parse(assignment.startedAt)).toBeLessThanOrEqual(
      Date.parse(assignment.completedAt),
    );
  }
}

async function readServerState(environment) {
  const supervisor = await environment.signIn('supervisor');
  const snapshots = await Promise.all(DATES.map(date => supervisor.sync(date)));
  const assignmentsByDate = await Promise.all(
    DATES.map(date => environment.backOffice.getAssignments(date)),
  );
  return {
    assignments: assignmentsByDate.flat(),
    breaks: Object.values(
      indexById(snapshots.flatMap(snapshot => snapshot.breaks)),
    ),
    contacts: snapshots.flatMap(snapshot => snapshot.contacts),
  };
}

/** Checks the invariants that hold once every device has reconnected and synced. */
export async function expectNoLostWork(environment) {
  const events = await environment.backOffice.getEvents();
  const serverState = await readServerState(environment);

  expectInvariants(serverState);
  for (const device of environment.devices) {
    expect(selectSession(device.getState())).toMatchObject({
      status: 'signed_in',
      endReason: null,
    });
    expect(selectQueuedWrites(device.getState())).toEqual([]);
    expectWritesAppliedOnce(device, events);
    expectRejectionsRecorded(device, events);
    expectCompletionsRejectedOnlyAfterOtherChanges(device, events, environment);
    expectDeviceShowsServerState(device, serverState);
  }
}
