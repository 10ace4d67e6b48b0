import { trimToNull } from './text.js';
import {
  MS_PER_HOUR,
  MS_PER_MINUTE,
  addMilliseconds,
  getDurationMs,
  getEarlierTimestamp,
  getLaterTimestamp,
  isStaleWrite,
} from './timestamps.js';

export const MAX_BREAK_DURATION_MS = 12 * MS_PER_HOUR;

/**
 * @typedef {import('./permissions.js').WriteContext & {
 *   otherBreaks: object[],
 * }} BreakContext `otherBreaks` are the actor's other breaks: at least the open
 *   one and those of the same and the previous date.
 */

function isOverMaxDuration(startAt, endAt) {
  return getDurationMs(startAt, endAt) > MAX_BREAK_DURATION_MS;
}

export function isOpenBreak(breakRecord) {
  return breakRecord.endAt === null;
}

/** Closes a break that is open after 12 hours; returns any other unchanged. */
export function autoCloseBreak(breakRecord, now) {
  if (
    !isOpenBreak(breakRecord) ||
    !isOverMaxDuration(breakRecord.startAt, now)
  ) {
    return breakRecord;
  }
  return {
    ...breakRecord,
    endAt: addMilliseconds(breakRecord.startAt, MAX_BREAK_DURATION_MS),
    isAutoClosed: true,
  };
}

/** A finished break counts to the nearest minute, an open one whole minutes. */
export function getBreakMinutes(breakRecord, now) {
  const { startAt, endAt } = autoCloseBreak(breakRecord, now);
  if (endAt !== null) {
    return Math.round(getDurationMs(startAt, endAt) / MS_PER_MINUTE);
  }
  return Math.max(0, Math.floor(getDurationMs(startAt, now) / MS_PER_MINUTE));
}

/** `breaks` are one user's breaks of one date. The result can be negative. */
export function getAllowanceLeftMinutes(allowanceMinutes, breaks, now) {
  return breaks.reduce(
    (minutes, breakRecord) => minutes - getBreakMinutes(breakRecord, now),
    allowanceMinutes,
  );
}

/** Returns the timestamp at which `openBreak` uses up its date's allowance. */
export function getAllowanceEndAt(allowanceMinutes, openBreak, breaks) {
  const finishedBreaks = breaks.filter(
    breakRecord =>
      breakRecord.date === openBreak.date && !isOpenBreak(breakRecord),
  );
  const minutesLeft = getAllowanceLeftMinutes(
    allowanceMinutes,
    finishedBreaks,
    openBreak.startAt,
  );
  return addMilliseconds(openBreak.startAt, minutesLeft * MS_PER_MINUTE);
}

/**
 * Applies the body of `POST /breaks`.
 *
 * @param {BreakContext} context
 * @returns {{ record: object } | { errorCode: string }}
 */
export function applyBreakStart({ id, startAt }, context) {
  const { actor, updatedAt, toWorkDate, otherBreaks } = context;
  if (
    otherBreaks.some(other => isOpenBreak(autoCloseBreak(other, updatedAt)))
  ) {
    return { errorCode: 'break_already_open' };
  }
  const cappedStartAt = getEarlierTimestamp(startAt, updatedAt);
  return {
    record: {
      id,
      userId: actor.id,
      date: toWorkDate(cappedStartAt),
      startAt: cappedStartAt,
      endAt: null,
      note: null,
      isAutoClosed: false,
      updatedAt,
    },
  };
}

/** The update is End lunch, which may arrive after the server's auto-close. */
function isEndOfBreak(breakRecord, update) {
  const { startAt, endAt, isAutoClosed } = breakRecord;
  const isUneditedAutoClose =
    isAutoClosed && getDurationMs(startAt, endAt) === MAX_BREAK_DURATION_MS;
  return (
    (isOpenBreak(breakRecord) || isUneditedAutoClose) &&
    update.endAt !== undefined &&
    update.startAt === undefined &&
    trimToNull(update.note) === null
  );
}

function endBreak(breakRecord, endAt, updatedAt) {
  const { startAt } = breakRecord;
  const cappedEndAt = getLaterTimestamp(
    startAt,
    getEarlierTimestamp(endAt, updatedAt),
  );
  const reopened = {
    ...breakRecord,
    endAt: null,
    isAutoClosed: false,
    updatedAt: getLaterTimestamp(breakRecord.updatedAt, updatedAt),
  };
  return isOverMaxDuration(startAt, cappedEndAt)
    ? autoCloseBreak(reopened, cappedEndAt)
    : { ...reopened, endAt: cappedEndAt };
}

function findEditError(edited, { updatedAt, toWorkDate, otherBreaks }) {
  const endAt = edited.endAt ?? updatedAt;
  if (edited.note === null) {
    return 'break_note_required';
  }
  if (toWorkDate(edited.startAt) !== edited.date) {
    return 'break_date_changed';
  }
  if (edited.startAt > updatedAt || endAt > updatedAt) {
    return 'break_in_future';
  }
  if (endAt <= edited.startAt) {
    return 'break_ends_before_start';
  }
  if (isOverMaxDuration(edited.startAt, endAt)) {
    return 'break_too_long';
  }
  const hasOverlap = otherBreaks
    .map(other => autoCloseBreak(other, updatedAt))
    .some(
      other =>
        other.startAt < endAt && edited.startAt < (other.endAt ?? updatedAt),
    );
  return hasOverlap ? 'break_overlaps' : null;
}

function editBreak(breakRecord, update, context) {
  const { updatedAt, toWorkDate } = context;
  if (toWorkDate(updatedAt) !== breakRecord.date) {
    return { errorCode: 'date_read_only' };
  }
  if (isStaleWrite(breakRecord, updatedAt)) {
    return { errorCode: 'stale_write' };
  }
  const record = {
    ...breakRecord,
    startAt: update.startAt ?? breakRecord.startAt,
    endAt: update.endAt ?? breakRecord.endAt,
    note: trimToNull(update.note),
    updatedAt,
  };
  const errorCode = findEditError(record, context);
  return errorCode ? { errorCode } : { record };
}

/**
 * Applies the body of `PATCH /breaks/:id`: `endAt` alone ends an open break,
 * and anything else is an edit.
 *
 * @param {BreakContext} context
 * @returns {{ record: object } | { errorCode: string }}
 */
export function applyBreakUpdate(breakRecord, update, context) {
  const { actor, updatedAt } = context;
  if (breakRecord.userId !== actor.id) {
    return { errorCode: 'not_assigned' };
  }
  if (!isEndOfBreak(breakRecord, update)) {
    return editBreak(autoCloseBreak(breakRecord, updatedAt), update, context);
  }
  // An end made after the 12 hours cannot shorten the auto-closed break.
  const endAt = isOverMaxDuration(breakRecord.startAt, updatedAt)
    ? updatedAt
    : update.endAt;
  return { record: endBreak(breakRecord, endAt, updatedAt) };
}
