import { Dimensions } from 'react-native';

// react-native-web sets this attribute on each outermost Text and TextInput.
const TEXT_SELECTOR = '[dir="auto"]';

/** The scaling props never reach the DOM, so they are read from React's fiber. */
function getTextProps(element) {
  const fiberKey = Object.keys(element).find(key =>
    key.startsWith('__reactFiber'),
  );
  let fiber = element[fiberKey];
  while (fiber && !/^Text(Input)?$/.test(fiber.type?.displayName)) {
    fiber = fiber.return;
  }
  return fiber?.memoizedProps ?? {};
}

function scaleTextElements(fontScale) {
  for (const element of document.querySelectorAll(TEXT_SELECTOR)) {
    const { allowFontScaling = true, maxFontSizeMultiplier } =
      getTextProps(element);
    element.style.zoom = allowFontScaling
      ? Math.min(fontScale, maxFontSizeMultiplier || fontScale)
      : 1;
  }
}

/** Applies the `fontScale` control, which react-native-web fixes at 1. */
export function simulateFontScale(controls) {
  const getFontScale = () => controls.getState().fontScale;

  function updateDimensions() {
    Dimensions.get('window').fontScale = getFontScale();
  }
  updateDimensions();
  Dimensions.addEventListener('change', updateDimensions);

  controls.subscribeToControl('fontScale', fontScale => {
    window.visualViewport.dispatchEvent(new Event('resize'));
    scaleTextElements(fontScale);
  });
  new MutationObserver(() => {
    if (getFontScale() !== 1) {
      scaleTextElements(getFontScale());
    }
  }).observe(document.body, { childList: true, subtree: true });
}
