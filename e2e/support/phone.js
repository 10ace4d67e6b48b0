const ACTION_TIMEOUT_MS = 20_000;
// Longer than the interval in src/components/doubleTap.js.
export const TAP_INTERVAL_MS = 500;

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
};

/** The actions of someone who holds the phone that `page` simulates. */
export function createPhone(page) {
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  let lastTapMs = 0;

  /** Clicks `locator` late enough that the app does not take it for a double tap. */
  async function tap(locator) {
    const elapsedMs = Date.now() - lastTapMs;
    await page.waitForTimeout(Math.max(0, TAP_INTERVAL_MS - elapsedMs));
    await locator.click();
    lastTapMs = Date.now();
  }

  function tapButton(name) {
    return tap(page.getByRole('button', { name, exact: true }).last());
  }

  function tapTab(name) {
    return tap(page.getByRole('tab', { name }));
  }

  /** Signs in through the identity provider's page, and waits until it closes. */
  async function signIn({ ssoSubject }) {
    await tapButton('Sign in with your organization');
    const frame = page.getByTitle('Sign-in page');
    const loginField = frame.contentFrame().getByLabel('Other login');
    await loginField.fill(ssoSubject);
    await loginField.press('Enter');
    await frame.waitFor({ state: 'detached' });
  }

  return {
    page,
    tap,
    tapButton,
    tapTab,
    signIn,
    relaunch: () => page.reload(),
    getControls: () => page.evaluate(() => window.previewControls.getState()),
    async setControls(changes) {
      await page.waitForFunction(() => window.previewControls);
      await page.evaluate(
        values => window.previewControls.setState(values),
        changes,
      );
    },
  };
}
