import { getLineValueCents, toTimestamp } from '@dropline/domain';
import isEqual from 'fast-deep-equal';
import { saveRecord } from './database.js';

const NEW_ASSIGNMENT = {
  status: 'pending',
  skipReason: null,
  discrepancyNote: null,
  startedAt: null,
  completedAt: null,
  updatedBy: null,
  cashLoadVersion: 0,
  cashLoadLines: [],
};

function normalizeLine(line, assignmentId) {
  return {
    position: null,
    denomination: 0,
    quantity: 0,
    unit: line.kind === 'coin' ? 'roll' : null,
    swap: false,
    ...line,
    assignmentId,
    valueCents: getLineValueCents(line),
  };
}

/** A changed load gets the next version, and its changed lines are not done. */
function mergeCashLoad(stored, sentLines) {
  const cashLoadVersion = stored.cashLoadVersion + 1;
  const cashLoadLines = sentLines.map(
    line =>
      stored.cashLoadLines.find(storedLine =>
        isEqual(storedLine, { ...storedLine, ...line }),
      ) ?? { ...line, done: false, changedInVersion: cashLoadVersion },
  );
  const isUnchanged =
    stored.cashLoadVersion > 0 && isEqual(cashLoadLines, stored.cashLoadLines);
  return isUnchanged || stored.status === 'completed'
    ? {}
    : { cashLoadLines, cashLoadVersion };
}

function mergeAssignment({ stored, sent, lastSent }) {
  const getIfChanged = name =>
    sent[name] === lastSent?.[name] ? stored[name] : sent[name];
  const sentLines = (sent.cashLoadLines ?? []).map(line =>
    normalizeLine(line, sent.id),
  );
  return {
    ...stored,
    id: sent.id,
    locationId: sent.locationId,
    routeId: sent.routeId,
    instructions: sent.instructions ?? null,
    specialNotes: sent.specialNotes ?? null,
    sequence: getIfChanged('sequence'),
    ...(stored.status === 'pending' && {
      date: sent.date,
      collectorId: getIfChanged('collectorId'),
    }),
    ...mergeCashLoad(stored, sentLines),
  };
}

/** Returns the equivalent of `PUT /backoffice/records`, without its validation. */
export function createRecordWriter({ database, organization, clock }) {
  const lastSentAssignments = new Map();
  const getNow = () => toTimestamp(clock.now());

  function putUser({ id, name, role, active, breakAllowanceMin, timeZone }) {
    saveRecord(database.users, {
      id,
      name,
      role,
      active: active ?? true,
      orgId: organization.id,
      breakAllowanceMin: breakAllowanceMin ?? 30,
      timeZone: timeZone ?? organization.timeZone,
      lastSeenAt: database.users.get(id)?.lastSeenAt ?? null,
    });
  }

  function putRoute(route) {
    saveRecord(database.routes, { ...route, orgId: organization.id });
  }

  function putLocation(location) {
    saveRecord(database.locations, {
      hours: null,
      alarmCode: null,
      accessNotes: null,
      timeZone: organization.timeZone,
      serviceDurationMinutes: 15,
      updatedAt: getNow(),
      ...location,
    });
  }

  function putEquipment(equipment) {
    const defaults = { makeModel: null, serial: null, assetTag: null };
    saveRecord(database.equipment, { ...defaults, ...equipment });
  }

  function putContact(contact) {
    const defaults = { phone: null, email: null, notes: null, updatedBy: null };
    const record = { ...defaults, updatedAt: getNow(), ...contact };
    const isStale =
      record.updatedAt < database.contacts.get(contact.id)?.updatedAt;
    if (!isStale && !database.deletedContactIds.has(contact.id)) {
      saveRecord(database.contacts, record);
    }
  }

  function putAssignment(sent) {
    const stored = database.assignments.get(sent.id);
    saveRecord(
      database.assignments,
      mergeAssignment({
        stored: stored ?? { ...NEW_ASSIGNMENT, updatedAt: getNow() },
        sent,
        lastSent: stored && lastSentAssignments.get(sent.id),
      }),
    );
    saveRecord(lastSentAssignments, sent);
  }

  return function putRecords(batch) {
    batch.users?.forEach(putUser);
    batch.routes?.forEach(putRoute);
    batch.locations?.forEach(putLocation);
    batch.equipment?.forEach(putEquipment);
    batch.contacts?.forEach(putContact);
    batch.assignments?.forEach(putAssignment);
  };
}
