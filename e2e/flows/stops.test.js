import { expect } from 'vitest';
import { test } from '../support/flowTest.js';

function getRows(page) {
  return page.getByRole('button', { name: /^Stop \d+,/ });
}

/** Tells whether the whole row is between the header and the tab bar. */
async function isRowInView(page, sequence) {
  const row = page.getByRole('button', { name: `Stop ${sequence},` });
  const rowBox = await row.boundingBox();
  const listBox = await page.getByTestId('stop-list').boundingBox();
  return (
    rowBox !== null &&
    rowBox.y >= listBox.y &&
    rowBox.y + rowBox.height <= listBox.y + listBox.height
  );
}

/** Gives the collector 14 stops, and skips those at `skippedSequences`. */
async function addLongDay({ organization, signInToApi }, skippedSequences) {
  const assignments = await organization.addAssignmentsAt(
    Array.from({ length: 14 }, (_, index) => ({ name: `Venue ${index + 1}` })),
  );
  const api = await signInToApi(organization.collector);
  for (const sequence of skippedSequences) {
    await api.patch(`/assignments/${assignments[sequence - 1].id}`, {
      status: 'skipped',
      skipReason: 'Closed',
    });
  }
}

test('acceptance check 3: filtering 5 stops by bar leaves 2 rows and a badge of 1', async ({
  organization,
  openPhone,
}) => {
  await organization.addAssignmentsAt(
    ['bar', 'casino', 'bar', 'restaurant', 'other'].map(accountType => ({
      accountType,
    })),
  );
  const { page, tap, tapButton } = await openPhone(organization.collector);

  await tapButton('Filter stops');
  await tap(page.getByRole('checkbox', { name: 'Bar' }));
  await tapButton('Show 2 stops');

  await expect.poll(() => getRows(page).count()).toBe(2);
  await expect(
    page.getByRole('button', { name: 'Filter stops' }).getByText('1'),
  ).toBeVisible();
});

test('opens scrolled to the current stop', async ({
  organization,
  signInToApi,
  openPhone,
}) => {
  await addLongDay({ organization, signInToApi }, [1, 2, 3, 4, 5, 6, 7, 8]);

  const { page } = await openPhone(organization.collector);

  await expect.poll(() => isRowInView(page, 9)).toBe(true);
});

test('scrolls to the next stop after Complete', async ({
  organization,
  signInToApi,
  openPhone,
}) => {
  await addLongDay({ organization, signInToApi }, [2, 3, 4, 5, 6, 7, 8]);
  const { page, tapButton } = await openPhone(organization.collector);

  await tapButton('Open');
  await tapButton('Start Stop');
  await tapButton('Complete');

  await expect.poll(() => isRowInView(page, 9)).toBe(true);
});

test('returns to the current stop when the search is cleared', async ({
  organization,
  signInToApi,
  openPhone,
}) => {
  await addLongDay({ organization, signInToApi }, [1, 2, 3, 4, 5, 6, 7, 8]);
  const { page, tapButton } = await openPhone(organization.collector);
  await page.getByRole('searchbox').fill('venue 2');
  await expect.poll(() => isRowInView(page, 2)).toBe(true);

  await tapButton('Clear search');

  await expect.poll(() => isRowInView(page, 9)).toBe(true);
});
