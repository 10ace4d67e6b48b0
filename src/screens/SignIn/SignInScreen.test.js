import { screen } from '@testing-library/react-native';
import { buildUser } from '../../../test/factories';
import {
  press,
  renderApp,
  renderAppWithQueuedWrites,
} from '../../../test/renderApp';
import { getStopNames } from '../../../test/stopListHelpers';
import { skipAssignment } from '../../controllers/assignmentController';

const SIGN_IN = 'Sign in with your organization';

describe('sign-in', () => {
  test('shows no message before the first attempt', async () => {
    await renderApp({ isSignedIn: false });

    expect(screen.getByRole('button', { name: SIGN_IN })).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('leads to Stops', async () => {
    await renderApp({ isSignedIn: false });

    await press(SIGN_IN);

    expect(screen.getByRole('tab', { name: 'Stops' })).toBeSelected();
  });

  test('shows a busy button while the sign-in is in progress', async () => {
    const { services } = await renderApp({ isSignedIn: false });
    services.connection.delayNextResponse(/POST \/auth\/session/);

    await press(SIGN_IN);

    expect(screen.getByRole('button', { name: 'Signing in…' })).toBeBusy();
  });

  test('reports a cancelled sign-in', async () => {
    await renderApp({ userId: null });

    expect(screen.getByRole('alert')).toHaveTextContent(/Sign-in cancelled/);
  });

  test('reports a missing connection', async () => {
    const app = await renderApp({ isSignedIn: false });
    await app.goOffline();

    await press(SIGN_IN);

    expect(screen.getByRole('alert')).toHaveTextContent(/No connection/);
  });

  test('reports a failure of the identity provider', async () => {
    const { services } = await renderApp({ isSignedIn: false });
    services.signInBrowser.authorize = () => Promise.reject(new Error('500'));

    await press(SIGN_IN);

    expect(screen.getByRole('alert')).toHaveTextContent(/server had a problem/);
  });
});

describe('launch', () => {
  test('shows the cached stops without a connection', async () => {
    const app = await renderApp();
    await app.goOffline();

    await app.restart();

    expect(getStopNames()).toHaveLength(3);
  });

  test('shows the launch screen while the keychain is being read', async () => {
    const app = await renderApp();
    app.services.secureStore.get = () => new Promise(() => {});

    await app.restart();

    expect(screen.getByLabelText('Opening Dropline')).toBeOnTheScreen();
  });

  test('opens the stops on a retry after the keychain was locked', async () => {
    const app = await renderApp();
    const getSecret = jest.spyOn(app.services.secureStore, 'get');
    getSecret.mockRejectedValue(new Error('The keychain is locked'));
    await app.restart();
    getSecret.mockRestore();

    await press('Try again');

    expect(getStopNames()).toHaveLength(3);
  });
});

describe('session end', () => {
  async function renderExpiredSession() {
    const app = await renderAppWithQueuedWrites(
      skipAssignment('stop-1', 'Closed'),
    );
    app.server.revokeSessions('dana');
    await app.goOnline();
    return app;
  }

  async function renderDeactivatedAccount() {
    const app = await renderAppWithQueuedWrites(
      skipAssignment('stop-1', 'Closed'),
    );
    app.server.putRecords({ users: [buildUser({ active: false })] });
    await app.goOnline();
    return app;
  }

  test('warns with the count of queued writes', async () => {
    await renderExpiredSession();

    expect(screen.getByRole('alert')).toHaveTextContent(/1 unsent change/);
  });

  test('uploads the queue when the same user signs in again', async () => {
    const { server } = await renderExpiredSession();

    await press('Sign in again');

    expect(server.database.assignments.get('stop-1').status).toBe('skipped');
  });

  test('keeps the warning when signing in again is cancelled', async () => {
    const { services } = await renderExpiredSession();
    services.signInBrowser.userId = null;

    await press('Sign in again');

    expect(screen.getByText(/1 unsent change/)).toBeOnTheScreen();
  });

  test('closes a confirmation that was open', async () => {
    const app = await renderApp();
    await press('Settings');
    await press('Sign out');
    app.server.revokeSessions('dana');

    await app.sync();

    expect(screen.getByText('Your session has ended')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: 'Sign out' })).toHaveLength(1);
  });

  test('offers no sign-in to a deactivated account', async () => {
    await renderDeactivatedAccount();

    expect(screen.getByText('Your account was deactivated')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Sign in again' })).toBeNull();
  });

  test('returns to Sign-in after the user discards the queue', async () => {
    await renderDeactivatedAccount();

    await press('Discard and sign out');

    expect(screen.getByRole('alert')).toHaveTextContent(/You were signed out/);
  });
});
