function createHours(open, close, exceptions = {}) {
  const week = [0, 1, 2, 3, 4, 5, 6].map(weekday => [weekday, { open, close }]);
  return { ...Object.fromEntries(week), ...exceptions };
}

const LATE_WEEKEND = { open: '11:00', close: '03:00' };

// `size` multiplies the bill counts of the cash load.
// prettier-ignore
export const LOCATION_PROFILES = {
  bar: { accountType: 'bar', frequency: 'daily', machineCount: 2, size: 2, hours: createHours('10:00', '02:00') },
  tavern: { accountType: 'bar', frequency: 'weekly', machineCount: 5, size: 1, hours: createHours('11:00', '01:00', { 5: LATE_WEEKEND, 6: LATE_WEEKEND }) },
  cafe: { accountType: 'restaurant', frequency: 'weekly', machineCount: 2, size: 1, hours: createHours('06:30', '15:00', { 2: null }) },
  diner: { accountType: 'restaurant', frequency: 'biweekly', machineCount: 3, size: 1, hours: createHours('06:00', '14:00') },
  restaurant: { accountType: 'restaurant', frequency: 'weekly', machineCount: 3, size: 1, hours: createHours('11:00', '22:00', { 1: null }) },
  truckStop: { accountType: 'truck_stop', frequency: 'daily', machineCount: 10, size: 4, hours: createHours('00:00', '00:00') },
  parlor: { accountType: 'casino', frequency: 'daily', machineCount: 6, size: 3, hours: createHours('07:00', '01:00') },
  casino: { accountType: 'casino', frequency: 'daily', machineCount: 8, size: 30, hours: createHours('08:00', '04:00') },
  club: { accountType: 'other', frequency: 'monthly', machineCount: 4, size: 1, hours: createHours('12:00', '23:00', { 0: null }) },
  bowling: { accountType: 'other', frequency: 'biweekly', machineCount: 4, size: 2, hours: createHours('09:00', '23:30') },
  shop: { accountType: 'other', frequency: 'on_call', machineCount: 2, size: 1, hours: null },
};
