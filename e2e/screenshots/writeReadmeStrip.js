import { createDemoPhone } from './demoPhone.js';
import { createDemoServer } from './demoServer.js';
import { reachState } from './reachState.js';
import { STATES } from './states/index.js';

const FRAMES = [
  { name: 'stops/list', colorScheme: 'light' },
  { name: 'stop-detail/in-progress', colorScheme: 'light' },
  { name: 'location/code-revealed', colorScheme: 'dark' },
  { name: 'map/preview', colorScheme: 'light' },
  { name: 'break/on-lunch', colorScheme: 'dark' },
];

const STYLES = `
  body { display: flex; gap: 24px; width: max-content; margin: 0; padding: 2px; }
  img { border-radius: 32px; box-shadow: 0 0 0 2px #98a2b3; }
`;

async function captureFrame({ name, colorScheme }, { browser, previewUrl }) {
  const server = await createDemoServer();
  const phone = await createDemoPhone({ browser, server });
  await phone.page.emulateMedia({ colorScheme });
  const state = STATES.find(candidate => candidate.name === name);
  await reachState(state, { phone, server, previewUrl });
  const image = await phone.page.screenshot();
  await phone.page.context().close();
  return image.toString('base64');
}

/** Writes a PNG to `path` with the states of `FRAMES` side by side. */
export async function writeReadmeStrip(path, previewBrowser) {
  let html = `<style>${STYLES}</style>`;
  for (const frame of FRAMES) {
    const image = await captureFrame(frame, previewBrowser);
    html += `<img src="data:image/png;base64,${image}">`;
  }
  const page = await previewBrowser.browser.newPage();
  await page.setContent(`<!doctype html>${html}`);
  await page.locator('body').screenshot({ path, omitBackground: true });
}
