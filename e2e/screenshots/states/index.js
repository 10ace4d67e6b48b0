import { BREAK_STATES } from './break.js';
import { CONTACT_STATES } from './contacts.js';
import { DAILY_CASH_LOAD_STATES } from './dailyCashLoad.js';
import { LOCATION_STATES } from './location.js';
import { MAP_STATES } from './map.js';
import { RECOVERY_STATES } from './recovery.js';
import { SETTINGS_STATES } from './settings.js';
import { SIGN_IN_STATES } from './signIn.js';
import { STOP_DETAIL_STATES } from './stopDetail.js';
import { STOPS_STATES } from './stops.js';
import { SUPERVISOR_STATES } from './supervisor.js';

const STATES_BY_SCREEN = {
  'sign-in': SIGN_IN_STATES,
  stops: STOPS_STATES,
  'stop-detail': STOP_DETAIL_STATES,
  location: LOCATION_STATES,
  contacts: CONTACT_STATES,
  'daily-cash-load': DAILY_CASH_LOAD_STATES,
  map: MAP_STATES,
  break: BREAK_STATES,
  settings: SETTINGS_STATES,
  recovery: RECOVERY_STATES,
  supervisor: SUPERVISOR_STATES,
};

/** @type {import('../reachState.js').State[]} */
export const STATES = Object.entries(STATES_BY_SCREEN).flatMap(
  ([screen, states]) =>
    states.map(state => ({ ...state, name: `${screen}/${state.name}` })),
);
