import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openURL } from 'expo-linking';

import type { PermissionStatus } from '@/services/location';
import type { PushService, ReceivedPush } from '@/services/push';

import { standInUrl } from '../addresses';
import type { PushControls, RecordedPush } from '../stand-in/push-gateway';

const TOKEN_KEY = 'yoroz.dev.push-token';

const receiveHandlers = new Set<(push: ReceivedPush) => void>();

async function fetchPermission(path: string, method: string): Promise<PermissionStatus> {
  const response = await fetch(`${standInUrl}/controls/push${path}`, { method });
  return ((await response.json()) as PushControls).permission;
}

async function loadOrCreateToken(): Promise<string> {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `stand-in-${randomUUID()}`;
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
}

/** The pushes that the stand-in gateway has recorded for `token` since the previous call. */
export async function fetchUndeliveredPushes(token: string): Promise<RecordedPush[]> {
  const url = `${standInUrl}/controls/pushes/${encodeURIComponent(token)}/deliveries`;
  const response = await fetch(url, { method: 'POST' });
  return (await response.json()) as RecordedPush[];
}

export function emitPushTap(push: ReceivedPush): void {
  receiveHandlers.forEach((handler) => handler(push));
}

/** Reports the permission that is set on the stand-in's control page. */
export const standInPush: PushService = {
  getPermission: () => fetchPermission('', 'GET'),
  register: async () =>
    (await fetchPermission('/prompt', 'POST')) === 'granted' ? loadOrCreateToken() : null,
  onReceive(handler) {
    receiveHandlers.add(handler);
    return () => receiveHandlers.delete(handler);
  },
  onTokenChange: () => () => undefined,
  openSettings: () => void openURL(standInUrl),
};
