import { screen } from '@testing-library/react-native';
import { buildContact } from '../../../test/factories';
import { renderContacts } from '../../../test/stopDetailHelpers';

test('groups contacts by role and omits empty roles', async () => {
  await renderContacts([
    buildContact({ id: 'contact-2', name: 'Abe Stone', role: 'other' }),
    buildContact({ name: 'Marta Okafor', role: 'gm' }),
  ]);

  const texts = screen
    .getAllByText(/^(General manager|Owner|Other|Abe Stone|Marta Okafor)$/)
    .map(element => element.props.children);

  expect(texts).toEqual([
    'General manager',
    'Marta Okafor',
    'Other',
    'Abe Stone',
  ]);
});

test('shows a message when the location has no contacts', async () => {
  await renderContacts([]);

  expect(screen.getByText('No contacts yet.')).toBeOnTheScreen();
});

test('shows a message when the location is removed while open', async () => {
  const { server, sync } = await renderContacts([buildContact()]);
  server.deleteAssignment('stop-1');

  await sync();

  expect(
    screen.getByText('This location is no longer on your list.'),
  ).toBeOnTheScreen();
});
