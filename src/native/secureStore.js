import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const SERVICE_PREFIX = 'com.dropline.app.';
// Android rejects an empty username.
const USERNAME = 'dropline';

/**
 * Every method rejects while the keychain is locked. On iOS, items can
 * outlive the deletion of the app.
 */
export const secureStore = {
  async get(name) {
    const item = await getGenericPassword({ service: SERVICE_PREFIX + name });
    return item ? item.password : null;
  },

  async set(name, value) {
    const result = await setGenericPassword(USERNAME, value, {
      service: SERVICE_PREFIX + name,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keychain did not store the item "${name}"`);
    }
  },

  async remove(name) {
    await resetGenericPassword({ service: SERVICE_PREFIX + name });
  },
};
