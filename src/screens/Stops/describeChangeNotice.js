import { formatDate } from '../../utils/formatDate';
import { STATUS_LABELS } from '../../utils/labels';

function describeChange(notice, formatAmount) {
  const { type, locationName, returnCents, status } = notice;
  switch (type) {
    case 'added':
      return {
        icon: 'map-marker-plus-outline',
        title: `${locationName} was added to your stops`,
      };
    case 'removed':
      return {
        icon: 'map-marker-remove-outline',
        title: `${locationName} was removed from your stops`,
        message: returnCents > 0 && `Bring back ${formatAmount(returnCents)}.`,
      };
    case 'cash_load_changed':
      return {
        icon: 'cash-sync',
        title: `The cash load changed at ${locationName}`,
      };
    case 'status_changed':
      return {
        icon: 'account-edit-outline',
        title: `${locationName} is now ${STATUS_LABELS[status].toLowerCase()}`,
      };
    case 'order_changed':
      return { icon: 'swap-vertical', title: 'Your stop order changed' };
    default:
      return {
        icon: 'text-box-edit-outline',
        title: `The details changed for ${locationName}`,
      };
  }
}

/** Returns `{ icon, title, message }`. The message names any date other than `today`. */
export function describeChangeNotice(notice, { today, formatAmount }) {
  const { icon, title, message } = describeChange(notice, formatAmount);
  const dateText = notice.date !== today && `For ${formatDate(notice.date)}.`;
  return {
    icon,
    title,
    message: [dateText, message].filter(Boolean).join(' '),
  };
}
