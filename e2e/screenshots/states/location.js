import { MS_PER_HOUR } from '@dropline/domain';
import { applyLongContent } from '../demoServer.js';

const openLocation = phone => phone.openStop(3, 'Location');

async function revealCode(phone) {
  await openLocation(phone);
  await phone.tap('Reveal alarm code');
  await phone.waitForText(/^Hide · /);
  await phone.jumpClock(5000);
}

function changeLocation(changes) {
  return server => Object.assign(server.getLocation(3), changes);
}

export const LOCATION_STATES = [
  { name: 'code-masked', open: openLocation, text: '••••' },
  { name: 'code-revealed', open: revealCode, text: '4827' },
  {
    name: 'long-content',
    prepare: applyLongContent,
    open: revealCode,
    text: '*4827#190355',
  },
  {
    name: 'code-absent',
    prepare: changeLocation({ alarmCode: null }),
    open: openLocation,
    text: 'No alarm code for this location.',
  },
  {
    name: 'sync-required',
    prepare: server => server.startAssignment(3),
    async open(phone) {
      await openLocation(phone);
      await phone.setControls({ isOffline: true });
      await phone.jumpClock(73 * MS_PER_HOUR);
    },
    text: 'Sync to see the code',
  },
  {
    name: 'weekly-hours',
    async open(phone) {
      await openLocation(phone);
      await phone.tap(/^Weekly hours/);
    },
    text: 'Saturday',
  },
  {
    name: 'hours-unknown',
    prepare: changeLocation({ hours: null }),
    open: openLocation,
    text: 'Hours unknown',
  },
  { name: 'equipment', open: openLocation, text: 'Asset tag' },
  {
    name: 'no-equipment',
    prepare: server => server.database.equipment.clear(),
    open: openLocation,
    text: 'No equipment on record.',
  },
  {
    name: 'no-contacts',
    prepare: server => server.database.contacts.clear(),
    open: openLocation,
    text: 'No contacts yet.',
  },
];
