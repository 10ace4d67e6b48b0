import { groupWrites } from './groupWrites';

function buildWrite(assignmentId, update, rejectionCode = null) {
  return {
    type: 'updateAssignment',
    payload: { assignmentId, update },
    rejectionCode,
  };
}

function buildLineUpdate(assignmentId, rejectionCode) {
  return buildWrite(assignmentId, { doneLineIds: [] }, rejectionCode);
}

function getGroupSizes(writes) {
  return groupWrites(writes).map(group => group.length);
}

test('groups consecutive line updates of one assignment', () => {
  expect(getGroupSizes([buildLineUpdate('a'), buildLineUpdate('a')])).toEqual([
    2,
  ]);
});

test('separates line updates of different assignments', () => {
  expect(getGroupSizes([buildLineUpdate('a'), buildLineUpdate('b')])).toEqual([
    1, 1,
  ]);
});

test('separates a completion, which also carries doneLineIds', () => {
  const completion = buildWrite('a', { status: 'completed', doneLineIds: [] });

  expect(getGroupSizes([buildLineUpdate('a'), completion])).toEqual([1, 1]);
});

test('separates line updates that have another write between them', () => {
  const breakStart = { type: 'startBreak', payload: {}, rejectionCode: null };

  expect(
    getGroupSizes([buildLineUpdate('a'), breakStart, buildLineUpdate('a')]),
  ).toEqual([1, 1, 1]);
});

test('separates line updates with different rejection codes', () => {
  expect(
    getGroupSizes([
      buildLineUpdate('a', 'stale_write'),
      buildLineUpdate('a', 'not_assigned'),
    ]),
  ).toEqual([1, 1]);
});
