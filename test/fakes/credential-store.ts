import AsyncStorage from '@react-native-async-storage/async-storage';

import type { CredentialStore } from '@/services/credential-store';

const TOKEN_KEY = 'yoroz.dev.device-token';

export const storageCredentialStore: CredentialStore = {
  getToken: () => AsyncStorage.getItem(TOKEN_KEY),
  setToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
};
