import * as Keychain from 'react-native-keychain';
import { secureStore } from './secureStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const LOCKED_ERROR = new Error('E_AUTH_INTERACTION_NOT_ALLOWED');

beforeEach(() => {
  jest.resetAllMocks();
  Keychain.getGenericPassword.mockResolvedValue(false);
  Keychain.setGenericPassword.mockResolvedValue({ storage: 'keychain' });
});

test('reads the password of the service for a name', async () => {
  Keychain.getGenericPassword.mockImplementation(async ({ service }) => ({
    password: `secret of ${service}`,
  }));

  expect(await secureStore.get('tokens')).toBe(
    'secret of com.dropline.app.tokens',
  );
});

test('returns null for a missing item', async () => {
  expect(await secureStore.get('tokens')).toBeNull();
});

test('rejects a read while the keychain is locked', async () => {
  Keychain.getGenericPassword.mockRejectedValue(LOCKED_ERROR);

  await expect(secureStore.get('tokens')).rejects.toBe(LOCKED_ERROR);
});

test('stores an item for this device only', async () => {
  await secureStore.set('tokens', 'secret');

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith(
    'dropline',
    'secret',
    {
      service: 'com.dropline.app.tokens',
      accessible: 'this-device-only',
    },
  );
});

test('rejects when the keychain does not store the item', async () => {
  Keychain.setGenericPassword.mockResolvedValue(false);

  await expect(secureStore.set('tokens', 'secret')).rejects.toThrow(
    'did not store the item "tokens"',
  );
});

test('removes an item', async () => {
  await secureStore.remove('tokens');

  expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({
    service: 'com.dropline.app.tokens',
  });
});
