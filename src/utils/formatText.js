import { countLinesByKind, isOpen24Hours } from '@dropline/domain';
import { formatCount } from './formatNumber';

/** Joins the non-empty parts with a middle dot. */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Returns the first letters of the first and last words of `name`. */
export function formatInitials(name) {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0]);
  const initials =
    letters.length > 1 ? [letters[0], letters[letters.length - 1]] : letters;
  return initials.join('').toUpperCase();
}

/** @param {{ open: string, close: string } | null | undefined} dayHours null is closed, undefined is unknown. */
export function formatDayHours(dayHours) {
  if (dayHours === undefined) {
    return 'Hours unknown';
  }
  if (dayHours === null) {
    return 'Closed';
  }
  return isOpen24Hours(dayHours)
    ? 'Open 24 hours'
    : `${dayHours.open}–${dayHours.close}`;
}

/** Describes a result of the domain's `getOpeningStatus`. */
export function formatOpeningStatus({ state, interval }) {
  if (state === 'unknown') {
    return 'Hours unknown';
  }
  if (state === 'closed') {
    return interval ? `Opens ${interval.opensAt.slice(-5)}` : 'Closed now';
  }
  return interval.closesAt
    ? `Open until ${interval.closesAt.slice(-5)}`
    : 'Open 24 hours';
}

export function formatCashLoadSummary(lines) {
  const { cassetteCount, canCount, coinLineCount } = countLinesByKind(lines);
  const summary = joinParts(
    cassetteCount > 0 && formatCount(cassetteCount, 'cassette'),
    canCount > 0 && formatCount(canCount, 'can'),
    coinLineCount > 0 && 'coin',
  );
  return summary || 'No cash load';
}
