import { screen } from '@testing-library/react-native';
import { buildCassetteLine, buildCoinLine } from '../factories';
import { enterText, advanceAppTime, press } from '../renderApp';
import {
  buildStopRecords,
  finishTransition,
  renderContacts,
  renderLocationTab,
  renderStartedStop,
  renderStopDetail,
  skipStop,
} from '../stopDetailHelpers';

test('acceptance check 4: a $20.00 cassette × 100 and $50.00 of coin total $2,050.00', async () => {
  const cashLoadLines = [
    buildCassetteLine('cassette', { denomination: 2000, quantity: 100 }),
    buildCoinLine('coin', { valueCents: 5000 }),
  ];
  await renderStopDetail({
    records: buildStopRecords({ assignment: { cashLoadLines } }),
  });

  await press('Cash Load', 'tab');

  expect(screen.getByText('$2,050.00')).toBeOnTheScreen();
});

test('acceptance check 5: a line that is not done blocks completion until there is a note', async () => {
  const { getServerAssignment } = await renderStartedStop();
  await press(/^Cassette A/, 'checkbox');

  await press('Complete');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /Tick every line or add a discrepancy note\./,
  );
  expect(getServerAssignment().status).toBe('in_progress');

  await enterText('Discrepancy note', 'The hopper was full.');
  await press('Complete');

  expect(getServerAssignment()).toMatchObject({
    status: 'completed',
    discrepancyNote: 'The hopper was full.',
  });
});

test('acceptance check 6: Reveal shows the alarm code for 30 s and adds one access log', async () => {
  const { server } = await renderLocationTab();

  await press('Reveal alarm code');
  await advanceAppTime(29_000);

  expect(screen.getByText('4827')).toBeOnTheScreen();

  await advanceAppTime(1000);

  expect(screen.queryByText('4827')).toBeNull();
  expect([...server.database.accessLogs.values()]).toEqual([
    expect.objectContaining({ userId: 'dana', locationId: 'location-1' }),
  ]);
});

test('acceptance check 7: a contact needs a phone or email, appears under its role and can be deleted', async () => {
  const { getServerContacts } = await renderContacts();
  await press('Add contact');
  await enterText('Name', 'Joy Lindqvist');
  await press('Owner', 'radio');

  await press('Save contact');

  expect(
    screen.getByText('Enter a phone number or an email.'),
  ).toBeOnTheScreen();

  await enterText('Phone', '(217) 555-0142');
  await press('Save contact');
  await finishTransition();

  expect(screen.getByRole('heading', { name: 'Owner' })).toBeOnTheScreen();
  expect(getServerContacts()).toMatchObject([{ name: 'Joy Lindqvist' }]);

  await press(/^Edit Joy Lindqvist/);
  await press('Delete contact');
  await press('Delete');
  await finishTransition();

  expect(screen.queryByText('Joy Lindqvist')).toBeNull();
  expect(getServerContacts()).toEqual([]);
});

test('acceptance check 8: a stop skipped offline reaches the server after reconnecting', async () => {
  const app = await renderStopDetail();
  await app.goOffline();

  await skipStop('Closed');

  expect(app.getServerAssignment().status).toBe('pending');

  await app.goOnline();

  expect(app.getServerAssignment()).toMatchObject({
    status: 'skipped',
    skipReason: 'Closed',
  });
});
