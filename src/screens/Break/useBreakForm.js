import {
  MS_PER_MINUTE,
  addMilliseconds,
  getLocalDateTimeOnWorkDate,
} from '@dropline/domain';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { editBreak } from '../../controllers/breakController';
import {
  selectBreaks,
  selectOrganization,
  selectUser,
} from '../../store/selectors';
import { formatTime } from '../../utils/formatDate';
import { getErrorMessage } from '../../utils/errorMessages';
import { fromLocalDateTime } from '../../utils/time';

const TIME_FIELDS = ['startAt', 'endAt'];
const EMPTY_DRAFT = { note: '' };

/** The part of the form that shows an error code. Any other code is the form's. */
const ERROR_TARGETS = {
  break_note_required: 'note',
  break_date_changed: 'times',
  break_ends_before_start: 'times',
  break_in_future: 'times',
  break_overlaps: 'times',
  break_too_long: 'times',
};

/**
 * Holds an edit of `breakRecord`, which is `null` while there is none. The
 * values of `startAt` and `endAt` are `HH:mm` in the user's time zone.
 */
export function useBreakForm(breakRecord) {
  const dispatch = useDispatch();
  const { timeZone } = useSelector(selectUser);
  const { dayStartTime } = useSelector(selectOrganization);
  const breaks = useSelector(selectBreaks);
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [errorCode, setErrorCode] = useState(null);

  const storedTimes = breakRecord && {
    startAt: formatTime(breakRecord.startAt, timeZone),
    endAt: formatTime(breakRecord.endAt, timeZone),
  };
  const values = { ...storedTimes, ...draft };
  const changedTimeFields = TIME_FIELDS.filter(
    field => values[field] !== storedTimes?.[field],
  );

  function setValue(field, value) {
    setDraft(previous => ({ ...previous, [field]: value }));
    setErrorCode(null);
  }

  function reset() {
    setDraft(EMPTY_DRAFT);
    setErrorCode(null);
  }

  function toWorkDateTimestamp(time) {
    return fromLocalDateTime(
      getLocalDateTimeOnWorkDate(breakRecord.date, time, dayStartTime),
      timeZone,
    );
  }

  /** A start in the minute in which another break ended takes that end's seconds. */
  function toStartTimestamp(time) {
    const startAt = toWorkDateTimestamp(time);
    const adjacentBreak = breaks.find(
      ({ id, userId, endAt }) =>
        id !== breakRecord.id &&
        userId === breakRecord.userId &&
        endAt > startAt &&
        endAt < addMilliseconds(startAt, MS_PER_MINUTE),
    );
    return adjacentBreak?.endAt ?? startAt;
  }

  /** Resolves to whether the edit was stored. */
  async function submit() {
    // An unchanged time is left out, because `HH:mm` has lost its seconds.
    const times = Object.fromEntries(
      changedTimeFields.map(field => [
        field,
        field === 'startAt'
          ? toStartTimestamp(values.startAt)
          : toWorkDateTimestamp(values.endAt),
      ]),
    );
    const result = await dispatch(
      editBreak(breakRecord.id, { ...times, note: values.note }),
    );
    setErrorCode(result.errorCode);
    return !result.errorCode;
  }

  const errorTarget = ERROR_TARGETS[errorCode] ?? 'form';
  return {
    values,
    errors: errorCode ? { [errorTarget]: getErrorMessage(errorCode) } : {},
    changedTimeFields,
    isDirty: changedTimeFields.length > 0 || values.note.trim() !== '',
    setValue,
    reset,
    submit,
  };
}
