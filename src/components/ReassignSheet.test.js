import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildRecords, buildUser } from '../../test/factories';
import { enterText, press, runAndFlush } from '../../test/renderApp';
import {
  queryButton,
  renderStartedStop,
  renderStopDetail,
} from '../../test/stopDetailHelpers';

async function renderReassignSheet() {
  const records = buildRecords();
  records.users.push(
    buildUser({ id: 'zoe', name: 'Zoë O’Brien' }),
    buildUser({ id: 'alex', name: 'Alex Moreno', active: false }),
  );
  const app = await renderStopDetail({ records, userId: 'sam' });
  await press('Reassign stop');
  return app;
}

function getCollectorLabels() {
  return screen
    .getAllByRole('button', { name: /stops? left$/ })
    .map(row => row.props.accessibilityLabel);
}

test('is not offered to a collector', async () => {
  await renderStopDetail();

  expect(queryButton('Reassign stop')).toBeNull();
});

test('is not offered for a stop that has started', async () => {
  await renderStartedStop({ userId: 'sam' });

  await press('Instructions', 'tab');

  expect(screen.getByText('Assigned to')).toBeOnTheScreen();
  expect(queryButton('Reassign stop')).toBeNull();
});

test('lists the other active collectors', async () => {
  await renderReassignSheet();

  expect(getCollectorLabels()).toEqual([
    'Marcus Bell, 0 stops left',
    'Zoë O’Brien, 0 stops left',
  ]);
});

test('searches without case, accents or apostrophes', async () => {
  await renderReassignSheet();

  await enterText('Search collectors', 'zoe obrien');

  expect(getCollectorLabels()).toEqual(['Zoë O’Brien, 0 stops left']);
});

test('shows a message when no collector matches', async () => {
  await renderReassignSheet();

  await enterText('Search collectors', 'nobody');

  expect(screen.getByText('No collector matches that name.')).toBeOnTheScreen();
});

test('shows the cash total in the confirmation', async () => {
  await renderReassignSheet();

  await press(/^Marcus Bell/);

  expect(screen.getByText('Reassign to Marcus Bell?')).toBeOnTheScreen();
  expect(screen.getByText('$2,050.00')).toBeOnTheScreen();
});

test('moves the stop after the confirmation', async () => {
  const { getServerAssignment } = await renderReassignSheet();
  await press(/^Marcus Bell/);
  const [dialog] = screen.getAllByLabelText('Reassign to Marcus Bell?');

  await runAndFlush(() =>
    fireEvent.press(within(dialog).getByText('Reassign')),
  );

  expect(getServerAssignment().collectorId).toBe('marcus');
});

test('leaves the stop with its collector after Cancel', async () => {
  const { getServerAssignment } = await renderReassignSheet();
  await press(/^Marcus Bell/);

  await press('Cancel');

  expect(getServerAssignment().collectorId).toBe('dana');
});
