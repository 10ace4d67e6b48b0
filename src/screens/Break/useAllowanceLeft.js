import {
  MS_PER_MINUTE,
  getAllowanceLeftMinutes,
  toTimestamp,
} from '@dropline/domain';
import { useNow } from '../../hooks/useNow';

/**
 * Returns `{ minutesLeft, now }` for `day`, a result of `selectBreakDay`. The
 * caller renders again at each whole minute since the open break's start.
 */
export function useAllowanceLeft(user, { openBreak, todayBreaks }) {
  const originMs = openBreak ? Date.parse(openBreak.startAt) : 0;
  const now = toTimestamp(useNow(MS_PER_MINUTE, originMs));
  const minutesLeft = getAllowanceLeftMinutes(
    user.breakAllowanceMin,
    todayBreaks,
    now,
  );
  return { minutesLeft, now };
}
