export const OPENING_STATE_COLORS = {
  open: 'success',
  closed: 'danger',
  unknown: 'textSecondary',
};
