import { applyLongContent } from '../demoServer.js';
import { causeConflict, queueSkip } from './steps.js';

const openSettings = phone => phone.tap('Settings');

function syncWithFault(fault) {
  return async phone => {
    await openSettings(phone);
    await phone.setControls({ fault });
    await phone.tap('Sync now');
  };
}

async function requestSignOut(phone) {
  await openSettings(phone);
  await phone.tap('Sign out');
}

export const SETTINGS_STATES = [
  { name: 'synced', open: openSettings, text: 'Up to date' },
  {
    name: 'long-content',
    prepare: applyLongContent,
    open: openSettings,
    text: 'Maximiliana',
  },
  { name: 'syncing', open: syncWithFault('timeout'), text: 'Syncing…' },
  {
    name: 'sync-failed',
    open: syncWithFault('serverError'),
    text: 'Couldn’t sync',
  },
  {
    name: 'writes-waiting',
    async open(phone) {
      await queueSkip(phone);
      await openSettings(phone);
    },
    text: 'Skipped The Copper Kettle',
  },
  {
    name: 'writes-not-saved',
    async open(phone, server) {
      await causeConflict(phone, server);
      await openSettings(phone);
    },
    text: 'Stop already completed by another device.',
  },
  {
    name: 'appearance',
    async open(phone) {
      await openSettings(phone);
      await phone.tap(/^Appearance/);
    },
    text: 'System follows',
  },
  { name: 'sign-out', open: requestSignOut, text: 'Sign out?' },
  {
    name: 'sign-out-with-writes',
    async open(phone) {
      await queueSkip(phone);
      await requestSignOut(phone);
    },
    text: 'Your work hasn’t synced',
  },
];
