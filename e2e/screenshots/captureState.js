import { collectConsoleProblems } from '../support/consoleProblems.js';
import {
  findAccessibilityProblems,
  findLayoutProblems,
} from '../support/scanPage.js';
import { createDemoPhone } from './demoPhone.js';
import { createDemoServer } from './demoServer.js';
import { reachState } from './reachState.js';

const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const LAYOUT_DURATION_MS = 300;
const MAX_LIST_PAGE_COUNT = 20;

// Roles and contrast do not depend on size, so axe-core runs once per theme.
const VARIANTS = [
  { viewport: REGULAR_PHONE, colorScheme: 'light', shouldRunAxe: true },
  { viewport: REGULAR_PHONE, colorScheme: 'dark', shouldRunAxe: true },
  { viewport: REGULAR_PHONE, colorScheme: 'dark', fontScale: 2 },
  { viewport: SMALL_PHONE, colorScheme: 'dark' },
  { viewport: SMALL_PHONE, colorScheme: 'light' },
  { viewport: SMALL_PHONE, colorScheme: 'light', fontScale: 2 },
];

function getVariantName({ viewport, colorScheme, fontScale = 1 }) {
  return `${viewport.width}x${viewport.height}-${colorScheme}-${fontScale * 100}`;
}

async function applyVariant(phone, { viewport, colorScheme, fontScale = 1 }) {
  await phone.page.setViewportSize(viewport);
  await phone.page.emulateMedia({ colorScheme });
  await phone.setControls({ fontScale });
  await phone.runClock(LAYOUT_DURATION_MS);
}

async function scanVariant(phone, { shouldRunAxe }) {
  const accessibilityProblems = shouldRunAxe
    ? await phone.runClockUntil(findAccessibilityProblems(phone.page))
    : [];
  return [...accessibilityProblems, ...(await findLayoutProblems(phone.page))];
}

/** A variant can move a row of Stops so far out of view that the list unmounts it. */
async function scrollToText(phone, text) {
  const locator = phone.getText(text);
  const list = phone.page.getByTestId('stop-list');
  for (
    let pageIndex = 0;
    pageIndex < MAX_LIST_PAGE_COUNT && (await locator.count()) === 0;
    pageIndex++
  ) {
    await list.evaluate((element, index) => {
      element.scrollTop = index * element.clientHeight;
    }, pageIndex);
    await phone.runClock(LAYOUT_DURATION_MS);
  }
  await locator.evaluate(element => element.scrollIntoViewIfNeeded(false));
}

/** Saves a screenshot of `state` in each variant, and resolves to the findings. */
export async function captureState(
  state,
  { browser, previewUrl, outputDirectory },
) {
  const server = await createDemoServer();
  const phone = await createDemoPhone({ browser, server });
  const findings = [];
  if (!state.hasConsoleErrors) {
    collectConsoleProblems(phone.page, findings);
  }

  function saveScreenshot(suffix) {
    const path = `${outputDirectory}/${state.name}.${suffix}.png`;
    return phone.page.screenshot({ path, animations: 'disabled' });
  }

  try {
    await reachState(state, { phone, server, previewUrl });
    for (const variant of VARIANTS) {
      const variantName = getVariantName(variant);
      await applyVariant(phone, variant);
      // Scrolling can hide an overflow, so the scan comes first.
      const problems = await scanVariant(phone, variant);
      await scrollToText(phone, state.text);
      await saveScreenshot(variantName);
      findings.push(...problems.map(problem => `${variantName}: ${problem}`));
    }
  } catch (error) {
    findings.push(error.message);
    await saveScreenshot('failed');
  }
  await phone.page.context().close();
  return [...new Set(findings)];
}
