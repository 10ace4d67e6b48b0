import axe from 'axe-core';

const MIN_TARGET_SIZE = 48;

// The preview's fakes of the map, the pickers and the system's own surfaces.
const FAKE_SELECTOR = '.map, .picker, .sign-in-sheet, .status-bar';

// react-native-web removes the role of a modal while another one covers it.
const COVERED_MODAL_SELECTOR = '[aria-modal]:not([role])';

const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
  resultTypes: ['violations'],
  iframes: false,
  preload: false,
  rules: {
    // These concern a web page or its keyboard focus, which a phone app lacks.
    'aria-hidden-focus': { enabled: false },
    'meta-viewport': { enabled: false },
    'scrollable-region-focusable': { enabled: false },
    // This experimental rule takes the initials in an avatar for a visible label.
    'label-content-name-mismatch': { enabled: false },
  },
};

/** Returns a message for each violation of axe-core's WCAG 2.1 AA rules. */
export async function findAccessibilityProblems(page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  const violations = await page.evaluate(
    async ([exclude, options]) =>
      (await window.axe.run({ exclude }, options)).violations,
    [[FAKE_SELECTOR, COVERED_MODAL_SELECTOR], AXE_OPTIONS],
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ failureSummary, html }) =>
        `${id}: ${failureSummary.replace(/\s+/g, ' ')} in ${html.slice(0, 160)}`,
    ),
  );
}

/** Runs in the page, so it can use nothing from this module. */
function inspectLayout({ fakeSelector, minTargetSize }) {
  const CONTROL_SELECTOR =
    'input, textarea, [role=button], [role=tab], [role=checkbox], [role=radio], [role=switch]';

  function findShownElements(selector) {
    return [...document.querySelectorAll(selector)].filter(
      element =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest(`[aria-hidden=true], ${fakeSelector}`),
    );
  }

  function inspectControl(element) {
    const { width, height } = element.getBoundingClientRect();
    return (
      Math.round(Math.min(width, height)) < minTargetSize &&
      `touch target is ${Math.round(width)} × ${Math.round(height)}: ${element.ariaLabel}`
    );
  }

  function inspectText(element) {
    const { left, right } = element.getBoundingClientRect();
    const { fontFamily } = getComputedStyle(element);
    const text = element.textContent;
    if (left < -1 || right > window.innerWidth + 1) {
      return `text leaves the screen: ${text}`;
    }
    if (element.scrollWidth > element.clientWidth + 1) {
      return `text is cut off: ${text}`;
    }
    return !fontFamily.includes('Inter-') && `font is ${fontFamily}: ${text}`;
  }

  return [
    ...findShownElements(CONTROL_SELECTOR).map(inspectControl),
    ...findShownElements('[dir=auto]:not(input, textarea)').map(inspectText),
  ].filter(Boolean);
}

/** Returns a message for each small touch target, horizontal overflow and fallback font. */
export function findLayoutProblems(page) {
  return page.evaluate(inspectLayout, {
    fakeSelector: FAKE_SELECTOR,
    minTargetSize: MIN_TARGET_SIZE,
  });
}
