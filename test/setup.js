import { TEST_NOW } from './factories';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
require('@shopify/flash-list/jestSetup');

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(TEST_NOW),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
});
