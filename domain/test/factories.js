const COLLECTOR = { id: 'dana', role: 'collector', active: true };
export const OTHER_COLLECTOR = {
  id: 'marcus',
  role: 'collector',
  active: true,
};
export const SUPERVISOR = { id: 'sam', role: 'supervisor', active: true };

/** Returns the timestamp of `time` (`HH:mm` or `HH:mm:ss`) on `date`, in UTC. */
export function buildTimestamp(time, date = '2027-01-12') {
  return new Date(`${date}T${time}Z`).toISOString();
}

export function buildContext(overrides) {
  return {
    actor: COLLECTOR,
    updatedAt: buildTimestamp('12:00'),
    toWorkDate: timestamp => timestamp.slice(0, 10),
    ...overrides,
  };
}

export function buildLine(overrides) {
  return {
    id: 'line-1',
    kind: 'cassette',
    denomination: 2000,
    quantity: 100,
    unit: null,
    swap: false,
    done: false,
    changedInVersion: 1,
    ...overrides,
  };
}

export function buildAssignment(overrides) {
  return {
    id: 'stop-1',
    date: '2027-01-12',
    collectorId: COLLECTOR.id,
    sequence: 1,
    status: 'pending',
    skipReason: null,
    discrepancyNote: null,
    startedAt: null,
    completedAt: null,
    updatedAt: buildTimestamp('06:00'),
    updatedBy: null,
    cashLoadVersion: 1,
    cashLoadLines: [buildLine(), buildLine({ id: 'line-2' })],
    ...overrides,
  };
}
