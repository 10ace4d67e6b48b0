import { isOpenBreak } from '@dropline/domain';
import { createSelector } from '@reduxjs/toolkit';
import {
  selectBreaks,
  selectCurrentMinute,
  selectOrganization,
} from '../../store/selectors';
import { toWorkDate } from '../../utils/time';

/**
 * `(state, user)` returns that user's working date and breaks, latest first.
 * `earlierBreaks` started before `date` and are open, auto-closed or ended on it.
 */
export const selectBreakDay = createSelector(
  [
    selectBreaks,
    selectCurrentMinute,
    selectOrganization,
    state => state.records.view.days,
    (state, user) => user,
  ],
  (allBreaks, currentMinute, organization, days, user) => {
    if (!organization) {
      return null;
    }
    const getDate = timestamp => toWorkDate(timestamp, { user, organization });
    const date = getDate(currentMinute);
    const breaks = allBreaks.filter(({ userId }) => userId === user.id);
    const isRelevant = breakRecord =>
      isOpenBreak(breakRecord) ||
      breakRecord.isAutoClosed ||
      getDate(breakRecord.endAt) === date;
    return {
      date,
      syncedAt: days[date]?.syncedAt,
      openBreak: breaks.find(isOpenBreak),
      todayBreaks: breaks.filter(breakRecord => breakRecord.date === date),
      earlierBreaks: breaks.filter(
        breakRecord => breakRecord.date < date && isRelevant(breakRecord),
      ),
    };
  },
);
