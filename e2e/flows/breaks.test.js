import { MS_PER_MINUTE } from '@dropline/domain';
import { expect } from 'vitest';
import { test } from '../support/flowTest.js';

async function takeLunch(phone, advanceTime, minuteCount) {
  await phone.tapTab('Break');
  await phone.tapButton('Start lunch');
  await phone.page.getByText('On lunch').waitFor();
  await advanceTime(minuteCount * MS_PER_MINUTE);
  await phone.tapButton('End lunch');
  await phone.page.getByText('Working').waitFor();
}

test('acceptance check 11: a 2-minute lunch is listed and leaves 28 of 30 minutes', async ({
  organization,
  openPhone,
  advanceTime,
  queryRows,
}) => {
  const phone = await openPhone(organization.collector);

  await takeLunch(phone, advanceTime, 2);

  await expect(phone.page.getByText('2 min', { exact: true })).toBeVisible();
  await expect(phone.page.getByText('28 min left today')).toBeVisible();
  await expect
    .poll(() =>
      queryRows(
        'select round(extract(epoch from end_at - start_at) / 60)::int as minutes from breaks where org_id = $1',
        [organization.id],
      ),
    )
    .toEqual([{ minutes: 2 }]);
});

test('shows a supervisor the break that a collector edited, with its note', async ({
  organization,
  openPhone,
  advanceTime,
}) => {
  const phone = await openPhone(organization.collector);
  await takeLunch(phone, advanceTime, 10);
  await phone.tap(phone.page.getByRole('button', { name: /^Edit break/ }));
  await phone.tap(phone.page.getByRole('button', { name: /^Start: / }));
  await phone.tapButton('Hour 11');
  await phone.page.getByLabel('Note (required)').fill('Forgot to start it');
  await phone.tapButton('Save');
  await phone.tapButton('Settings');
  await phone.page.getByText('Up to date').waitFor();

  const { page, tap, tapTab } = await openPhone(organization.supervisor);
  await tapTab('Break');
  await tap(page.getByRole('button', { name: /^Show breaks for/ }));
  await tap(page.getByRole('radio', { name: /^Dana Reyes/ }));

  await expect(page.getByText(/^11:\d\d – /)).toBeVisible();
  await expect(page.getByText('Edited: Forgot to start it')).toBeVisible();
});
