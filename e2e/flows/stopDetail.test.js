import { MS_PER_MINUTE } from '@dropline/domain';
import { expect } from 'vitest';
import { buildCassetteLine, buildCoinLine } from '../support/factories.js';
import { test } from '../support/flowTest.js';
import { openStop, skipStop, markLineDone } from '../support/stopActions.js';

const REVEAL_DURATION_MS = 30_000;

function addLoadedStop(organization, location) {
  return organization.addAssignment({
    location,
    cashLoadLines: [
      buildCassetteLine({ denomination: 2000, quantity: 100 }),
      buildCoinLine({ valueCents: 5000 }),
    ],
  });
}

/** Playwright stamps an event when it is handled, so the page's clock is paused for both taps. */
async function doubleTap({ page }, buttonName) {
  await page.getByRole('button', { name: buttonName }).hover();
  await page.clock.pauseAt(Date.now() + MS_PER_MINUTE);
  await page.mouse.down();
  await page.mouse.up();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await page.clock.resume();
}

test('stores a completion and an offline skip in PostgreSQL', async ({
  organization,
  openPhone,
  queryRows,
}) => {
  await addLoadedStop(organization, { name: 'The Copper Kettle' });
  await addLoadedStop(organization, { name: 'Northside Tap' });
  const phone = await openPhone(organization.collector);

  await openStop(phone, 1);
  await phone.tapButton('Start Stop');
  await markLineDone(phone, 'Cassette A');
  await markLineDone(phone, 'Coin Hopper');
  await phone.tapButton('Complete');
  await openStop(phone, 2);
  await phone.setControls({ isOffline: true });
  await skipStop(phone, 'No access');
  await expect(phone.page.getByText(/^Offline – showing data/)).toBeVisible();
  await phone.setControls({ isOffline: false });

  await expect
    .poll(() =>
      queryRows(
        'select status, skip_reason from assignments where org_id = $1 order by sequence',
        [organization.id],
      ),
    )
    .toEqual([
      { status: 'completed', skip_reason: null },
      { status: 'skipped', skip_reason: 'No access' },
    ]);
});

test('acceptance check 4: totals a $20.00 cassette × 100 and $50.00 of coin', async ({
  organization,
  openPhone,
}) => {
  await addLoadedStop(organization);
  const phone = await openPhone(organization.collector);
  await openStop(phone, 1);

  await phone.tapTab('Cash Load');

  await expect(phone.page.getByText('$2,050.00')).toBeVisible();
});

test('acceptance check 5: blocks completion until there is a note', async ({
  organization,
  openPhone,
  backOffice,
}) => {
  const assignment = await addLoadedStop(organization);
  const getAssignment = () => backOffice.getAssignment(assignment);
  const phone = await openPhone(organization.collector);
  await openStop(phone, 1);
  await phone.tapButton('Start Stop');
  await markLineDone(phone, 'Cassette A');

  await phone.tapButton('Complete');

  await expect(
    phone.page.getByText('Tick every line or add a discrepancy note.'),
  ).toBeVisible();
  await expect.poll(getAssignment).toMatchObject({ status: 'in_progress' });

  await phone.page.getByLabel('Discrepancy note').fill('The hopper was full.');
  await phone.tapButton('Complete');

  await expect.poll(getAssignment).toMatchObject({
    status: 'completed',
    discrepancyNote: 'The hopper was full.',
  });
});

test('acceptance check 6: reveals the alarm code for 30 s and logs it once', async ({
  organization,
  openPhone,
  advanceTime,
  queryRows,
}) => {
  const alarmCode = 'K7#4827';
  await addLoadedStop(organization, { alarmCode });
  const phone = await openPhone(organization.collector);
  await openStop(phone, 1);
  await phone.tapTab('Location');

  await phone.tapButton('Reveal alarm code');

  await expect(phone.page.getByText(alarmCode)).toBeVisible();

  await advanceTime(REVEAL_DURATION_MS);

  await expect.poll(() => phone.page.content()).not.toContain(alarmCode);
  await expect
    .poll(() =>
      queryRows('select user_id from access_logs where org_id = $1', [
        organization.id,
      ]),
    )
    .toEqual([{ user_id: organization.collector.id }]);
});

test('acceptance check 8: uploads a skip that was made offline', async ({
  organization,
  openPhone,
  backOffice,
}) => {
  const assignment = await addLoadedStop(organization);
  const getAssignment = () => backOffice.getAssignment(assignment);
  const phone = await openPhone(organization.collector);
  await openStop(phone, 1);
  await phone.setControls({ isOffline: true });

  await skipStop(phone, 'Closed');

  await expect(phone.page.getByText('Stop 1 skipped')).toBeVisible();
  expect(await getAssignment()).toMatchObject({ status: 'pending' });

  await phone.setControls({ isOffline: false });

  await expect
    .poll(getAssignment)
    .toMatchObject({ status: 'skipped', skipReason: 'Closed' });
});

test('starts a stop without completing it when Start Stop is tapped twice', async ({
  organization,
  openPhone,
  backOffice,
}) => {
  const assignment = await organization.addAssignment({ cashLoadLines: [] });
  const phone = await openPhone(organization.collector);
  await openStop(phone, 1);
  await phone.tapTab('Instructions');

  await doubleTap(phone, 'Start Stop');

  await expect
    .poll(() => backOffice.getAssignment(assignment))
    .toMatchObject({ status: 'in_progress' });
  await expect(
    phone.page.getByRole('button', { name: 'Complete', exact: true }),
  ).toBeVisible();
});

test('moves to the next tab on a swipe', async ({
  organization,
  openPhone,
}) => {
  await addLoadedStop(organization);
  const phone = await openPhone(organization.collector);
  const { page } = phone;
  await openStop(phone, 1);
  await page.getByRole('heading', { name: 'Collection instructions' }).hover();

  await page.mouse.move(350, 600);
  await page.mouse.down();
  await page.mouse.move(40, 600, { steps: 10 });
  await page.mouse.up();

  await expect(
    page.getByRole('tab', { name: 'Cash Load', selected: true }),
  ).toBeVisible();
});

test('lets a supervisor reopen a skipped stop and reassign it', async ({
  organization,
  openPhone,
  signInToApi,
  backOffice,
}) => {
  const assignment = await addLoadedStop(organization);
  const marcus = await organization.addUser({ name: 'Marcus Bell' });
  const collectorApi = await signInToApi(organization.collector);
  await collectorApi.patch(`/assignments/${assignment.id}`, {
    status: 'skipped',
    skipReason: 'Closed',
  });
  const phone = await openPhone(organization.supervisor);
  await openStop(phone, 1);

  await phone.tapButton('Reopen stop');
  await phone.tapButton('Reopen');
  await phone.tapButton('Reassign stop');
  await phone.tapButton('Marcus Bell, 0 stops left');
  await phone.tapButton('Reassign');

  await expect
    .poll(() => backOffice.getAssignment(assignment))
    .toMatchObject({ status: 'pending', collectorId: marcus.id });
});
