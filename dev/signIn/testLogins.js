/** Each `login` is the id and the `ssoSubject` of a user in the demo data. */
export const TEST_LOGINS = [
  { login: 'collector', name: 'Dana Reyes', description: 'Collector' },
  { login: 'supervisor', name: 'Sam Vega', description: 'Supervisor' },
  {
    login: 'new-collector',
    name: 'Jordan Lee',
    description: 'Collector with no stops',
  },
  { login: 'inactive', name: 'Alex Moreno', description: 'Inactive account' },
];
