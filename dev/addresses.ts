import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { DEV_PORTS } from './ports';

declare global {
  /** Set by the end-to-end tests, whose servers listen on temporary ports. */
  var YOROZ_ADDRESSES: { serverUrl: string; standInUrl: string } | undefined;
}

// A phone reaches both servers on the machine from which it loaded the bundle.
const host = Platform.OS === 'web' ? '127.0.0.1' : Constants.expoConfig?.hostUri?.split(':')[0];

export const { serverUrl, standInUrl } = globalThis.YOROZ_ADDRESSES ?? {
  serverUrl: `http://${host}:${DEV_PORTS.server}`,
  standInUrl: `http://${host}:${DEV_PORTS.standIn}`,
};
