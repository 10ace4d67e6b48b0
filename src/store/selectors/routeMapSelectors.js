import { isDateReadOnly, reorderAssignments } from '@dropline/domain';
import { createSelector } from '@reduxjs/toolkit';
import {
  selectCollectorDays,
  selectVisibleDays,
  selectVisibleAssignments,
} from './assignmentSelectors';
import { selectLocationsById } from './recordSelectors';
import { selectUser } from './sessionSelectors';
import { selectSelectedDate, selectToday } from './timeSelectors';

export const selectPosition = state => state.position;
export const selectOptimization = state => state.optimization;

/**
 * The collector whose whole day is exactly the visible stops, or `null`. Only a
 * whole day can be reordered, because a reorder renumbers all of it.
 */
export const selectDayCollectorId = createSelector(
  [selectVisibleDays, selectCollectorDays],
  (days, dateDays) => {
    if (days.length !== 1) {
      return null;
    }
    const [{ collectorId, assignments }] = days;
    const wholeDay = dateDays.find(day => day.collectorId === collectorId);
    return wholeDay.assignments.length === assignments.length
      ? collectorId
      : null;
  },
);

export function selectIsDayReadOnly(state) {
  const user = selectUser(state);
  return (
    user === null ||
    isDateReadOnly(user, selectSelectedDate(state), selectToday(state))
  );
}

export const selectPendingAssignments = createSelector(
  [selectVisibleAssignments],
  assignments => assignments.filter(({ status }) => status === 'pending'),
);

/** Changes when a pending stop is added, removed, reordered or relocated. */
export const selectPendingKey = createSelector(
  [selectPendingAssignments, selectLocationsById],
  (assignments, locations) =>
    JSON.stringify(
      assignments.map(({ id, locationId }) => {
        const { lat, lng } = locations[locationId];
        return [id, lat, lng];
      }),
    ),
);

/** Applying a preview changes the pending order without making it outdated. */
export function selectIsPreviewOutdated(state) {
  const { preview, isApplying } = selectOptimization(state);
  return (
    preview !== null &&
    !isApplying &&
    preview.pendingKey !== selectPendingKey(state)
  );
}

export function selectPreview(state) {
  return selectIsPreviewOutdated(state)
    ? null
    : selectOptimization(state).preview;
}

/** The value of "Follow opening hours", which reverts if its request fails. */
export function selectShouldUseTimeWindows(state) {
  const optimization = selectOptimization(state);
  return (optimization.request ?? optimization).shouldUseTimeWindows;
}

/** The visible stops, in the proposed order while there is a preview. */
export const selectMapAssignments = createSelector(
  [selectVisibleAssignments, selectPreview],
  (assignments, preview) =>
    preview
      ? reorderAssignments(
          assignments,
          preview.stops.map(({ assignmentId }) => assignmentId),
        )
      : assignments,
);
