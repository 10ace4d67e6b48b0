import { applyLongContent } from '../demoServer.js';

function prepareTeam(server) {
  server.addBreak({ ageMinutes: 12, userId: 'marcus' });
  return server.startAssignment(3);
}

const openSwitcher = phone => phone.tap(/^Show stops for/);

async function showCollector(phone) {
  await openSwitcher(phone);
  await phone.tap(/^Dana Reyes/, 'radio');
}

async function openRoutes(phone) {
  await openSwitcher(phone);
  await phone.tapTab('Routes');
}

async function openReassignSheet(phone) {
  await showCollector(phone);
  await phone.openStop(3);
  await phone.tap('Reassign stop');
}

/** The collector completes stop 3 while it is reassigned, and then gets it back. */
async function rejectCompletion(server) {
  const assignment = server.getAssignment(3);
  assignment.collectorId = 'marcus';
  const client = await server.signIn('collector');
  await client.send('PATCH', `/assignments/${assignment.id}`, {
    body: { status: 'completed', discrepancyNote: 'Cassette D is stuck.' },
  });
  assignment.collectorId = 'collector';
}

export const SUPERVISOR_STATES = [
  { name: 'everyone', prepare: prepareTeam, text: 'Everyone' },
  {
    name: 'switcher-by-collector',
    prepare: prepareTeam,
    open: openSwitcher,
    text: 'Show stops for',
  },
  {
    name: 'switcher-by-route',
    prepare: prepareTeam,
    open: openRoutes,
    text: 'Show stops for',
  },
  {
    name: 'switcher-long-content',
    prepare(server) {
      applyLongContent(server);
      return prepareTeam(server);
    },
    open: openSwitcher,
    text: 'Maximiliana',
  },
  { name: 'one-collector', open: showCollector, text: 'The Copper Kettle' },
  {
    name: 'one-route',
    async open(phone) {
      await openRoutes(phone);
      await phone.tap(/^Lakeside/, 'radio');
    },
    text: /^Tue, Jan 12/,
  },
  {
    name: 'map-everyone',
    open: phone => phone.tapTab('Map'),
    text: 'Choose a collector',
  },
  {
    name: 'map-one-collector',
    async open(phone) {
      await showCollector(phone);
      await phone.tapTab('Map');
    },
    text: 'Stop order',
  },
  { name: 'reassign', open: openReassignSheet, text: 'Reassign to' },
  {
    name: 'reassign-day',
    async open(phone) {
      await showCollector(phone);
      await phone.tap('Reassign pending stops');
      await phone.tap(/^Marcus Bell, /);
    },
    text: 'Reassign to Marcus Bell?',
  },
  {
    name: 'reopen',
    async open(phone) {
      await showCollector(phone);
      await phone.openStop(2);
      await phone.tap('Reopen stop');
    },
    text: 'Reopen this stop?',
  },
  {
    name: 'rejected-write-in-list',
    prepare: rejectCompletion,
    open: showCollector,
    text: 'but it wasn’t saved',
  },
  {
    name: 'rejected-write',
    prepare: rejectCompletion,
    async open(phone) {
      await showCollector(phone);
      await phone.openStop(3);
    },
    text: 'Stop 3 ·',
  },
].map(state => ({ ...state, login: 'supervisor' }));
