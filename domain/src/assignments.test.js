import {
  OTHER_COLLECTOR,
  SUPERVISOR,
  buildAssignment,
  buildContext,
  buildLine,
  buildTimestamp,
} from '../test/factories.js';
import {
  CASH_LOAD_CHANGED_NOTE,
  applyAssignmentUpdate,
} from './assignments.js';
import { getDoneLineIds } from './cashLoad.js';

const ALL_LINE_IDS = ['line-1', 'line-2'];
const NEXT_DAY = buildTimestamp('00:30', '2027-01-13');
const IN_PROGRESS = {
  status: 'in_progress',
  startedAt: buildTimestamp('11:00'),
  updatedBy: 'dana',
};
const UPDATES_BY_STATUS = {
  pending: { status: 'pending' },
  in_progress: { status: 'in_progress' },
  completed: { status: 'completed', doneLineIds: ALL_LINE_IDS },
  skipped: { status: 'skipped', skipReason: 'Closed' },
};

function applyUpdate(assignmentFields, update, contextFields) {
  return applyAssignmentUpdate(
    buildAssignment(assignmentFields),
    update,
    buildContext(contextFields),
  );
}

describe('status transitions', () => {
  const applyTransition = (from, to) =>
    applyUpdate(
      {
        status: from,
        startedAt: from === 'pending' ? null : IN_PROGRESS.startedAt,
      },
      UPDATES_BY_STATUS[to],
      { actor: SUPERVISOR },
    );

  test.each([
    ['pending', 'in_progress'],
    ['pending', 'skipped'],
    ['in_progress', 'completed'],
    ['in_progress', 'skipped'],
    ['completed', 'pending'],
    ['skipped', 'pending'],
  ])('allows %s to %s', (from, to) => {
    expect(applyTransition(from, to).record.status).toBe(to);
  });

  test.each([
    ['pending', 'completed', 'invalid_transition'],
    ['in_progress', 'pending', 'invalid_transition'],
    ['completed', 'in_progress', 'invalid_transition'],
    ['completed', 'completed', 'already_completed'],
    ['completed', 'skipped', 'already_completed'],
    ['skipped', 'in_progress', 'invalid_transition'],
    ['skipped', 'completed', 'invalid_transition'],
  ])('rejects %s to %s with %s', (from, to, errorCode) => {
    expect(applyTransition(from, to)).toEqual({ errorCode });
  });

  test('rejects a start while another assignment is in progress', () => {
    expect(
      applyUpdate(
        {},
        { status: 'in_progress' },
        { hasOtherStopInProgress: true },
      ),
    ).toEqual({
      errorCode: 'another_stop_in_progress',
    });
  });

  test('starts and completes a pending assignment when the completion carries startedAt', () => {
    const update = {
      ...UPDATES_BY_STATUS.completed,
      startedAt: buildTimestamp('11:45'),
    };

    expect(
      applyUpdate({}, update, { hasOtherStopInProgress: true }).record,
    ).toMatchObject({
      status: 'completed',
      startedAt: buildTimestamp('11:45'),
      completedAt: buildTimestamp('12:00'),
    });
  });

  test.each([undefined, '', 'Raining', 'Other: ', 'Other:   '])(
    'rejects a skip with skipReason %j',
    skipReason => {
      expect(applyUpdate({}, { status: 'skipped', skipReason })).toEqual({
        errorCode: 'skip_reason_invalid',
      });
    },
  );

  test('clears the done lines, times, reason and note on reopening', () => {
    const skipped = {
      ...IN_PROGRESS,
      status: 'skipped',
      skipReason: 'Closed',
      discrepancyNote: 'Jammed',
      cashLoadLines: [buildLine({ done: true })],
    };

    expect(
      applyUpdate(skipped, { status: 'pending' }, { actor: SUPERVISOR }).record,
    ).toMatchObject({
      startedAt: null,
      completedAt: null,
      skipReason: null,
      discrepancyNote: null,
      cashLoadLines: [{ done: false }],
    });
  });
});

