import { screen } from '@testing-library/react-native';
import { buildContact } from '../../../test/factories';
import { enterText, press } from '../../../test/renderApp';
import {
  finishTransition,
  queryButton,
  renderContacts,
} from '../../../test/stopDetailHelpers';
import { runOnOtherDevice } from '../../../test/testDevice';
import { deleteContact } from '../../controllers/contactController';

async function renderNewContact() {
  const app = await renderContacts();
  await press('Add contact');
  return app;
}

async function renderExistingContact() {
  const app = await renderContacts([buildContact()]);
  await press(/^Edit Marta Okafor/);
  return app;
}

async function saveContact() {
  await press('Save contact');
  await finishTransition();
}

test('shows no error before the first save', async () => {
  await renderNewContact();

  await enterText('Phone', '2');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('removes an error as soon as its field is corrected', async () => {
  await renderNewContact();
  await press('Save contact');
  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();

  await enterText('Name', 'Joy');

  expect(screen.queryByText('Enter a name.')).toBeNull();
});

test.each([
  ['Phone', 'tel'],
  ['Email', 'email'],
])('gives %s the %s keyboard', async (label, inputMode) => {
  await renderNewContact();

  expect(screen.getByLabelText(label)).toHaveProp('inputMode', inputMode);
});

test('saves trimmed text and a lowercase email', async () => {
  const { getServerContacts } = await renderNewContact();
  await enterText('Name', ' Zoë O’Brien ');
  await enterText('Email', 'Zoe@Example.com ');

  await saveContact();

  expect(getServerContacts()).toMatchObject([
    { name: 'Zoë O’Brien', email: 'zoe@example.com', phone: null },
  ]);
});

test('lists an edit made offline under the new role', async () => {
  const { goOffline } = await renderExistingContact();
  await goOffline();
  await press('Owner', 'radio');

  await saveContact();

  expect(screen.getByRole('heading', { name: 'Owner' })).toBeOnTheScreen();
});

test('sends nothing for a contact that was not changed', async () => {
  const { services } = await renderExistingContact();

  await saveContact();

  expect(services.connection.requests).not.toContain(
    'PATCH /contacts/contact-1',
  );
});

test('keeps the typed text when the save fails', async () => {
  const { services } = await renderExistingContact();
  await enterText('Notes', 'Has the keys');
  jest
    .spyOn(services.keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('Storage is full'));

  await saveContact();

  expect(screen.getByText(/^Couldn’t save on this phone/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Has the keys')).toBeOnTheScreen();
});

test('keeps the contact when its deletion is cancelled', async () => {
  const { getServerContacts } = await renderExistingContact();
  await press('Delete contact');

  await press('Cancel');

  expect(getServerContacts()).toHaveLength(1);
});

describe('Back', () => {
  test('closes an unchanged form without a question', async () => {
    await renderExistingContact();

    await press('Back');
    await finishTransition();

    expect(queryButton('Add contact')).toBeOnTheScreen();
  });

  test('keeps the edits after Keep editing', async () => {
    await renderNewContact();
    await enterText('Name', 'Joy');
    await press('Back');

    await press('Keep editing');
    await finishTransition();

    expect(screen.getByDisplayValue('Joy')).toBeOnTheScreen();
  });

  test('closes the form after Discard', async () => {
    await renderNewContact();
    await enterText('Name', 'Joy');
    await press('Back');

    await press('Discard');
    await finishTransition();

    expect(screen.getByText('No contacts yet.')).toBeOnTheScreen();
  });
});

describe('when someone else deletes the open contact', () => {
  async function renderDeletedContact() {
    const app = await renderExistingContact();
    await enterText('Notes', 'Has the keys');
    await runOnOtherDevice(app.server, [deleteContact('contact-1')], 'sam');
    await app.sync();
    return app;
  }

  test('shows a warning', async () => {
    await renderDeletedContact();

    expect(
      screen.getByText('Someone else deleted this contact.'),
    ).toBeVisible();
  });

  test('saves the form as a new contact', async () => {
    const { getServerContacts } = await renderDeletedContact();

    await press('Save as new contact');

    expect(getServerContacts()).toMatchObject([
      { name: 'Marta Okafor', notes: 'Has the keys' },
    ]);
  });
});

test('disables saving when the location is removed while open', async () => {
  const { server, sync } = await renderExistingContact();
  server.deleteAssignment('stop-1');

  await sync();

  expect(queryButton(/^Save/)).toBeDisabled();
});
