import { queueSkip } from './steps.js';

const SIGN_IN_LABEL = 'Sign in with your organization';

export const SIGN_IN_STATES = [
  { name: 'idle', login: null, text: SIGN_IN_LABEL },
  {
    name: 'in-progress',
    login: null,
    controls: { fault: 'timeout' },
    open: phone => phone.tap(SIGN_IN_LABEL),
    text: 'Signing in…',
  },
  {
    name: 'cancelled',
    login: null,
    async open(phone) {
      await phone.tap(SIGN_IN_LABEL);
      await phone.tap('Cancel');
    },
    text: 'Sign-in cancelled',
  },
  {
    name: 'not-authorized',
    login: null,
    open: phone => phone.signIn('inactive'),
    text: 'Account not authorized',
  },
  {
    name: 'offline',
    login: null,
    controls: { isOffline: true },
    open: phone => phone.tap(SIGN_IN_LABEL),
    text: 'No connection',
  },
  {
    name: 'server-error',
    login: null,
    controls: { fault: 'serverError' },
    open: phone => phone.tap(SIGN_IN_LABEL),
    text: 'Couldn’t sign you in',
  },
  {
    name: 'session-ended',
    async open(phone) {
      await queueSkip(phone);
      await phone.setControls({ isOffline: false, fault: 'unauthorized' });
    },
    text: 'Your session has ended',
  },
  {
    name: 'deactivated',
    async open(phone, server) {
      await queueSkip(phone);
      server.database.users.get('collector').active = false;
      await phone.setControls({ isOffline: false });
    },
    text: 'Your account was deactivated',
  },
];
