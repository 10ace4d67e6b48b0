import { addDays, MS_PER_MINUTE } from '@dropline/domain';
import moment from 'moment';
import { expect } from 'vitest';
import { buildHours } from '../support/factories.js';
import { test as flowTest } from '../support/flowTest.js';

const START_POSITION = { lat: 39.8, lng: -89.65 };
const COLLAPSED_MAX_Y = 520;
const EXPANDED_MAX_Y = 135;
const BEST_ORDER = ['Alder Tap', 'Birch Grill', 'Cedar Lounge', 'Dune Diner'];
const POOR_ORDER = ['Cedar Lounge', 'Alder Tap', 'Dune Diner', 'Birch Grill'];

/** Returns locations in `POOR_ORDER`, on a line north of the start. */
function buildLocations(hoursByName = {}) {
  return POOR_ORDER.map(name => ({
    name,
    lat: START_POSITION.lat + 0.03 * (BEST_ORDER.indexOf(name) + 1),
    lng: START_POSITION.lng,
    hours: hoursByName[name],
  }));
}

async function openMapWithStops(
  { organization, openPhone, backOffice },
  hoursByName,
) {
  const assignments = await organization.addAssignmentsAt(
    buildLocations(hoursByName),
  );
  const phone = await openPhone(organization.collector, {
    controls: { position: START_POSITION },
  });
  await phone.tapTab('Map');
  await waitForDrawer(phone.page, COLLAPSED_MAX_Y);

  /** Returns the location names at the indexes that their stored sequences give. */
  async function getStoredOrder() {
    const names = [];
    for (const { id, sequence } of await backOffice.getAssignments()) {
      names[sequence - 1] =
        POOR_ORDER[assignments.findIndex(item => item.id === id)];
    }
    return names;
  }
  return { phone, page: phone.page, getStoredOrder };
}

const test = flowTest.extend({
  async openMap({ organization, openPhone, backOffice }, provide) {
    await provide(hoursByName =>
      openMapWithStops({ organization, openPhone, backOffice }, hoursByName),
    );
  },
});

async function expectPins(page, names) {
  for (const [index, name] of names.entries()) {
    await expect(
      page.getByRole('button', { name: `Pin ${index + 1}, ${name},` }),
    ).toBeVisible();
  }
}

/** Waits until the top of the drawer is above `maxY` and at rest. */
async function waitForDrawer(page, maxY) {
  const toggle = page.getByRole('button', { name: /^(Expand|Collapse) list$/ });
  await expect
    .poll(async () => (await toggle.boundingBox()).y)
    .toBeLessThan(maxY);
  await toggle.hover();
}

async function dragRow({ page, tapButton }, from, to) {
  await tapButton('Expand list');
  const handles = page.getByTestId('drag-handle');
  await waitForDrawer(page, EXPANDED_MAX_Y);
  await handles.nth(from).hover();
  const { x, y, width, height } = await handles.nth(to).boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 30 });
  await page.mouse.up();
}

test('acceptance check 9: Optimize and Apply renumber 4 stops and show the distance and time', async ({
  openMap,
}) => {
  const { phone, page, getStoredOrder } = await openMap();

  await phone.tapButton('Optimize');
  await expect(page.getByText(/^\d+\.\d mi$/)).toBeVisible();
  await expect(page.getByText(/^\d+ min$/)).toBeVisible();
  await phone.tapButton('Apply');

  await expect.poll(getStoredOrder).toEqual(BEST_ORDER);
  await expect(page.getByText('Stop order')).toBeVisible();
  await expectPins(page, BEST_ORDER);
});

test('acceptance check 10: Optimize offline shows an error and leaves the order unchanged', async ({
  openMap,
}) => {
  const { phone, page, getStoredOrder } = await openMap();
  await phone.setControls({ isOffline: true });

  await phone.tapButton('Optimize');

  await expect(page.getByText("Couldn't optimize – try again.")).toBeVisible();
  await expectPins(page, POOR_ORDER);
  expect(await getStoredOrder()).toEqual(POOR_ORDER);
});

test('flags a stop that closes early only when opening hours are not followed', async ({
  organization,
  openMap,
}) => {
  // It is 12:00 to 12:59. The farthest stop is an hour away in the best order.
  const closesAt = new Date(Date.now() + 45 * MS_PER_MINUTE).toLocaleTimeString(
    'en-GB',
    {
      timeZone: organization.timeZone,
      timeStyle: 'short',
    },
  );
  const { phone, page } = await openMap({
    'Dune Diner': buildHours('06:00', closesAt),
  });
  await phone.tapButton('Optimize');
  await expect(page.getByText('Best order found')).toBeVisible();
  await expect(page.getByText('1 stop closed')).toBeHidden();

  await phone.tap(page.getByRole('switch', { name: 'Follow opening hours' }));

  await expect(page.getByText('1 stop closed')).toBeVisible();
});

test('starts a future date at its first stop at 08:00', async ({
  organization,
  openPhone,
}) => {
  const date = addDays(organization.today, 1);
  await organization.addAssignmentsAt(buildLocations(), { date });
  const phone = await openPhone(organization.collector);
  await phone.tap(phone.page.getByRole('button', { name: /^Change date/ }));
  await phone.tapButton(moment.utc(date).format('dddd, MMMM D'));
  await phone.tapTab('Map');

  await phone.tapButton('Optimize');

  await expect(
    phone.page.getByLabel('Stop 1, Cedar Lounge, arrive 08:00'),
  ).toBeVisible();
});

test('a mouse drag changes the stored order', async ({ openMap }) => {
  const { phone, getStoredOrder } = await openMap();

  await dragRow(phone, 0, 2);

  await expect
    .poll(getStoredOrder)
    .toEqual(['Alder Tap', 'Dune Diner', 'Cedar Lounge', 'Birch Grill']);
});

test('a mouse drag made offline survives a relaunch and uploads on reconnect', async ({
  openMap,
}) => {
  const { phone, page, getStoredOrder } = await openMap();
  await phone.setControls({ isOffline: true });
  await dragRow(phone, 3, 0);
  // The pins follow the store, so they change only once the write is queued.
  await page.getByLabel('Pin 1, Birch Grill,').waitFor({ state: 'attached' });

  await phone.relaunch();
  await phone.setControls({ isOffline: false });

  await expect
    .poll(getStoredOrder)
    .toEqual(['Birch Grill', 'Cedar Lounge', 'Alder Tap', 'Dune Diner']);
});

test('a swipe up on the header expands the drawer', async ({ openMap }) => {
  const { page } = await openMap();

  await page.getByRole('button', { name: 'Expand list' }).hover();
  await page.mouse.down();
  await page.mouse.move(195, EXPANDED_MAX_Y, { steps: 30 });
  await page.mouse.up();

  await expect(
    page.getByRole('button', { name: 'Collapse list' }),
  ).toBeVisible();
});
