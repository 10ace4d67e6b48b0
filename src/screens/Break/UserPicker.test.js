import { screen } from '@testing-library/react-native';
import {
  buildBreak,
  openBreakTab,
  toTestTimestamp,
} from '../../../test/breakHelpers';
import {
  buildRecords,
  buildUser,
  TOMORROW,
  YESTERDAY,
} from '../../../test/factories';
import { enterText, press } from '../../../test/renderApp';
import { createTestServer } from '../../../test/testDevice';

const PICKER_NAME = /^Show breaks for/;

async function openPicker(options) {
  const app = await openBreakTab({ userId: 'sam', ...options });
  await press(PICKER_NAME);
  return app;
}

async function openDanasBreaks(breaks) {
  const app = await openPicker({ breaks });
  await press(/^Dana Reyes/, 'radio');
  return app;
}

function getListedNames() {
  return screen
    .queryAllByRole('radio')
    .map(row => row.props.accessibilityLabel.split(' · ')[0]);
}

test('offers a collector no picker', async () => {
  await openBreakTab();

  expect(screen.queryByRole('button', { name: PICKER_NAME })).toBeNull();
});

test('opens on the supervisor’s own breaks', async () => {
  await openBreakTab({ userId: 'sam', breaks: [buildBreak('09:52', null)] });

  expect(screen.getByText('Sam Vega (you)')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start lunch' })).toBeEnabled();
});

test('lists the supervisor first, then active users by name, then inactive ones', async () => {
  const server = createTestServer();
  server.putRecords({
    users: [buildUser({ id: 'alex', name: 'Alex Moreno', active: false })],
  });

  await openPicker({ server });

  expect(getListedNames()).toEqual([
    'Sam Vega',
    'Dana Reyes',
    'Marcus Bell',
    'Alex Moreno',
  ]);
});

test('shows each user’s allowance and marks in the list', async () => {
  await openPicker({
    breaks: [
      buildBreak('08:15', '08:25', { note: 'Forgot to end it' }),
      buildBreak('09:52', null),
    ],
  });

  expect(
    screen.getByRole('radio', {
      name: 'Dana Reyes · 12 min left today · On lunch · Edited',
    }),
  ).toBeOnTheScreen();
});

test('finds a name whatever its case, accents and apostrophes', async () => {
  const users = [
    ...buildRecords().users,
    buildUser({ id: 'zoe', name: 'Zoë O’Neil' }),
  ];
  await openPicker({ server: createTestServer(buildRecords({ users })) });

  await enterText('Search people', 'ZOE oneil ');

  expect(getListedNames()).toEqual(['Zoë O’Neil']);
});

test('shows a message when no name matches', async () => {
  await openPicker();

  await enterText('Search people', 'xyz');

  expect(screen.getByText('No one matches that name.')).toBeOnTheScreen();
});

test('shows another user’s state, timer and breaks', async () => {
  await openDanasBreaks([
    buildBreak('08:15', '08:25', { note: 'Forgot to end it' }),
    buildBreak('09:52', null),
  ]);

  expect(screen.getByRole('timer')).toHaveTextContent('08:00');
  expect(screen.getByText('Edited: Forgot to end it')).toBeOnTheScreen();
  expect(screen.getByText('View only · synced at 10:00')).toBeOnTheScreen();
});

test('offers no action on another user’s breaks', async () => {
  await openDanasBreaks([buildBreak('08:15', '08:25')]);

  expect(screen.getByText('08:15 – 08:25')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /^(Start lunch|Edit break)/ }),
  ).toBeNull();
});

test('shows a break that was auto-closed yesterday', async () => {
  await openDanasBreaks([buildBreak('11:00', null, { date: YESTERDAY })]);

  expect(screen.getByText('11:00 – 23:00')).toBeOnTheScreen();
  expect(screen.getByText('Auto-closed after 12 h')).toBeOnTheScreen();
});

test('does not mark a break as auto-closed that ended after the last sync', async () => {
  const app = await openDanasBreaks([buildBreak('09:52', null)]);
  const endedBreak = buildBreak('09:52', '10:20');
  app.server.database.breaks.set(endedBreak.id, endedBreak);

  jest.setSystemTime(new Date(toTestTimestamp('08:00', TOMORROW)));
  await app.sync();

  expect(screen.queryByText('Auto-closed after 12 h')).toBeNull();
});
