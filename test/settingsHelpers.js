import { fireEvent, screen } from '@testing-library/react-native';
import {
  press,
  renderApp,
  runAndFlush,
  renderAppWithQueuedWrites,
} from './renderApp';

export async function openSettings(options) {
  const app = await renderApp(options);
  await press('Settings');
  return app;
}

/** Queues the writes of `thunks` offline, and opens Settings, still offline. */
export async function openSettingsWithQueue(thunks) {
  const app = await renderAppWithQueuedWrites(...thunks);
  await press('Settings');
  return app;
}

/** Signs out from Settings, where the dialog's button repeats the screen's. */
export async function signOutFromSettings() {
  await press('Sign out');
  const button = screen.getAllByRole('button', { name: 'Sign out' }).at(-1);
  await runAndFlush(() => fireEvent.press(button));
}
