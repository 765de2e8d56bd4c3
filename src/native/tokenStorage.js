import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const SERVICE = 'com.wattmile.app.token';

export const tokenStorage = {
  async getToken() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    await setGenericPassword('token', token, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async clearToken() {
    await resetGenericPassword({ service: SERVICE });
  },
};
