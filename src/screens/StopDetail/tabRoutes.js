export const TAB_ROUTES = [
  { key: 'instructions', title: 'Instructions' },
  { key: 'cashLoad', title: 'Cash Load' },
  { key: 'location', title: 'Location' },
];
