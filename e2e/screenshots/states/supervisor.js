export const SUPERVISOR_STATES = [];
