import {getGenericPassword, resetGenericPassword, setGenericPassword} from 'react-native-keychain';
import {tokenStorage, unrevokedTokenStorage} from './tokenStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const sharedItem = {service: 'app.pitchkey.session', accessGroup: 'group.app.pitchkey'};

test('the token is stored on this device only, in the group that the keyboard reads', async () => {
  await tokenStorage.setToken('token');

  expect(setGenericPassword).toHaveBeenCalledWith(
    'session',
    'token',
    expect.objectContaining({
      ...sharedItem,
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    }),
  );
});

test('the token is read from the shared item', async () => {
  getGenericPassword.mockResolvedValueOnce({password: 'token'});

  expect(await tokenStorage.getToken()).toBe('token');
  expect(getGenericPassword).toHaveBeenCalledWith(sharedItem);
});

test('a missing item reads as null', async () => {
  getGenericPassword.mockResolvedValueOnce(false);

  expect(await tokenStorage.getToken()).toBeNull();
});

test('removing the token deletes the shared item', async () => {
  await tokenStorage.removeToken();

  expect(resetGenericPassword).toHaveBeenCalledWith(sharedItem);
});

test("an unrevoked token is stored outside the keyboard's item", async () => {
  await unrevokedTokenStorage.setToken('token');

  expect(setGenericPassword.mock.lastCall[2].service).toBe('app.pitchkey.unrevoked');
});
