import { TEST_NOW } from './factories';
import { failOnConsoleOutput } from './failOnConsoleOutput';
import { setFontScale } from './windowDimensions';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
require('@shopify/flash-list/jestSetup');

failOnConsoleOutput();

beforeEach(() => {
  // React Native's mock reports a font scale of 2.
  setFontScale(1);
  jest.useFakeTimers({
    now: new Date(TEST_NOW),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
});
