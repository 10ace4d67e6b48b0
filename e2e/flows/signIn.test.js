import { expect } from 'vitest';
import { test } from '../support/flowTest.js';

const LOCATION_NAME = 'The Copper Kettle';

function getSignInButton({ page }) {
  return page.getByRole('button', { name: 'Sign in with your organization' });
}

function getStoredKeys({ page }, prefix) {
  return page.evaluate(
    keyPrefix =>
      Object.keys(localStorage).filter(key => key.startsWith(keyPrefix)),
    prefix,
  );
}

/** Signs the collector in, and waits until their one stop shows. */
async function openDayWithStop({ organization, openPhone }) {
  await organization.addAssignment({ location: { name: LOCATION_NAME } });
  const phone = await openPhone(organization.collector);
  await phone.page.getByText(LOCATION_NAME).waitFor();
  return phone;
}

async function signOut(phone) {
  await phone.tap(phone.page.getByRole('button', { name: 'Settings' }));
  await phone.tapButton('Sign out');
  await phone.tapButton('Sign out');
  await getSignInButton(phone).waitFor();
}

test('acceptance check 1: an inactive account is not authorized and stays at Sign-in', async ({
  organization,
  openPhone,
}) => {
  const inactiveUser = await organization.addUser({ active: false });
  const phone = await openPhone();

  await phone.signIn(inactiveUser);

  await expect(phone.page.getByText('Account not authorized')).toBeVisible();
  await expect(getSignInButton(phone)).toBeVisible();
});

test('acceptance check 2: a collector with no assignments sees the empty day', async ({
  organization,
  openPhone,
}) => {
  const { page } = await openPhone(organization.collector);

  await expect(
    page.getByText('No stops assigned for this date.'),
  ).toBeVisible();
});

test('acceptance check 12: a relaunch after sign-out shows Sign-in and has no cached stops', async ({
  organization,
  openPhone,
}) => {
  const phone = await openDayWithStop({ organization, openPhone });

  await signOut(phone);
  await phone.relaunch();

  await expect(getSignInButton(phone)).toBeVisible();
  expect(await getStoredKeys(phone, 'encryptedCache:')).toEqual([]);
});

test('opens the cached day after a relaunch with no connection', async ({
  organization,
  openPhone,
}) => {
  const phone = await openDayWithStop({ organization, openPhone });

  await phone.setControls({ isOffline: true });
  await phone.relaunch();

  await expect(phone.page.getByText(LOCATION_NAME)).toBeVisible();
});

test('asks who is signing in after a sign-out on a shared phone', async ({
  organization,
  openPhone,
}) => {
  const { id: collectorId, ssoSubject } = await organization.addUser();
  await organization.addAssignment({
    collectorId,
    location: { name: 'Northside Tap' },
  });
  const phone = await openDayWithStop({ organization, openPhone });
  await signOut(phone);

  await phone.signIn({ ssoSubject });

  await expect(phone.page.getByText('Northside Tap')).toBeVisible();
  await expect(phone.page.getByText(LOCATION_NAME)).toBeHidden();
});
