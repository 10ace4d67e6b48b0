import { createEmptyRecords, listRecords, putRecords } from './records';

const NORTH = { id: 'north', name: 'North Loop' };
const LAKE = { id: 'lake', name: 'Lakeside' };
const RENAMED_NORTH = { id: 'north', name: 'Northside' };

function buildRecords(...routes) {
  return putRecords(createEmptyRecords(), 'routes', routes);
}

describe('putRecords', () => {
  test('appends a record with a new id', () => {
    const { routes } = putRecords(buildRecords(NORTH), 'routes', [LAKE]);

    expect(listRecords(routes)).toEqual([NORTH, LAKE]);
  });

  test('replaces a record with the same id at its index', () => {
    const { routes } = putRecords(buildRecords(NORTH, LAKE), 'routes', [
      RENAMED_NORTH,
    ]);

    expect(listRecords(routes)).toEqual([RENAMED_NORTH, LAKE]);
  });

  test('keeps the last of two new records with the same id', () => {
    const { routes } = buildRecords(NORTH, RENAMED_NORTH);

    expect(listRecords(routes)).toEqual([RENAMED_NORTH]);
  });

  test('does not mutate the previous collection', () => {
    const records = buildRecords(NORTH);

    putRecords(records, 'routes', [RENAMED_NORTH, LAKE]);

    expect(listRecords(records.routes)).toEqual([NORTH]);
  });
});

test('listRecords rejects a copy of a collection', () => {
  const copy = { ...buildRecords(NORTH).routes };

  expect(() => listRecords(copy)).toThrow('created by indexById');
});
