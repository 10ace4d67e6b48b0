import { applyLongContent } from '../demoServer.js';
import { waitUntilToastCloses } from './steps.js';

const startStop = server => server.startAssignment(3);
const openMap = phone => phone.tapTab('Map');

async function expandDrawer(phone) {
  await openMap(phone);
  await phone.tap('Expand list');
}

async function optimizeRoute(phone, controls = {}) {
  await openMap(phone);
  await phone.setControls(controls);
  await phone.tap('Optimize');
}

async function startDrag(phone) {
  await expandDrawer(phone);
  const handle = phone.page.getByTestId('drag-handle').first();
  await handle.hover();
  await phone.page.mouse.down();
  await phone.runClock();
  const { x, y, height } = await handle.boundingBox();
  await phone.page.mouse.move(x, y + 1.3 * height, { steps: 10 });
}

function addAssignments(server, count) {
  const template = server.getAssignment(4);
  const assignments = Array.from({ length: count }, (_, index) => ({
    ...template,
    id: `added-${index}`,
    locationId: `lakeside-${index + 1}`,
    sequence: 14 + index,
    cashLoadLines: [],
  }));
  server.putRecords({ assignments });
}

export const MAP_STATES = [
  { name: 'pins', prepare: startStop, open: openMap, text: 'Stop order' },
  {
    name: 'pin-card',
    async open(phone) {
      await openMap(phone);
      await phone.tap(/^Pin 4,/);
    },
    text: 'Navigate',
  },
  {
    name: 'pin-card-long-content',
    prepare: applyLongContent,
    async open(phone) {
      await openMap(phone);
      await phone.tap(/^Stop 3,/);
    },
    text: 'Navigate',
  },
  {
    name: 'drawer-expanded',
    prepare: startStop,
    open: expandDrawer,
    text: 'Stop order',
  },
  { name: 'dragging', open: startDrag, text: 'Stop order' },
  {
    name: 'no-stops',
    login: 'new-collector',
    open: openMap,
    text: 'No stops assigned for this date.',
  },
  {
    name: 'permission-denied',
    controls: { locationPermission: 'denied' },
    open: openMap,
    text: 'Location is off',
  },
  {
    name: 'position-unavailable',
    controls: { position: null },
    open: openMap,
    text: 'Position unavailable',
  },
  {
    name: 'tiles-failed',
    controls: { shouldFailTiles: true },
    async open(phone) {
      await openMap(phone);
      await phone.jumpClock(12_000);
    },
    text: 'The map didn’t load',
  },
  {
    name: 'optimizing',
    open: phone => optimizeRoute(phone, { fault: 'timeout' }),
    text: 'Finding the best order…',
  },
  {
    name: 'preview',
    prepare: startStop,
    open: phone => optimizeRoute(phone),
    text: 'Best order found',
  },
  {
    name: 'already-best',
    async open(phone) {
      await optimizeRoute(phone);
      await phone.tap('Apply');
      await waitUntilToastCloses(phone, 'New order applied');
      await phone.tap('Optimize');
    },
    text: 'Already the best order',
  },
  {
    name: 'too-few-stops',
    prepare: server => server.completeAllExcept(1),
    open: phone => optimizeRoute(phone),
    text: 'Optimize needs at least 2 pending stops.',
  },
  {
    name: 'too-many-stops',
    prepare: server => addAssignments(server, 15),
    open: phone => optimizeRoute(phone),
    text: 'Optimize takes up to 25 pending stops.',
  },
  {
    name: 'optimize-failed',
    open: phone => optimizeRoute(phone, { fault: 'serverError' }),
    text: "Couldn't optimize – try again.",
  },
];
