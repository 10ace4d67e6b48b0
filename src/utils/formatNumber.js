const METERS_PER_MILE = 1609.344;

const moneyFormat = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'USD',
});
const integerFormat = new Intl.NumberFormat('en-US');
const milesFormat = new Intl.NumberFormat('en-US', {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

export function formatMoney(cents) {
  return moneyFormat.format(cents / 100);
}

export function formatInteger(value) {
  return integerFormat.format(value);
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function formatMiles(meters) {
  return `${milesFormat.format(meters / METERS_PER_MILE)} mi`;
}

/** Returns "52 min", "2 h" or "1 h 5 min" for a non-negative number of minutes. */
export function formatMinutes(minutes) {
  const totalMinutes = Math.round(minutes);
  const hours = Math.floor(totalMinutes / 60);
  const remainder = totalMinutes % 60;
  if (hours === 0) {
    return `${remainder} min`;
  }
  return remainder === 0 ? `${hours} h` : `${hours} h ${remainder} min`;
}

/** Returns "7 of 14". */
export function formatProgress(doneCount, totalCount) {
  return `${formatInteger(doneCount)} of ${formatInteger(totalCount)}`;
}
