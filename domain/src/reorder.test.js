import {
  OTHER_COLLECTOR,
  buildAssignment,
  buildContext,
  buildTimestamp,
} from '../test/factories.js';
import { applyReorder, reorderAssignments } from './reorder.js';

const DAY = [
  buildAssignment({ id: 'a', sequence: 10 }),
  buildAssignment({ id: 'b', sequence: 20, status: 'completed' }),
  buildAssignment({ id: 'c', sequence: 30 }),
  buildAssignment({ id: 'd', sequence: 40 }),
];
const REQUEST = { date: '2027-01-12', collectorId: 'dana', assignmentIds: [] };

function getOrder(assignmentIds) {
  return reorderAssignments(DAY, assignmentIds).map(({ id }) => id);
}

test('moves pending assignments among the indexes that they hold', () => {
  expect(getOrder(['d', 'a', 'c'])).toEqual(['d', 'b', 'a', 'c']);
});

test('numbers the day from 1', () => {
  expect(reorderAssignments(DAY, []).map(({ sequence }) => sequence)).toEqual([
    1, 2, 3, 4,
  ]);
});

test('ignores ids that are repeated, unknown or not pending', () => {
  expect(getOrder(['b', 'x', 'c', 'c', 'a', 'd'])).toEqual([
    'c',
    'b',
    'a',
    'd',
  ]);
});

test('appends the pending assignments missing from the request in their existing order', () => {
  expect(getOrder(['d'])).toEqual(['d', 'b', 'a', 'c']);
});

test("rejects a reorder of another collector's day", () => {
  expect(
    applyReorder(DAY, REQUEST, buildContext({ actor: OTHER_COLLECTOR })),
  ).toEqual({ errorCode: 'not_assigned' });
});

test("rejects a collector's reorder of a past date", () => {
  const context = buildContext({
    updatedAt: buildTimestamp('08:00', '2027-01-13'),
  });

  expect(applyReorder(DAY, REQUEST, context)).toEqual({
    errorCode: 'date_read_only',
  });
});
