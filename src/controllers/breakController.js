import { addDays } from '@dropline/domain';
import { v4 as generateUuid } from 'uuid';
import {
  selectBreak,
  selectClientTimestamp,
  selectOpenBreak,
  selectToday,
  selectUser,
} from '../store/selectors';
import { requestNotificationPermission } from './notificationController';
import { submitWrite } from './syncController';

function selectOwnOpenBreak(state) {
  return selectOpenBreak(state, selectUser(state).id);
}

function createStartDraft(state, deviceTimeMs) {
  if (selectOwnOpenBreak(state)) {
    return null;
  }
  const startAt = selectClientTimestamp(state, deviceTimeMs);
  return {
    type: 'startBreak',
    payload: { id: generateUuid(), startAt },
    updatedAt: startAt,
  };
}

export function startLunch() {
  return async dispatch => {
    const result = await dispatch(submitWrite(createStartDraft));
    dispatch(requestNotificationPermission());
    return result;
  };
}

export function endLunch() {
  return submitWrite((state, deviceTimeMs) => {
    const openBreak = selectOwnOpenBreak(state);
    if (!openBreak) {
      return null;
    }
    const endAt = selectClientTimestamp(state, deviceTimeMs, openBreak);
    return {
      type: 'updateBreak',
      payload: { breakId: openBreak.id, update: { endAt } },
      updatedAt: endAt,
    };
  });
}

/** `update` is `{ startAt?, endAt?, note }`. */
export function editBreak(breakId, update) {
  return submitWrite((state, deviceTimeMs) => ({
    type: 'updateBreak',
    payload: { breakId, update },
    updatedAt: selectClientTimestamp(
      state,
      deviceTimeMs,
      selectBreak(state, breakId),
    ),
  }));
}

/** Includes yesterday, because most breaks are auto-closed after their shift. */
export function downloadRecentBreaks() {
  return (dispatch, getState, { syncSession }) => {
    const today = selectToday(getState());
    syncSession.requestSync([today, addDays(today, -1)]);
  };
}
