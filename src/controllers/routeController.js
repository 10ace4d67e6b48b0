import {
  MAX_OPTIMIZE_STOP_COUNT,
  MIN_OPTIMIZE_STOP_COUNT,
} from '@dropline/domain';
import { nanoid } from '@reduxjs/toolkit';
import {
  optimizationFailed,
  optimizationStarted,
  optimizationSucceeded,
  previewApplyFailed,
  previewApplyStarted,
  previewClosed,
} from '../store/optimizationSlice';
import {
  selectDayCollectorId,
  selectInProgressAssignment,
  selectLocation,
  selectOptimization,
  selectPendingAssignments,
  selectPendingKey,
  selectPreview,
  selectQueuedWrites,
  selectSelectedDate,
  selectShouldUseTimeWindows,
  selectToday,
  selectUser,
} from '../store/selectors';
import { reorderDay } from './assignmentController';
import { refreshPosition } from './positionController';

const OPTIMIZE_FAILURE = { errorCode: 'optimize_failed' };

/** Gives the pending stops of the visible day the order of `assignmentIds`. */
export function reorderVisibleDay(assignmentIds) {
  return (dispatch, getState) =>
    dispatch(
      reorderDay({
        date: selectSelectedDate(getState()),
        collectorId: selectDayCollectorId(getState()),
        assignmentIds,
      }),
    );
}

function getStopCountErrorCode(state) {
  const stopCount = selectPendingAssignments(state).length;
  if (stopCount < MIN_OPTIMIZE_STOP_COUNT) {
    return 'too_few_stops';
  }
  return stopCount > MAX_OPTIMIZE_STOP_COUNT ? 'too_many_stops' : null;
}

function isTodaySelected(state) {
  return selectSelectedDate(state) === selectToday(state);
}

function isOwnDay(state) {
  return selectDayCollectorId(state) === selectUser(state).id;
}

/**
 * Without `startPosition` the server starts at the first pending stop. It also
 * sets the departure: now, or 08:00 on a date other than today.
 */
function getRouteStart(state, ownPosition) {
  if (ownPosition) {
    return { startType: 'position', startPosition: ownPosition };
  }
  const current = selectInProgressAssignment(
    state,
    selectDayCollectorId(state),
  );
  if (!current || !isTodaySelected(state) || isOwnDay(state)) {
    return { startType: 'first_stop' };
  }
  const { lat, lng } = selectLocation(state, current.locationId);
  return { startType: 'current_stop', startPosition: { lat, lng } };
}

/** Resolves to whether the server now has every write of this phone. */
async function uploadQueuedWrites(getState, syncSession) {
  const isQueueEmpty = () => selectQueuedWrites(getState()).length === 0;
  if (!isQueueEmpty()) {
    await syncSession.requestSync([selectSelectedDate(getState())]);
  }
  return isQueueEmpty();
}

/** Resolves to `{ preview }` or `{ errorCode }`, and rejects if the request fails. */
function fetchPreview(shouldUseTimeWindows) {
  return async (dispatch, getState, { syncSession }) => {
    const shouldUsePosition =
      isTodaySelected(getState()) && isOwnDay(getState());
    const [ownPosition, isUploaded] = await Promise.all([
      shouldUsePosition ? dispatch(refreshPosition()) : null,
      uploadQueuedWrites(getState, syncSession),
    ]);
    if (!isUploaded) {
      return OPTIMIZE_FAILURE;
    }
    // The sync may have changed the pending stops, so they are read after it.
    const state = getState();
    const errorCode = getStopCountErrorCode(state);
    if (errorCode) {
      return { errorCode };
    }
    const assignmentIds = selectPendingAssignments(state).map(({ id }) => id);
    const { startType, startPosition } = getRouteStart(state, ownPosition);
    const response = await syncSession.request('POST', '/optimize', {
      body: { assignmentIds, startPosition, shouldUseTimeWindows },
    });
    return {
      preview: {
        ...response,
        startType,
        pendingKey: selectPendingKey(state),
        isCurrentOrder: response.stops.every(
          ({ assignmentId }, index) => assignmentId === assignmentIds[index],
        ),
      },
    };
  };
}

/** Asks the server for the best order of the visible day, and stores it as the preview. */
export function optimizeRoute(options = {}) {
  return async (dispatch, getState) => {
    const stopCountErrorCode = getStopCountErrorCode(getState());
    if (stopCountErrorCode) {
      return { errorCode: stopCountErrorCode };
    }
    const { shouldUseTimeWindows = selectShouldUseTimeWindows(getState()) } =
      options;
    const id = nanoid();
    dispatch(optimizationStarted({ id, shouldUseTimeWindows }));
    const { preview, errorCode } = await dispatch(
      fetchPreview(shouldUseTimeWindows),
    ).catch(() => OPTIMIZE_FAILURE);

    // Cancel, a newer request, another day or a sign-out replaced this request.
    if (selectOptimization(getState()).request?.id !== id) {
      return {};
    }
    dispatch(preview ? optimizationSucceeded(preview) : optimizationFailed());
    return { errorCode };
  };
}

/** Queues the previewed order. The preview stays open if it cannot be stored. */
export function applyPreview() {
  return async (dispatch, getState) => {
    const preview = selectPreview(getState());
    if (!preview) {
      return { errorCode: 'preview_outdated' };
    }
    dispatch(previewApplyStarted());
    const result = await dispatch(
      reorderVisibleDay(preview.stops.map(({ assignmentId }) => assignmentId)),
    );
    dispatch(result.errorCode ? previewApplyFailed() : previewClosed());
    return result;
  };
}
