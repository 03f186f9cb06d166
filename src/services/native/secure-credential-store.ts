import * as SecureStore from 'expo-secure-store';

import type { CredentialStore } from '../credential-store';

const TOKEN_KEY = 'yoroz.device-token';

// The car screen sends reports while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureCredentialStore: CredentialStore = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, options),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, options),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, options),
};
