import { MS_PER_MINUTE } from '@dropline/domain';
import { screen } from '@testing-library/react-native';
import { buildContact } from '../../../test/factories';
import { enterText, advanceAppTime, press } from '../../../test/renderApp';
import {
  buildStopRecords,
  finishTransition,
  openStop,
  renderStartedStop,
  renderStopDetail,
  skipStop,
  markAllLinesDone,
} from '../../../test/stopDetailHelpers';

function renderInstructions(overrides) {
  return renderStopDetail({ records: buildStopRecords(overrides) });
}

test('shows the instructions, special notes and access notes', async () => {
  await renderInstructions({
    assignment: { instructions: 'Pull the cans.', specialNotes: 'It jams.' },
    location: { accessNotes: 'Park behind the kitchen.' },
  });

  expect(screen.getByText('Pull the cans.')).toBeOnTheScreen();
  expect(screen.getByText('It jams.')).toBeOnTheScreen();
  expect(screen.getByText('Park behind the kitchen.')).toBeOnTheScreen();
});

test('shows a message when the stop has no instructions', async () => {
  await renderInstructions({ assignment: { instructions: null } });

  expect(screen.getByText('No instructions for this stop.')).toBeOnTheScreen();
});

test('shows the highest-ranking contact with a phone as the main contact', async () => {
  await renderInstructions({
    contacts: [
      buildContact({ phone: null, email: 'marta@example.com' }),
      buildContact({ id: 'contact-2', name: 'Abe Stone', role: 'other' }),
      buildContact({ id: 'contact-3', name: 'Len Whitaker', role: 'owner' }),
    ],
  });

  expect(screen.getByRole('button', { name: /^Call/ })).toHaveAccessibleName(
    'Call Len Whitaker',
  );
});

test.each([
  ['Open until 02:00', { open: '09:00', close: '02:00' }],
  ['Closed now · Opens 11:00', { open: '11:00', close: '22:00' }],
  ['Closed now', null],
])('shows "%s" for today’s hours', async (expectedText, dayHours) => {
  await renderInstructions({ location: { hours: { 2: dayHours } } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Navigate opens the maps app at the location', async () => {
  const { services } = await renderInstructions({
    location: { lat: 39.81, lng: -89.65 },
  });

  await press('Navigate');

  expect(services.linking.opened).toEqual([{ lat: 39.81, lng: -89.65 }]);
});

describe('history', () => {
  async function reopenScreen() {
    await finishTransition();
    await openStop();
  }

  test('shows the start and finish times and who changed the stop last', async () => {
    await renderStartedStop();
    await markAllLinesDone();
    await advanceAppTime(5 * MS_PER_MINUTE);
    await press('Complete');

    await reopenScreen();

    expect(screen.getByLabelText('Started: 10:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Finished: 10:05')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Last changed by: Dana Reyes · 10:05'),
    ).toBeOnTheScreen();
  });

  test('shows the discrepancy note', async () => {
    await renderStartedStop();
    await press('Add a discrepancy note');
    await enterText('Discrepancy note', 'Hopper full');
    await press('Complete');

    await reopenScreen();

    expect(screen.getByText('Hopper full')).toBeOnTheScreen();
  });

  test('shows the skip reason', async () => {
    await renderStopDetail();
    await skipStop('No access');

    await reopenScreen();

    expect(screen.getByLabelText('Skip reason: No access')).toBeOnTheScreen();
  });

  test('marks a change that is waiting to sync', async () => {
    const { goOffline } = await renderStopDetail();
    await goOffline();
    await skipStop('Closed');

    await reopenScreen();

    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
  });
});
