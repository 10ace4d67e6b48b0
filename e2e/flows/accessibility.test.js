import { expect } from 'vitest';
import {
  buildCanLine,
  buildCassetteLine,
  buildCoinLine,
} from '../support/factories.js';
import { test } from '../support/flowTest.js';
import {
  findAccessibilityProblems,
  findLayoutProblems,
} from '../support/scanPage.js';
import { openStop } from '../support/stopActions.js';

// `npm run screenshots` runs the same scan on every state of every screen.

/** Opens each main screen, where `findProblems(page)` must resolve to no problem. */
async function expectNoProblems(
  { organization, openPhone },
  options,
  findProblems,
) {
  await organization.addAssignment({
    location: { alarmCode: '4827' },
    contacts: [{}],
    equipment: [{}],
    cashLoadLines: [buildCassetteLine(), buildCanLine(), buildCoinLine()],
  });
  const phone = await openPhone(organization.collector, {
    reducedMotion: 'reduce',
    ...options,
  });
  const steps = {
    Stops: () => phone.page.getByText('0 of 1 done').waitFor(),
    Instructions: () => openStop(phone, 1),
    'Cash Load': () => phone.tapButton('Start Stop'),
    Location: () => phone.tapTab('Location'),
    async Map() {
      await phone.tapButton('Back');
      await phone.tapTab('Map');
    },
    Break: () => phone.tapTab('Break'),
    Settings: () => phone.tapButton('Settings'),
  };
  for (const [screenName, openScreen] of Object.entries(steps)) {
    await openScreen();
    await expect
      .poll(() => findProblems(phone.page), { message: screenName })
      .toEqual([]);
  }
}

test('the main screens pass the WCAG rules of axe-core', async ({
  organization,
  openPhone,
}) => {
  await expectNoProblems(
    { organization, openPhone },
    {},
    findAccessibilityProblems,
  );
});

test('the main screens fit a small phone at 200% font scale', async ({
  organization,
  openPhone,
}) => {
  await expectNoProblems(
    { organization, openPhone },
    { viewport: { width: 320, height: 568 }, controls: { fontScale: 2 } },
    findLayoutProblems,
  );
});
