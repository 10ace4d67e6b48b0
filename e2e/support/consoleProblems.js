// Messages that Chromium or a library's web build prints, whatever the app does.
const THIRD_PARTY_PATTERNS = [
  /^Failed to load resource/,
  /^props\.pointerEvents is deprecated/,
  /^"shadow\*" style props are deprecated/,
  /^Animated: `useNativeDriver` is not supported/,
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

/** Appends the page's uncaught errors, console errors and warnings to `problems`. */
export function collectConsoleProblems(page, problems) {
  page.on('pageerror', error => problems.push(error.stack));
  page.on('console', message => {
    const text = message.text();
    if (
      ['error', 'warning'].includes(message.type()) &&
      !THIRD_PARTY_PATTERNS.some(pattern => pattern.test(text))
    ) {
      problems.push(text);
    }
  });
}
