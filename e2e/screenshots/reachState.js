/**
 * @typedef {object} State
 * @property {string} name
 * @property {string | null} [login] Who signs in: `collector` by default, nobody if `null`.
 * @property {object} [controls] The preview's controls at launch.
 * @property {(server) => unknown} [prepare] Changes the demo server before launch.
 * @property {(phone, server) => Promise} [open] The steps after the first sync.
 * @property {string | RegExp} text Proves that the state was reached, and is scrolled into view.
 * @property {boolean} [hasConsoleErrors] Whether console errors are part of the state.
 */

/** @param {State} state */
export async function reachState(state, { phone, server, previewUrl }) {
  const { login = 'collector', controls = {}, prepare, open, text } = state;
  await prepare?.(server);
  await phone.page.goto(previewUrl);
  await phone.setControls(controls);
  await phone.waitForText('Sign in with your organization');
  if (login) {
    await phone.signIn(login);
    await phone.waitForText(/ done$|^No stops assigned/);
    await phone.runClock();
  }
  await open?.(phone, server);
  await phone.waitForText(text);
  await phone.runClock();
}
