import {
  OTHER_COLLECTOR,
  SUPERVISOR,
  buildAssignment,
  buildContext,
} from '../test/factories.js';
import { applyAssignmentUpdate } from './assignments.js';

function applyReassignment({ assignment, update, context } = {}) {
  return applyAssignmentUpdate(
    buildAssignment(assignment),
    { collectorId: OTHER_COLLECTOR.id, ...update },
    buildContext({
      actor: SUPERVISOR,
      newCollector: OTHER_COLLECTOR,
      nextSequence: 8,
      ...context,
    }),
  );
}

test("moves the assignment to the end of the new collector's day", () => {
  expect(applyReassignment().record).toMatchObject({
    collectorId: 'marcus',
    sequence: 8,
  });
});

test('rejects an assignment that is not pending', () => {
  expect(applyReassignment({ assignment: { status: 'in_progress' } })).toEqual({
    errorCode: 'not_pending',
  });
});

test('rejects an inactive collector', () => {
  const newCollector = { ...OTHER_COLLECTOR, active: false };

  expect(applyReassignment({ context: { newCollector } })).toEqual({
    errorCode: 'unknown_collector',
  });
});

test('rejects a reassignment combined with a status', () => {
  expect(applyReassignment({ update: { status: 'in_progress' } })).toEqual({
    errorCode: 'reassignment_not_alone',
  });
});
