import type { QueryClient } from '@tanstack/react-query';

import type { CredentialStore } from '@/services/credential-store';

import { type ApiClient, createApiClient } from './client';
import { createDeviceSession, type DeviceSession } from './device-session';
import { createQueryClient, persistListQueries } from './query-client';

/** The app's connection to the server. It needs no React tree, so the car screen shares it. */
export interface Backend {
  baseUrl: string;
  client: ApiClient;
  device: DeviceSession;
  queryClient: QueryClient;
  /** Resolves when the stored lists are in `queryClient`. It never rejects. */
  cacheRestoration: Promise<void>;
  /** Data fetched before this time was restored from storage. */
  launchedAt: number;
}

export function createBackend(url: string, credentialStore: CredentialStore): Backend {
  const baseUrl = url.trim().replace(/\/+$/, '');
  const client = createApiClient(baseUrl);
  const queryClient = createQueryClient();
  return {
    baseUrl,
    client,
    device: createDeviceSession(client, credentialStore),
    queryClient,
    cacheRestoration: persistListQueries(queryClient),
    launchedAt: Date.now(),
  };
}
