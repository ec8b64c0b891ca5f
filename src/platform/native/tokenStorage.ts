import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
  type BaseOptions,
} from 'react-native-keychain';
import type {TokenStorage} from '../Platform';

function createTokenStorage(keychainOptions: BaseOptions): TokenStorage {
  return {
    async getToken() {
      const credentials = await getGenericPassword(keychainOptions);
      return credentials ? credentials.password : null;
    },
    async setToken(token) {
      await setGenericPassword('session', token, {
        ...keychainOptions,
        // Background work reads the token while the phone is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },
    async removeToken() {
      await resetGenericPassword(keychainOptions);
    },
  };
}

// The iOS keyboard reads the token through the App Group, which is also a keychain access group.
// Android ignores `accessGroup`.
const sharedItem = {service: 'app.pitchkey.session', accessGroup: 'group.app.pitchkey'};

export const tokenStorage = createTokenStorage(sharedItem);
export const unrevokedTokenStorage = createTokenStorage({service: 'app.pitchkey.unrevoked'});
