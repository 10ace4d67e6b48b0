import { screen } from '@testing-library/react-native';
import { buildContact } from '../../test/factories';
import { press } from '../../test/renderApp';
import { queryButton, renderLocationTab } from '../../test/stopDetailHelpers';

function renderContact(overrides) {
  return renderLocationTab({ contacts: [buildContact(overrides)] });
}

test.each([
  ['(217) 555-0142', 'tel:2175550142'],
  ['217.555.0142 x12', 'tel:2175550142,12'],
  ['+1 217 555 0142', 'tel:+12175550142'],
])('dials %s as %s', async (phone, expectedUrl) => {
  const { services } = await renderContact({ phone });

  await press('Call Marta Okafor');

  expect(services.linking.opened).toEqual([expectedUrl]);
});

test('percent-encodes the address in a mailto URL', async () => {
  const { services } = await renderContact({ email: 'a+b?cc=c&d@example.com' });

  await press('Email Marta Okafor');

  expect(services.linking.opened).toEqual([
    'mailto:a%2Bb%3Fcc%3Dc%26d@example.com',
  ]);
});

test('offers no Email for a contact without an address', async () => {
  await renderContact({ email: null });

  expect(queryButton('Email Marta Okafor')).toBeNull();
});

test.each([
  ['Call', '(217) 555-0142'],
  ['Email', 'marta@example.com'],
])('shows the address when no app handles %s', async (verb, expectedText) => {
  const { services } = await renderContact({ email: 'marta@example.com' });
  jest
    .spyOn(services.linking, 'openUrl')
    .mockRejectedValue(new Error('No app handles the URL'));

  await press(`${verb} Marta Okafor`);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows a phone value that cannot be dialed', async () => {
  const { services } = await renderContact({ phone: 'Ask at the bar' });

  await press('Call Marta Okafor');

  expect(screen.getByText('Ask at the bar')).toBeOnTheScreen();
  expect(services.linking.opened).toEqual([]);
});
