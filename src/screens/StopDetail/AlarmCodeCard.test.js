import { MS_PER_HOUR } from '@dropline/domain';
import { screen } from '@testing-library/react-native';
import { advanceAppTime, press, runAndFlush } from '../../../test/renderApp';
import {
  queryButton,
  renderLocationTab,
} from '../../../test/stopDetailHelpers';

const CODE = 'K7#4827';

function renderAlarmCode() {
  return renderLocationTab({ location: { alarmCode: CODE } });
}

async function renderRevealedCode() {
  const app = await renderAlarmCode();
  await press('Reveal alarm code');
  return app;
}

/** Searches hidden elements and accessibility labels too. */
function isCodeInViewTree() {
  const options = { includeHiddenElements: true };
  const spelledCode = Array.from(CODE).join(' ');
  return Boolean(
    screen.queryByText(CODE, options) ??
    screen.queryByLabelText(spelledCode, options),
  );
}

test('keeps a masked code out of the view tree', async () => {
  await renderAlarmCode();

  expect(isCodeInViewTree()).toBe(false);
});

test('counts the seconds down', async () => {
  await renderRevealedCode();

  await advanceAppTime(6000);

  expect(screen.getByText('Hide · 24 s')).toBeOnTheScreen();
});

test.each([
  ['on Hide', () => press('Hide alarm code')],
  ['on leaving the tab', () => press('Cash Load', 'tab')],
  ['on opening Contacts', () => press('Manage contacts')],
  ['when the app is inactive', app => app.setAppState('inactive')],
  ['in the background', app => app.setAppState('background')],
])('masks the code %s', async (_, action) => {
  const app = await renderRevealedCode();
  expect(isCodeInViewTree()).toBe(true);

  await action(app);

  expect(isCodeInViewTree()).toBe(false);
});

test('keeps the code masked on returning to the foreground', async () => {
  const { setAppState } = await renderRevealedCode();
  await setAppState('background');

  await setAppState('active');

  expect(isCodeInViewTree()).toBe(false);
});

test.each([
  ['30 s passed without a timer firing', 30_000],
  ['the clock is set back', -MS_PER_HOUR],
])('masks the code when %s', async (_, skewMs) => {
  const { services } = await renderRevealedCode();
  services.clock.skewMs = skewMs;

  await advanceAppTime(1000);

  expect(isCodeInViewTree()).toBe(false);
});

test('logs each reveal once', async () => {
  const { server } = await renderRevealedCode();
  await press('Hide alarm code');

  await press('Reveal alarm code');

  expect(server.database.accessLogs.size).toBe(2);
});

test('uploads the log of an offline reveal after a restart', async () => {
  const { server, goOffline, goOnline, restart } = await renderAlarmCode();
  await goOffline();
  await press('Reveal alarm code');
  expect(isCodeInViewTree()).toBe(true);

  await restart();
  await goOnline();

  expect(server.database.accessLogs.size).toBe(1);
});

test('keeps the code masked when the log cannot be stored', async () => {
  const { services } = await renderAlarmCode();
  jest
    .spyOn(services.keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('Storage is full'));

  await press('Reveal alarm code');

  expect(isCodeInViewTree()).toBe(false);
});

describe('while the log is being stored', () => {
  async function renderPendingReveal() {
    const app = await renderAlarmCode();
    let finishStoring;
    jest
      .spyOn(app.services.keyValueStorage, 'setItem')
      .mockReturnValueOnce(new Promise(resolve => (finishStoring = resolve)));
    await press('Reveal alarm code');
    return { ...app, finishStoring: () => runAndFlush(finishStoring) };
  }

  test('keeps the code masked', async () => {
    await renderPendingReveal();

    expect(isCodeInViewTree()).toBe(false);
  });

  test('ignores a second press', async () => {
    const { server, finishStoring } = await renderPendingReveal();

    await press('Reveal alarm code');
    await finishStoring();

    expect(server.database.accessLogs.size).toBe(1);
  });

  test('cancels the reveal if the user leaves the tab', async () => {
    const { finishStoring } = await renderPendingReveal();

    await press('Cash Load', 'tab');
    await finishStoring();
    await press('Location', 'tab');

    expect(isCodeInViewTree()).toBe(false);
  });
});

test('shows a message when the location has no code', async () => {
  await renderLocationTab({ location: { alarmCode: null } });

  expect(screen.getByText('No alarm code for this location.')).toBeVisible();
  expect(queryButton('Reveal alarm code')).toBeNull();
});

describe('more than 72 hours after the last sync', () => {
  async function renderOutdatedCode() {
    const app = await renderAlarmCode();
    await app.goOffline();
    jest.setSystemTime(Date.now() + 73 * MS_PER_HOUR);
    await app.sync();
    return app;
  }

  test('asks for a sync in place of Reveal', async () => {
    await renderOutdatedCode();

    expect(screen.getByText(/^This phone hasn’t synced lately/)).toBeVisible();
    expect(queryButton('Reveal alarm code')).toBeNull();
  });

  test('offers Reveal again after Sync now', async () => {
    const { services } = await renderOutdatedCode();
    services.connection.isOffline = false;

    await press('Sync now');

    expect(queryButton('Reveal alarm code')).toBeOnTheScreen();
  });
});
