import { fireEvent, screen } from '@testing-library/react-native';
import { signIn } from '../src/controllers/sessionController';
import { createAppServices, press, renderApp, settle } from './renderApp';
import { createTestServer, launchDevice } from './testDevice';

/** Queues the writes of `thunks` offline, and opens Settings, still offline. */
export async function openSettingsWithQueue(thunks) {
  const server = createTestServer();
  const services = createAppServices(server);
  const device = await launchDevice(services);
  await device.run(signIn());
  await device.goOffline();
  for (const thunk of thunks) {
    await device.run(thunk);
  }
  device.stop();
  const app = await renderApp({ server, services, isSignedIn: false });
  await press('Settings');
  return app;
}

/** Signs out from Settings, where the dialog's button repeats the screen's. */
export async function signOutFromSettings() {
  await press('Sign out');
  const button = screen.getAllByRole('button', { name: 'Sign out' }).at(-1);
  await settle(() => fireEvent.press(button));
}
