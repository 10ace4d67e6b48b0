import { screen } from '@testing-library/react-native';
import { buildBreak, openBreakTab } from '../../../test/breakHelpers';
import { press } from '../../../test/renderApp';

const DENIED = { isGranted: false, isExact: false };
const INEXACT = { isGranted: true, isExact: false };
const EXACT = { isGranted: true, isExact: true };

/** The app reads the permission again on returning from the system settings. */
function setPermission(app, permission) {
  app.services.notifications.permission = permission;
  return app.setAppState('active');
}

async function openLunch(permission) {
  const app = await openBreakTab({
    breaks: [buildBreak('08:15', '08:25'), buildBreak('09:52', null)],
  });
  await setPermission(app, permission);
  return app;
}

test.each([
  [EXACT, 'We’ll remind you at 10:12.'],
  [INEXACT, 'We’ll remind you around 10:12.'],
  [DENIED, 'Your allowance runs out at 10:12.'],
])(
  'with permission %j the reminder line reads "%s"',
  async (permission, expectedText) => {
    await openLunch(permission);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('promises no reminder once the allowance is used up', async () => {
  await openBreakTab({ breaks: [buildBreak('09:25', null)] });

  expect(screen.getByText('Your allowance is used up.')).toBeOnTheScreen();
});

test('links to the system settings when notifications are denied', async () => {
  const { services } = await openLunch(DENIED);

  await press('Turn on');

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  expect(services.linking.opened).toEqual(['settings']);
});

test('removes the notice once notifications are allowed', async () => {
  const app = await openLunch(DENIED);

  await setPermission(app, EXACT);

  expect(screen.queryByText('Notifications are off')).toBeNull();
});

test('shows a message when the system settings do not open', async () => {
  const app = await openLunch(EXACT);
  jest
    .spyOn(app.services.linking, 'openSettings')
    .mockRejectedValue(new Error('No activity handles the intent'));
  await setPermission(app, DENIED);

  await press('Turn on');

  expect(
    screen.getByText('Couldn’t open your phone’s settings'),
  ).toBeOnTheScreen();
});

test('links to the alarm settings when exact alarms are off', async () => {
  const app = await openLunch(EXACT);
  const openAlarmSettings = jest.spyOn(
    app.services.notifications,
    'openAlarmSettings',
  );
  await setPermission(app, INEXACT);

  await press('Allow');

  expect(openAlarmSettings).toHaveBeenCalledTimes(1);
});

test('starts lunch and shows a notice when the reminder cannot be scheduled', async () => {
  const { services } = await openBreakTab();
  jest
    .spyOn(services.notifications, 'schedule')
    .mockRejectedValue(new Error('The alarm limit is reached'));

  await press('Start lunch');

  expect(screen.getByText('On lunch')).toBeOnTheScreen();
  expect(screen.getByText('Couldn’t set the reminder')).toBeOnTheScreen();
});
