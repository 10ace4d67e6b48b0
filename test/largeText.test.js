import { screen } from '@testing-library/react-native';
import { buildBreak, openBreakTab } from './breakHelpers';
import { press, renderApp } from './renderApp';
import {
  renderStartedStop,
  renderStopDetail,
  markAllLinesDone,
} from './stopDetailHelpers';
import { setFontScale } from './windowDimensions';

beforeEach(() => setFontScale(2));

test('drops the tagline of Sign-in', async () => {
  await renderApp({ isSignedIn: false });

  expect(screen.queryByText(/^Your route, your cash load/)).toBeNull();
});

test('lists the cash load without columns', async () => {
  await renderStopDetail();

  await press('Cash Load', 'tab');

  expect(screen.getByText('100 × $20.00')).toBeOnTheScreen();
});

test('completes a stop from the list without columns', async () => {
  const app = await renderStartedStop();

  await markAllLinesDone();
  await press('Complete');

  expect(app.getServerAssignment().status).toBe('completed');
});

test('shows the used allowance as a bar instead of the ring', async () => {
  await openBreakTab({ breaks: [buildBreak('09:50', null)] });

  expect(
    screen.getByRole('progressbar', { name: 'Allowance used' }),
  ).toHaveAccessibilityValue({ now: 33 });
});

test('shows the value of a list row once, below its title', async () => {
  await renderApp();

  await press('Settings');

  expect(screen.getByText('System')).toBeOnTheScreen();
});

test('keeps the action of a map notice', async () => {
  const { services } = await renderApp();
  services.geolocation.permission = 'denied';

  await press('Map', 'tab');

  expect(
    screen.getByRole('button', { name: 'Open location settings' }),
  ).toBeOnTheScreen();
});
