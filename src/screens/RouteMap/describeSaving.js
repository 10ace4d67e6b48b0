import { MS_PER_MINUTE, getDurationMs } from '@dropline/domain';
import { formatMinutes } from '../../utils/formatNumber';

/**
 * Compares a proposed order with the current one, as the props of a `Tag`. An
 * order that follows opening hours can drive further to wait less or be on time.
 */
export function describeSaving({ totals, currentOrderTotals }) {
  const savedMinutes = Math.round(
    (currentOrderTotals.drivingDurationSeconds -
      totals.drivingDurationSeconds) /
      60,
  );
  const earlierMinutes = Math.round(
    getDurationMs(totals.finishTime, currentOrderTotals.finishTime) /
      MS_PER_MINUTE,
  );
  if (savedMinutes > 0) {
    return { tone: 'success', label: `Saves ${formatMinutes(savedMinutes)}` };
  }
  if (earlierMinutes > 0) {
    const label = `Ends ${formatMinutes(earlierMinutes)} earlier`;
    return { tone: 'success', label };
  }
  if (savedMinutes < 0) {
    const label = `Adds ${formatMinutes(-savedMinutes)} to fit hours`;
    return { tone: 'warning', label };
  }
  return { tone: 'neutral', label: 'Saves under 1 min' };
}
