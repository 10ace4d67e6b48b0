import moment from 'moment';

// The system pickers exchange instants in the device's time zone. The values
// are wall-clock strings, so both conversions use that same zone.

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

// A fixed day without a daylight saving change, on which every time exists.
const TIME_REFERENCE_DATE = '2020-01-15';

function toDate(mode, value) {
  const isoValue = mode === 'time' ? `${TIME_REFERENCE_DATE}T${value}` : value;
  return moment(isoValue).toDate();
}

/** Converts the app's picker props to the library's. */
export function toPickerOptions({ mode, value, minimumDate, maximumDate }) {
  const options = { mode, value: toDate(mode, value) };
  if (mode === 'time') {
    return options;
  }
  return {
    ...options,
    minimumDate: minimumDate ? moment(minimumDate).toDate() : undefined,
    maximumDate: maximumDate
      ? moment(maximumDate).endOf('day').toDate()
      : undefined,
  };
}

export function formatPickerValue(mode, date) {
  return moment(date).format(FORMATS[mode]);
}
