const TABLE_NAMES = [
  'users',
  'routes',
  'locations',
  'equipment',
  'contacts',
  'assignments',
  'breaks',
  'accessLogs',
  'rejectedWrites',
];

export function createDatabase() {
  return {
    ...Object.fromEntries(TABLE_NAMES.map(name => [name, new Map()])),
    deletedContactIds: new Set(),
  };
}

export function findRecords(table, predicate = () => true) {
  return [...table.values()].filter(predicate);
}

export function saveRecord(table, record) {
  table.set(record.id, record);
  return record;
}
