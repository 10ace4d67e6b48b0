import { useSelector } from 'react-redux';
import { selectToday, selectUser } from '../store/selectors';
import { formatTimestamp } from '../utils/formatDate';

/** Returns `formatTimestamp` bound to the user's time zone and today's date. */
export function useFormatTimestamp() {
  const timeZone = useSelector(state => selectUser(state).timeZone);
  const today = useSelector(selectToday);
  return timestamp => formatTimestamp(timestamp, timeZone, today);
}
