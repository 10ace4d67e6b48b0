import { lightColors } from '../../theme/colors';
import { createDayPolylines, createPins, MAX_PIN_COUNT } from './mapOverlays';

/** Stop `n` has the id, sequence and latitude `n`. */
function buildDay(statuses, getCollectorId = () => 'dana') {
  const assignments = statuses.map((status, index) => ({
    id: index + 1,
    locationId: index + 1,
    sequence: index + 1,
    collectorId: getCollectorId(index),
    status,
  }));
  const locations = Object.fromEntries(
    assignments.map(({ id }) => [id, { name: 'Bar', lat: id, lng: 0 }]),
  );
  return [assignments, { locations, colors: lightColors }];
}

function getLines(statuses) {
  return Object.fromEntries(
    createDayPolylines(...buildDay(statuses)).map(({ id, coordinates }) => [
      id,
      coordinates.map(({ lat }) => lat),
    ]),
  );
}

describe('createDayPolylines', () => {
  test('joins the two lines at the stop in progress', () => {
    expect(
      getLines(['completed', 'skipped', 'in_progress', 'pending']),
    ).toEqual({
      travelled: [1, 2, 3],
      remaining: [3, 4],
    });
  });

  test('continues from a stop that was started out of order', () => {
    expect(
      getLines(['completed', 'pending', 'in_progress', 'completed']),
    ).toEqual({
      travelled: [1, 4, 3],
      remaining: [3, 2],
    });
  });

  test('bypasses a stop that was skipped in advance', () => {
    expect(getLines(['pending', 'skipped', 'pending'])).toEqual({
      remaining: [1, 3],
    });
  });

  test('draws a finished day as travelled', () => {
    expect(getLines(['completed', 'skipped'])).toEqual({ travelled: [1, 2] });
  });

  test('draws no line for a single stop', () => {
    expect(getLines(['pending'])).toEqual({});
  });
});

describe('createPins', () => {
  const pendingStatuses = Array(2 * MAX_PIN_COUNT).fill('pending');

  test('emphasizes the stop in progress and the selected one', () => {
    const [assignments, options] = buildDay([
      'in_progress',
      'pending',
      'pending',
    ]);

    const pins = createPins(assignments, { ...options, selectedId: 3 });

    expect(pins.map(pin => pin.isEmphasized)).toEqual([true, false, true]);
  });

  test('over the limit, prefers the stop in progress and pending stops to finished ones', () => {
    const statuses = ['completed', ...pendingStatuses, 'in_progress'];

    const ids = createPins(...buildDay(statuses)).map(({ id }) => id);

    expect(ids).toContain(statuses.length);
    expect(ids).not.toContain(1);
  });

  test('over the limit, shares the pins among the collectors', () => {
    const day = buildDay(pendingStatuses, index =>
      index < MAX_PIN_COUNT ? 'dana' : 'marcus',
    );

    const marcusPins = createPins(...day).filter(
      ({ id }) => id > MAX_PIN_COUNT,
    );

    expect(marcusPins).toHaveLength(MAX_PIN_COUNT / 2);
  });
});