describe('completion rule', () => {
  test.each([undefined, '  \n'])(
    'blocks a completion with a line not done and the note %j',
    discrepancyNote => {
      const update = {
        status: 'completed',
        doneLineIds: ['line-1'],
        discrepancyNote,
      };

      expect(applyUpdate(IN_PROGRESS, update)).toEqual({
        errorCode: 'completion_blocked',
      });
    },
  );

  test('accepts a completion with a line not done and a note', () => {
    const { record } = applyUpdate(IN_PROGRESS, {
      status: 'completed',
      discrepancyNote: ' Jammed ',
    });

    expect(record).toMatchObject({
      status: 'completed',
      discrepancyNote: 'Jammed',
    });
  });

  test('keeps a note when every line is done', () => {
    const { record } = applyUpdate(IN_PROGRESS, {
      ...UPDATES_BY_STATUS.completed,
      discrepancyNote: 'One torn bill',
    });

    expect(record.discrepancyNote).toBe('One torn bill');
  });

  test('rejects doneLineIds for a pending assignment', () => {
    expect(applyUpdate({}, { doneLineIds: ['line-1'] })).toEqual({
      errorCode: 'not_in_progress',
    });
  });

  test('rejects an unknown line id at the current cashLoadVersion', () => {
    expect(applyUpdate(IN_PROGRESS, { doneLineIds: ['line-9'] })).toEqual({
      errorCode: 'unknown_line',
    });
  });
});

describe('an older cashLoadVersion', () => {
  const changedLoad = {
    ...IN_PROGRESS,
    cashLoadVersion: 2,
    cashLoadLines: [
      buildLine(),
      buildLine({ id: 'line-2', changedInVersion: 2 }),
    ],
  };
  const completion = {
    status: 'completed',
    cashLoadVersion: 1,
    doneLineIds: [...ALL_LINE_IDS, 'removed-line'],
  };

  test('ignores the ids of changed and unknown lines', () => {
    expect(
      getDoneLineIds(applyUpdate(changedLoad, completion).record.cashLoadLines),
    ).toEqual(['line-1']);
  });

  test('accepts the completion and appends a note', () => {
    expect(
      applyUpdate(changedLoad, { ...completion, discrepancyNote: 'Jammed' })
        .record,
    ).toMatchObject({
      status: 'completed',
      discrepancyNote: `Jammed\n${CASH_LOAD_CHANGED_NOTE}`,
    });
  });
});

describe('permissions', () => {
  test("rejects a change to another collector's assignment", () => {
    expect(
      applyUpdate({}, { status: 'in_progress' }, { actor: OTHER_COLLECTOR }),
    ).toEqual({ errorCode: 'not_assigned' });
  });

  test.each([{ status: 'pending' }, { collectorId: 'marcus' }])(
    'rejects %j from a collector',
    update => {
      expect(applyUpdate({ status: 'skipped' }, update)).toEqual({
        errorCode: 'supervisor_required',
      });
    },
  );

  test("rejects a collector's write made after the assignment's date", () => {
    expect(
      applyUpdate({}, { status: 'in_progress' }, { updatedAt: NEXT_DAY }),
    ).toEqual({ errorCode: 'date_read_only' });
  });

  test('lets a supervisor change a past date', () => {
    const { record } = applyUpdate({}, UPDATES_BY_STATUS.skipped, {
      actor: SUPERVISOR,
      updatedAt: NEXT_DAY,
    });

    expect(record.status).toBe('skipped');
  });

  test('lets a collector finish an assignment left in progress overnight', () => {
    expect(
      applyUpdate(IN_PROGRESS, UPDATES_BY_STATUS.completed, {
        updatedAt: NEXT_DAY,
      }).record.status,
    ).toBe('completed');
  });

  test('accepts an overnight completion whose start was rejected', () => {
    const update = {
      ...UPDATES_BY_STATUS.completed,
      startedAt: buildTimestamp('23:50'),
    };

    expect(applyUpdate({}, update, { updatedAt: NEXT_DAY }).record.status).toBe(
      'completed',
    );
  });
});

describe('conflicts', () => {
  test('rejects a write older than the record', () => {
    const assignment = { ...IN_PROGRESS, updatedAt: buildTimestamp('12:01') };

    expect(applyUpdate(assignment, UPDATES_BY_STATUS.skipped)).toEqual({
      errorCode: 'stale_write',
    });
  });

  test('accepts a write as old as the record', () => {
    const assignment = { ...IN_PROGRESS, updatedAt: buildTimestamp('12:00') };

    expect(
      applyUpdate(assignment, UPDATES_BY_STATUS.skipped).record.status,
    ).toBe('skipped');
  });

  test('accepts the first write however old it is', () => {
    expect(
      applyUpdate(
        { updatedAt: buildTimestamp('18:00') },
        UPDATES_BY_STATUS.skipped,
      ).record.status,
    ).toBe('skipped');
  });
});
