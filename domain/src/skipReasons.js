export const PRESET_SKIP_REASONS = ['Closed', 'No access', 'Rescheduled'];

const OTHER_PREFIX = 'Other: ';

export function createOtherSkipReason(text) {
  return OTHER_PREFIX + text.trim();
}

export function isValidSkipReason(skipReason) {
  if (PRESET_SKIP_REASONS.includes(skipReason)) {
    return true;
  }
  return (
    typeof skipReason === 'string' &&
    skipReason.startsWith(OTHER_PREFIX) &&
    skipReason.slice(OTHER_PREFIX.length).trim() !== ''
  );
}
