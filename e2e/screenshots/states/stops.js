import { YESTERDAY, applyLongContent } from '../demoServer.js';
import { queueSkip } from './steps.js';

/** Returns steps that open a date that is not cached, under those `controls`. */
function openUncachedDateWith(controls) {
  return async phone => {
    await phone.setControls(controls);
    await phone.openDate('Thursday, January 14');
  };
}

export const STOPS_STATES = [
  {
    name: 'skeleton',
    open: openUncachedDateWith({ fault: 'timeout' }),
    text: 'Thu, Jan 14',
  },
  {
    name: 'list',
    prepare: server => server.startAssignment(3),
    text: 'The Copper Kettle',
  },
  { name: 'long-content', prepare: applyLongContent, text: 'Firefighters' },
  {
    name: 'empty-day',
    login: 'new-collector',
    text: 'No stops assigned for this date.',
  },
  {
    name: 'no-match',
    open: phone => phone.getControl('Search stops', 'searchbox').fill('zebra'),
    text: 'No stops match',
  },
  {
    name: 'offline',
    open: phone => phone.setControls({ isOffline: true }),
    text: 'Offline – showing data synced at 12:42',
  },
  {
    name: 'not-downloaded',
    open: openUncachedDateWith({ isOffline: true }),
    text: 'This date isn’t downloaded',
  },
  {
    name: 'load-failed',
    open: openUncachedDateWith({ fault: 'serverError' }),
    text: 'Couldn’t load your stops',
  },
  {
    name: 'past-date',
    open: phone => phone.openDate('Monday, January 11'),
    text: 'Past date – view only',
  },
  {
    name: 'all-done',
    prepare: server => server.completeAllExcept(0),
    text: 'All done for today',
  },
  { name: 'write-waiting', open: queueSkip, text: '1 waiting' },
  {
    name: 'earlier-stop-in-progress',
    prepare: server =>
      Object.assign(server.getAssignment(10, YESTERDAY), {
        status: 'in_progress',
        completedAt: null,
      }),
    text: 'is still in progress',
  },
  {
    name: 'stop-removed',
    open(phone, server) {
      server.deleteAssignment(server.getAssignment(4).id);
      return phone.syncNow();
    },
    text: 'was removed from your stops',
  },
  {
    name: 'date-picker',
    open: phone => phone.tap(/^Change date/),
    text: 'Choose a date',
  },
  {
    name: 'filter-sheet',
    async open(phone) {
      await phone.tap('Filter stops');
      await phone.tap('Bar', 'checkbox');
      await phone.tap('Pending', 'checkbox');
    },
    text: /^Show \d+ stops$/,
  },
];
