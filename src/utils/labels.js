export const STATUS_LABELS = {
  pending: 'Pending',
  in_progress: 'In progress',
  completed: 'Completed',
  skipped: 'Skipped',
};

export const ACCOUNT_TYPE_LABELS = {
  bar: 'Bar',
  restaurant: 'Restaurant',
  truck_stop: 'Truck stop',
  casino: 'Casino',
  other: 'Other',
};

export const FREQUENCY_LABELS = {
  daily: 'Daily',
  weekly: 'Weekly',
  biweekly: 'Biweekly',
  monthly: 'Monthly',
  on_call: 'On call',
};

export const CONTACT_ROLE_LABELS = {
  gm: 'General manager',
  owner: 'Owner',
  key_personnel: 'Key personnel',
  other: 'Other',
};

export const USER_ROLE_LABELS = {
  collector: 'Collector',
  supervisor: 'Supervisor',
};

/** Indexed by weekday, where 0 is Sunday. */
export const WEEKDAY_LABELS = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
