import {
  addMilliseconds,
  isFinishedStatus,
  isOpenBreak,
} from '@dropline/domain';
import { logAlarmCodeReveal } from '../../src/controllers/alarmCodeController.js';
import {
  completeAssignment,
  reassignAssignments,
  reopenAssignment,
  reorderDay,
  setLineDone,
  skipAssignment,
  startAssignment,
} from '../../src/controllers/assignmentController.js';
import {
  editBreak,
  endLunch,
  startLunch,
} from '../../src/controllers/breakController.js';
import {
  addContact,
  deleteContact,
  editContact,
} from '../../src/controllers/contactController.js';
import {
  selectBreaks,
  selectIsSupervisor,
  selectLocation,
  selectLocationContacts,
  selectUser,
  selectVisibleAssignments,
} from '../../src/store/selectors/index.js';
import { COLLECTOR_IDS } from './environment.js';

const LOCATION_ID = 'location';

function listPendingActions({ id, date, collectorId }) {
  return [
    startAssignment(id),
    startAssignment(id),
    skipAssignment(id, 'Closed'),
    reorderDay({ date, collectorId, assignmentIds: [id] }),
  ];
}

function listInProgressActions({ id, cashLoadLines }) {
  return [
    ...cashLoadLines.map(line => setLineDone(id, line.id, !line.done)),
    ...Array(4).fill(completeAssignment(id, 'Counted twice')),
    skipAssignment(id, 'No access'),
  ];
}

function listSupervisorActions({ id, status, collectorId }) {
  const otherCollectorId = COLLECTOR_IDS.find(
    otherId => otherId !== collectorId,
  );
  return [
    ...(status === 'pending'
      ? [reassignAssignments([id], otherCollectorId)]
      : []),
    ...(isFinishedStatus(status) ? [reopenAssignment(id)] : []),
  ];
}

/** Lists the changes to stops that the screens offer. A repeated one is likelier. */
export function listStopActions(state) {
  return selectVisibleAssignments(state).flatMap(assignment => [
    ...(assignment.status === 'pending' ? listPendingActions(assignment) : []),
    ...(assignment.status === 'in_progress'
      ? listInProgressActions(assignment)
      : []),
    ...(selectIsSupervisor(state) ? listSupervisorActions(assignment) : []),
  ]);
}

function listLocationActions(state) {
  const contacts = selectLocationContacts(state, LOCATION_ID);
  return [
    logAlarmCodeReveal(LOCATION_ID),
    addContact(LOCATION_ID, {
      name: `Contact ${contacts.length}`,
      role: 'other',
      phone: '217-555-0100',
    }),
    ...contacts.flatMap(contact => [
      editContact(contact.id, { ...contact, name: `${contact.name} II` }),
      deleteContact(contact.id),
    ]),
  ];
}

function listBreakActions(state) {
  const breaks = selectBreaks(state).filter(
    ({ userId }) => userId === selectUser(state).id,
  );
  return [
    breaks.some(isOpenBreak) ? endLunch() : startLunch(),
    ...breaks.map(({ id, startAt }) =>
      editBreak(id, {
        startAt: addMilliseconds(startAt, -1000),
        note: 'Started earlier',
      }),
    ),
  ];
}

/** Lists the changes to contacts, access logs and breaks that the screens offer. */
export function listOtherActions(state) {
  return [
    ...(selectLocation(state, LOCATION_ID) ? listLocationActions(state) : []),
    ...listBreakActions(state),
  ];
}
