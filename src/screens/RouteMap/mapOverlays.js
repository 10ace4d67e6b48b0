import { groupBy } from '../../store/records';
import { STATUS_APPEARANCE } from '../../theme';
import { STATUS_LABELS } from '../../utils/labels';

/** Each pin is a native view with its own bitmap, so thousands would stall the map. */
export const MAX_PIN_COUNT = 150;

const PIN_PRIORITIES = { in_progress: 0, pending: 1, completed: 2, skipped: 2 };
const ROUTE_LINE_WIDTH = 4;
const THIN_LINE_WIDTH = 2.5;

export function getCoordinates(assignments, locations) {
  return assignments.map(({ locationId }) => {
    const { lat, lng } = locations[locationId];
    return { lat, lng };
  });
}

/** Over the limit, keeps the stops in progress and then each collector's next ones. */
function limitPinCount(assignments) {
  if (assignments.length <= MAX_PIN_COUNT) {
    return assignments;
  }
  const groups = groupBy(assignments, ({ collectorId, status }) =>
    [collectorId, PIN_PRIORITIES[status]].join(),
  );
  return [...groups.values()]
    .flatMap(group =>
      group.map((assignment, index) => ({
        assignment,
        priority: PIN_PRIORITIES[assignment.status],
        index,
      })),
    )
    .sort(
      (first, second) =>
        first.priority - second.priority || first.index - second.index,
    )
    .slice(0, MAX_PIN_COUNT)
    .map(({ assignment }) => assignment);
}

export function createPins(assignments, { locations, colors, selectedId }) {
  return limitPinCount(assignments).map(
    ({ id, locationId, sequence, status }) => {
      const { name, lat, lng } = locations[locationId];
      return {
        id,
        lat,
        lng,
        label: String(sequence),
        color: colors[STATUS_APPEARANCE[status].tone],
        textColor: colors.onPrimary,
        isEmphasized: status === 'in_progress' || id === selectedId,
        accessibilityLabel: `Pin ${sequence}, ${name}, ${STATUS_LABELS[status]}`,
      };
    },
  );
}

/**
 * Returns the stops already visited, ending at the one in progress. A stop
 * skipped further down the list than a pending one was never driven to.
 */
function getTravelledAssignments(assignments) {
  const firstPendingIndex = assignments.findIndex(
    ({ status }) => status === 'pending',
  );
  const isBehind = index => firstPendingIndex < 0 || index < firstPendingIndex;
  return [
    ...assignments.filter(
      ({ status }, index) =>
        status === 'completed' || (status === 'skipped' && isBehind(index)),
    ),
    ...assignments.filter(({ status }) => status === 'in_progress'),
  ];
}

function isDrawable({ coordinates }) {
  return coordinates.length > 1;
}

/** Draws one collector's day: grey as far as travelled, then on through the pending stops. */
export function createDayPolylines(assignments, { locations, colors }) {
  const travelled = getTravelledAssignments(assignments);
  const remaining = [
    ...travelled.slice(-1),
    ...assignments.filter(({ status }) => status === 'pending'),
  ];
  return [
    {
      id: 'travelled',
      coordinates: getCoordinates(travelled, locations),
      color: colors.borderStrong,
      width: THIN_LINE_WIDTH,
    },
    {
      id: 'remaining',
      coordinates: getCoordinates(remaining, locations),
      color: colors.primary,
      width: ROUTE_LINE_WIDTH,
    },
  ].filter(isDrawable);
}

/** Draws one line for each entry of `selectVisibleDays`. */
export function createCollectorPolylines(days, { locations, colors }) {
  return days
    .map(({ collectorId, assignments }) => ({
      id: collectorId,
      coordinates: getCoordinates(assignments, locations),
      color: colors.primary,
      width: THIN_LINE_WIDTH,
    }))
    .filter(isDrawable);
}
