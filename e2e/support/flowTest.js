import { fileURLToPath } from 'node:url';
import { expect, inject } from 'vitest';
import { getLocalUrl } from '../../dev/stack/ports.js';
import { serveBuiltPreview } from '../../dev/stack/previewServers.js';
import { collectConsoleProblems } from './consoleProblems.js';
import { launchChromium } from './launchChromium.js';
import './locatorMatchers.js';
import { PHONE_CONTEXT_OPTIONS, createPhone } from './phone.js';
import { test as serverTest } from './serverTest.js';

const FAILURE_DIRECTORY = fileURLToPath(
  new URL('../../screenshots/failures/', import.meta.url),
);

async function saveFailureScreenshots(pages, testName) {
  const baseName = testName.replace(/\W+/g, '-');
  for (const [index, page] of pages.entries()) {
    const path = `${FAILURE_DIRECTORY}${baseName}-${index + 1}.png`;
    await page.screenshot({ path });
    console.log(`Screenshot of the failure: ${path}`);
  }
}

/** The `test` of serverTest.js, with simulated phones in Chromium. */
export const test = serverTest.extend({
  previewUrl: [
    async ({ backend: { apiUrl, ports } }, provide) => {
      const server = await serveBuiltPreview({
        outputDirectory: inject('previewDirectory'),
        port: ports.preview,
        apiUrl,
      });
      await provide(getLocalUrl(ports.preview));
      await server.close();
    },
    { scope: 'file' },
  ],

  browser: [
    // Vitest requires a destructuring pattern, even an empty one.
    async ({}, provide) => {
      const browser = await launchChromium();
      await provide(browser);
      await browser.close();
    },
    { scope: 'file' },
  ],

  /** Opens the app on a new phone, and signs `user` in if one is given. */
  async openPhone(
    { backend, browser, previewUrl, organization, task },
    provide,
  ) {
    const pages = [];
    const consoleProblems = [];

    await provide(async (user, { controls = {}, ...contextOptions } = {}) => {
      const page = await browser.newPage({
        ...PHONE_CONTEXT_OPTIONS,
        timezoneId: organization.timeZone,
        ...contextOptions,
      });
      pages.push(page);
      collectConsoleProblems(page, consoleProblems);
      await page.clock.install({ time: backend.clock.now() });
      await page.goto(previewUrl);

      const phone = createPhone(page);
      await phone.setControls(controls);
      if (user) {
        await phone.signIn(user);
        await page.getByRole('tab', { name: 'Stops' }).waitFor();
      }
      return phone;
    });

    if (task.result.state === 'fail') {
      await saveFailureScreenshots(pages, task.name);
    }
    await Promise.all(pages.map(page => page.context().close()));
    expect(consoleProblems, 'console errors and warnings').toEqual([]);
  },

  /** Moves the clocks of the server and of every open phone forward together. */
  async advanceTime({ backend, browser }, provide) {
    await provide(async durationMs => {
      backend.clock.advance(durationMs);
      for (const context of browser.contexts()) {
        await context.clock.fastForward(durationMs);
      }
    });
  },
});
