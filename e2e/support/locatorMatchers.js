import { expect } from 'vitest';

async function matchState(locator, state) {
  try {
    await locator.waitFor({ state });
    return { pass: true, message: () => `${locator} is ${state}` };
  } catch (error) {
    return { pass: false, message: () => error.message };
  }
}

// Both wait, and ignore the screens that the navigator keeps mounted but hidden.
// Await them, and use toBeHidden in place of `.not`.
expect.extend({
  toBeVisible: locator =>
    matchState(locator.filter({ visible: true }).first(), 'visible'),
  toBeHidden: locator =>
    matchState(locator.filter({ visible: true }).first(), 'hidden'),
});
