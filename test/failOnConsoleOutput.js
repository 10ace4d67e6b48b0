import { format } from 'node:util';

// @react-navigation/stack 7 reads InteractionManager, which React Native has
// deprecated. This is the only output that does not fail a test.
const LIBRARY_WARNING_PATTERN = /^InteractionManager has been deprecated/;

/**
 * Fails each test that calls `console.error` or `console.warn`. A test that
 * expects such a call replaces the method with `jest.spyOn`.
 */
export function failOnConsoleOutput() {
  const errors = [];

  // Throwing here would let React or the app catch the error.
  function recordCall(...args) {
    const message = format(...args);
    if (!LIBRARY_WARNING_PATTERN.test(message)) {
      errors.push(new Error(`Unexpected console output: ${message}`));
    }
  }

  function throwFirstError() {
    const [firstError] = errors.splice(0);
    if (firstError) {
      throw firstError;
    }
  }

  console.error = recordCall;
  console.warn = recordCall;
  afterEach(throwFirstError);
  afterAll(throwFirstError);
}
