import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../renderApp';
import { signOutFromSettings } from '../settingsHelpers';

test('acceptance check 12: a restart after sign-out shows Sign-in and has no cached stops', async () => {
  const app = await renderApp();
  const { encryptedCache } = app.services;
  expect(encryptedCache.getKeys()).not.toEqual([]);
  await press('Settings');

  await signOutFromSettings();
  await app.restart();

  expect(
    screen.getByRole('button', { name: 'Sign in with your organization' }),
  ).toBeEnabled();
  expect(encryptedCache.getKeys()).toEqual([]);
});
