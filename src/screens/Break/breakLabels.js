export const ON_LUNCH_TAG = {
  label: 'On lunch',
  tone: 'warning',
  icon: 'silverware-fork-knife',
};

export const WORKING_TAG = {
  label: 'Working',
  tone: 'success',
  icon: 'briefcase-outline',
};

/** A negative value has a true minus sign, which screen readers pronounce. */
export function formatAllowanceLeft(minutesLeft) {
  return `${minutesLeft < 0 ? '−' : ''}${Math.abs(minutesLeft)} min left today`;
}
