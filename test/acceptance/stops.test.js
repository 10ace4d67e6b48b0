import { screen, within } from '@testing-library/react-native';
import { buildLocation, buildRecords, buildUser } from '../factories';
import { press, renderApp } from '../renderApp';

test('acceptance check 1: an inactive account is not authorized and stays at Sign-in', async () => {
  const users = [buildUser({ active: false })];
  await renderApp({ records: buildRecords({ users }), isSignedIn: false });

  await press('Sign in with your organization');

  expect(screen.getByText('Account not authorized')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Sign in with your organization' }),
  ).toBeEnabled();
});

test('acceptance check 2: a collector without assignments sees the empty day', async () => {
  await renderApp({ records: buildRecords({ stopCount: 0 }) });

  expect(
    screen.getByText('No stops assigned for this date.'),
  ).toBeOnTheScreen();
});

test('acceptance check 3: filtering 5 stops by bar leaves 2 rows and a badge of 1', async () => {
  const locations = ['bar', 'casino', 'bar', 'restaurant', 'other'].map(
    (accountType, index) => buildLocation(index + 1, { accountType }),
  );
  await renderApp({ records: buildRecords({ stopCount: 5, locations }) });

  await press('Filter stops');
  await press('Bar', 'checkbox');
  await press('Show 2 stops');

  expect(screen.getAllByRole('button', { name: /^Stop \d/ })).toHaveLength(2);
  const filterButton = screen.getByRole('button', { name: /^Filter stops/ });
  expect(within(filterButton).getByText('1')).toBeOnTheScreen();
});
