function isLineUpdate({ type, payload }) {
  return (
    type === 'updateAssignment' &&
    payload.update.doneLineIds !== undefined &&
    payload.update.status === undefined
  );
}

function canGroupWrites(first, second) {
  return (
    isLineUpdate(first) &&
    isLineUpdate(second) &&
    first.payload.assignmentId === second.payload.assignmentId &&
    first.rejectionCode === second.rejectionCode
  );
}

/**
 * Returns one array of writes per list row. Consecutive updates of one
 * assignment's `doneLineIds` share a row; every other write has its own.
 */
export function groupWrites(writes) {
  const groups = [];
  for (const write of writes) {
    const lastGroup = groups[groups.length - 1];
    if (lastGroup && canGroupWrites(lastGroup[0], write)) {
      lastGroup.push(write);
    } else {
      groups.push([write]);
    }
  }
  return groups;
}
