function sumBy(items, getValue) {
  return items.reduce((total, item) => total + getValue(item), 0);
}

function filterByKind(lines, kind) {
  return lines.filter(line => line.kind === kind);
}

/** A cassette's value is computed, a coin line states its own, a can has none. */
export function getLineValueCents(line) {
  switch (line.kind) {
    case 'cassette':
      return line.denomination * line.quantity;
    case 'coin':
      return line.valueCents;
    default:
      return 0;
  }
}

export function getReplenishmentTotalCents(lines) {
  return sumBy(lines, getLineValueCents);
}

export function getUndeliveredCents(lines) {
  return getReplenishmentTotalCents(lines.filter(line => !line.done));
}

export function getDoneLineIds(lines) {
  return lines.filter(line => line.done).map(line => line.id);
}

/**
 * Marks exactly `doneLineIds` as done. A line that changed after
 * `cashLoadVersion` keeps its state, because the client has not seen it.
 */
export function setDoneLines(lines, doneLineIds, cashLoadVersion) {
  return lines.map(line => {
    const done = doneLineIds.includes(line.id);
    const isUnseen = line.changedInVersion > cashLoadVersion;
    return isUnseen || done === line.done ? line : { ...line, done };
  });
}

export function countLinesByKind(lines) {
  return {
    cassetteCount: filterByKind(lines, 'cassette').length,
    canCount: filterByKind(lines, 'validator_can').length,
    coinLineCount: filterByKind(lines, 'coin').length,
  };
}

function groupByDenomination(lines) {
  const groups = new Map();
  for (const line of lines) {
    const { denomination, unit } = line;
    const key = `${denomination}:${unit}`;
    const group = groups.get(key) ?? {
      denomination,
      unit,
      quantity: 0,
      valueCents: 0,
    };
    group.quantity += line.quantity;
    group.valueCents += getLineValueCents(line);
    groups.set(key, group);
  }
  return [...groups.values()].sort(
    (first, second) => first.denomination - second.denomination,
  );
}

function summarizeLines(assignments, isIncluded) {
  const valuesCents = assignments.map(({ cashLoadLines }) =>
    getReplenishmentTotalCents(cashLoadLines.filter(isIncluded)),
  );
  return {
    stopCount: valuesCents.filter(valueCents => valueCents > 0).length,
    valueCents: sumBy(valuesCents, valueCents => valueCents),
  };
}

/**
 * Totals what to draw from the vault for `assignments`. The values of
 * `delivered`, `toBringBack` and `toDeliver` add up to `totalCents`.
 */
export function summarizeDailyCashLoad(assignments) {
  const lines = assignments.flatMap(assignment => assignment.cashLoadLines);
  const cassetteLines = filterByKind(lines, 'cassette');
  const filterByStatus = (...statuses) =>
    assignments.filter(assignment => statuses.includes(assignment.status));

  return {
    totalCents: getReplenishmentTotalCents(lines),
    cassetteCount: cassetteLines.length,
    emptyCanCount: filterByKind(lines, 'validator_can').filter(
      line => line.swap,
    ).length,
    bills: groupByDenomination(cassetteLines),
    coins: groupByDenomination(filterByKind(lines, 'coin')),
    delivered: summarizeLines(assignments, line => line.done),
    toBringBack: summarizeLines(
      filterByStatus('completed', 'skipped'),
      line => !line.done,
    ),
    toDeliver: summarizeLines(
      filterByStatus('pending', 'in_progress'),
      line => !line.done,
    ),
  };
}
