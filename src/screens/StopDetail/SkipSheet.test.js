import { screen } from '@testing-library/react-native';
import { enterText, press } from '../../../test/renderApp';
import {
  finishTransition,
  renderStopDetail,
} from '../../../test/stopDetailHelpers';

async function renderSkipSheet() {
  const app = await renderStopDetail();
  await press('Skip');
  return app;
}

async function cancelAndReopen() {
  await press('Cancel');
  await finishTransition();
  await press('Skip');
}

test('opens with four reasons and none selected', async () => {
  await renderSkipSheet();

  expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(4);
});

test('forgets the selected reason after Cancel', async () => {
  await renderSkipSheet();
  await press('Closed', 'radio');

  await cancelAndReopen();

  expect(screen.getByRole('radio', { name: 'Closed' })).not.toBeChecked();
});

test('requires a reason', async () => {
  await renderSkipSheet();

  await press('Skip stop');

  expect(screen.getByText('Choose a reason for skipping.')).toBeOnTheScreen();
});

test('requires text that is not blank for Other', async () => {
  await renderSkipSheet();
  await press('Other', 'radio');
  await enterText('What happened?', '   ');

  await press('Skip stop');

  expect(
    screen.getByText('Say why you are skipping this stop.'),
  ).toBeOnTheScreen();
});

test('skips with the trimmed text of Other', async () => {
  const { getServerAssignment } = await renderSkipSheet();
  await press('Other', 'radio');
  await enterText('What happened?', ' Road flooded ');

  await press('Skip stop');

  expect(getServerAssignment().skipReason).toBe('Other: Road flooded');
});

test('keeps the text of Other after Cancel', async () => {
  await renderSkipSheet();
  await press('Other', 'radio');
  await enterText('What happened?', 'Road flooded');

  await cancelAndReopen();
  await press('Other', 'radio');

  expect(screen.getByDisplayValue('Road flooded')).toBeOnTheScreen();
});
