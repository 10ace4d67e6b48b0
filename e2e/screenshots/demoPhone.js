import { DEMO_ORGANIZATION } from '../../dev/demoData/createDemoRecords.js';
import { createHttpApp } from '../../dev/stack/serveFakeServer.js';
import { PHONE_CONTEXT_OPTIONS, createPhone } from '../support/phone.js';

// Longer than the app's double-tap interval and its animations.
const SETTLE_DURATION_MS = 500;
const CLOCK_STEP_MS = 10;
const POLL_INTERVAL_MS = 50;
const WAIT_TIMEOUT_MS = 30_000;

/** Answers the page's API requests in process. */
function routeApi(page, server) {
  const app = createHttpApp(server);
  return page.route('**/api/**', async route => {
    const request = route.request();
    const response = await app.request(request.url().replace('/api/', '/'), {
      method: request.method(),
      headers: request.headers(),
      body: request.postData(),
    });
    await route.fulfill({
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: await response.text(),
    });
  });
}

/**
 * A phone on `server` whose clock moves only when one of these actions moves it,
 * so that a toast or a countdown outlasts its screenshots on any machine.
 */
export async function createDemoPhone({ browser, server }) {
  const page = await browser.newPage({
    ...PHONE_CONTEXT_OPTIONS,
    timezoneId: DEMO_ORGANIZATION.timeZone,
    reducedMotion: 'reduce',
  });
  await routeApi(page, server);
  await page.clock.pauseAt(server.clock.now());
  const { setControls, signIn } = createPhone(page);

  function runClock(durationMs = SETTLE_DURATION_MS) {
    server.clock.advance(durationMs);
    return page.clock.runFor(durationMs);
  }

  /** Unlike `runClock`, fires each timer at most once. */
  function jumpClock(durationMs) {
    server.clock.advance(durationMs);
    return page.clock.fastForward(durationMs);
  }

  async function waitUntilVisible(locator) {
    const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
    while (!(await locator.isVisible())) {
      if (Date.now() > deadlineMs) {
        throw new Error(`${locator} is hidden after ${WAIT_TIMEOUT_MS} ms`);
      }
      await page.waitForTimeout(POLL_INTERVAL_MS);
      await runClock(POLL_INTERVAL_MS);
    }
  }

  /** Runs the clock until `promise`, which needs the page's timers, settles. */
  async function runClockUntil(promise) {
    let isSettled = false;
    Promise.allSettled([promise]).then(() => (isSettled = true));
    while (!isSettled) {
      await runClock(CLOCK_STEP_MS);
    }
    return promise;
  }

  function getText(text) {
    return page.getByText(text).filter({ visible: true }).last();
  }

  function getControl(name, role = 'button') {
    return page.getByRole(role, { name, exact: true }).last();
  }

  async function tap(name, role) {
    const control = getControl(name, role);
    await waitUntilVisible(control);
    await runClockUntil(control.click());
    await runClock();
  }

  /** Opens a stop of the first screenful of Stops, and then its tab `tabName`. */
  async function openStop(sequence, tabName) {
    await tap(new RegExp(`^Stop ${sequence},`));
    if (tabName) {
      await tap(tabName, 'tab');
    }
  }

  /** `dayName` is in the form "Tuesday, January 12". */
  async function openDate(dayName) {
    await tap(/^Change date/);
    await tap(dayName);
  }

  async function syncNow() {
    await setControls({ appState: 'background' });
    await setControls({ appState: 'active' });
  }

  return {
    page,
    setControls,
    signIn: login => signIn({ ssoSubject: login }),
    runClock,
    jumpClock,
    runClockUntil,
    waitUntilVisible,
    waitForText: text => waitUntilVisible(getText(text)),
    getText,
    getControl,
    tap,
    tapTab: name => tap(name, 'tab'),
    enterText: (label, text) => getControl(label, 'textbox').fill(text),
    openStop,
    openDate,
    syncNow,
  };
}
