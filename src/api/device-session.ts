import { Platform } from 'react-native';

import type { CredentialStore } from '@/services/credential-store';

import { type ApiClient, type ApiResult, unwrapResult } from './client';

type AuthorizedRequest<T> = (headers: { Authorization: string }) => Promise<ApiResult<T>>;

/** The device's record on the server. It is created by the first write, never by a read. */
export interface DeviceSession {
  /** Sends `request` with the device's token. On 401 it registers again and retries once. */
  sendRequest: <T>(request: AuthorizedRequest<T>) => Promise<T>;
  /** `listener` runs after each registration, when the server holds no settings for the device. */
  subscribeToRegistration: (listener: () => void) => () => void;
  deleteDevice: () => Promise<void>;
}

function buildHeaders(token: string) {
  return { Authorization: `Bearer ${token}` };
}

export function createDeviceSession(
  client: ApiClient,
  credentials: CredentialStore,
): DeviceSession {
  const listeners = new Set<() => void>();
  let pendingToken: Promise<string> | undefined;

  async function loadOrRegisterToken(rejectedToken?: string): Promise<string> {
    const storedToken = await credentials.getToken();
    if (storedToken && storedToken !== rejectedToken) return storedToken;

    const platform = Platform.OS === 'ios' ? 'ios' : 'android';
    const { token } = unwrapResult(await client.POST('/devices', { body: { platform } }));
    await credentials.setToken(token);
    listeners.forEach((listener) => listener());
    return token;
  }

  /** Concurrent callers share one registration. */
  function getToken(rejectedToken?: string): Promise<string> {
    pendingToken ??= loadOrRegisterToken(rejectedToken).finally(() => {
      pendingToken = undefined;
    });
    return pendingToken;
  }

  return {
    async sendRequest(request) {
      const token = await getToken();
      const result = await request(buildHeaders(token));
      if (result.response.status !== 401) return unwrapResult(result);
      return unwrapResult(await request(buildHeaders(await getToken(token))));
    },
    subscribeToRegistration(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async deleteDevice() {
      const token = await credentials.getToken();
      if (!token) return;
      const result = await client.DELETE('/devices/me', { headers: buildHeaders(token) });
      // 401 means that the server has already deleted the record.
      if (result.response.status !== 401) unwrapResult(result);
      await credentials.deleteToken();
    },
  };
}
