import { screen } from '@testing-library/react-native';
import { buildContact } from '../../../test/factories';
import { press } from '../../../test/renderApp';
import { renderLocationTab } from '../../../test/stopDetailHelpers';

const HOURS = {
  0: null,
  2: { open: '09:00', close: '02:00' },
  3: { open: '00:00', close: '00:00' },
};

test('shows the address', async () => {
  await renderLocationTab({ location: { address: '418 N 5th St' } });

  expect(screen.getByText('418 N 5th St')).toBeOnTheScreen();
});

test('summarizes today’s hours', async () => {
  await renderLocationTab({ location: { hours: HOURS } });

  expect(screen.getByText('Open · Tue 09:00–02:00')).toBeOnTheScreen();
});

test('expands to closed, 24-hour and unknown weekdays', async () => {
  await renderLocationTab({ location: { hours: HOURS } });

  await press(/^Weekly hours/);

  expect(screen.getByText('Closed')).toBeOnTheScreen();
  expect(screen.getByText('Open 24 hours')).toBeOnTheScreen();
  expect(screen.getAllByText('Hours unknown')).toHaveLength(4);
});

test('marks today in the location’s time zone', async () => {
  await renderLocationTab({
    location: { hours: HOURS, timeZone: 'Asia/Tokyo' },
  });

  await press(/^Weekly hours/);

  expect(screen.getByText('Wednesday · Today')).toBeOnTheScreen();
});

test.each([
  'Hours unknown',
  'No equipment on record.',
  'No contacts yet. Add one under Manage.',
])('shows "%s" for a location without details', async expectedText => {
  await renderLocationTab();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('lists equipment with its model, serial and asset tag', async () => {
  const machine = {
    id: 'equipment-1',
    locationId: 'location-1',
    name: 'Machine 1',
    makeModel: 'Northstar Upright 27',
    serial: 'SN-480017',
    assetTag: 'PG-1001',
  };
  await renderLocationTab({ equipment: [machine] });

  expect(screen.getByText('Northstar Upright 27')).toBeOnTheScreen();
  expect(
    screen.getByText('Serial SN-480017 · Asset tag PG-1001'),
  ).toBeVisible();
});

test('lists contacts in role order', async () => {
  await renderLocationTab({
    contacts: [
      buildContact({ id: 'contact-2', name: 'Abe Stone', role: 'owner' }),
      buildContact({ name: 'Marta Okafor', role: 'gm' }),
    ],
  });

  const [first, second] = screen.getAllByRole('button', { name: /^Call/ });

  expect(first).toHaveAccessibleName('Call Marta Okafor');
  expect(second).toHaveAccessibleName('Call Abe Stone');
});
