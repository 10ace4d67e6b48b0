import { expect } from 'vitest';
import { test } from '../support/flowTest.js';
import { openStop } from '../support/stopActions.js';

async function openContacts(phone) {
  await openStop(phone, 1);
  await phone.tapTab('Location');
  await phone.tapButton('Manage contacts');
}

test('acceptance check 7: validates, adds and deletes a contact', async ({
  organization,
  openPhone,
  backOffice,
}) => {
  await organization.addAssignment();
  const phone = await openPhone(organization.collector);
  const { page } = phone;
  await openContacts(phone);
  await phone.tapButton('Add contact');
  await page.getByRole('textbox', { name: 'Name' }).fill('Joy Lindqvist');
  await phone.tap(page.getByRole('radio', { name: 'Owner' }));

  await phone.tapButton('Save contact');

  await expect(
    page.getByText('Enter a phone number or an email.'),
  ).toBeVisible();

  await page.getByRole('textbox', { name: 'Phone' }).fill('(217) 555-0142');
  await phone.tapButton('Save contact');

  await expect(page.getByRole('heading', { name: 'Owner' })).toBeVisible();
  await expect
    .poll(() => backOffice.getEvents('contact.created'))
    .toMatchObject([{ record: { name: 'Joy Lindqvist', role: 'owner' } }]);

  await phone.tap(page.getByRole('button', { name: 'Edit Joy Lindqvist' }));
  await phone.tapButton('Delete contact');
  await phone.tapButton('Delete');

  await expect(
    page.getByRole('heading', { name: 'No contacts' }),
  ).toBeVisible();
  await expect
    .poll(() => backOffice.getEvents('contact.deleted'))
    .toHaveLength(1);
});

test('dials the extension of a number that was edited offline', async ({
  organization,
  openPhone,
}) => {
  await organization.addAssignment({ contacts: [{ name: 'Marta Okafor' }] });
  const phone = await openPhone(organization.collector);
  const { page } = phone;
  await openContacts(phone);
  await phone.setControls({ isOffline: true });
  await phone.tap(page.getByRole('button', { name: 'Edit Marta Okafor' }));
  await page.getByRole('textbox', { name: 'Phone' }).fill('217.555.0142 x12');
  await phone.tapButton('Save contact');

  await phone.tapButton('Call Marta Okafor');

  const { openedUrls } = await phone.getControls();
  expect(openedUrls).toEqual(['tel:2175550142,12']);
});
