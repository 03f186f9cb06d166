import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import * as v from 'valibot';

import { isListQuery } from './list-query';

export const QUERY_CACHE_KEY = 'yoroz.query-cache';

const listSchema = v.object({ items: v.array(v.object({})), updatedAt: v.nullable(v.string()) });

function subscribeToNetworkState(setOnline: (isOnline: boolean) => void): () => void {
  const applyState = (state: NetworkState) => setOnline(state.isConnected !== false);
  const readState = () => void getNetworkStateAsync().then(applyState, () => setOnline(true));
  readState();
  const subscriptions = [
    addNetworkStateListener(applyState),
    // Android reports a background app's blocked network as offline, and not its unblocking.
    AppState.addEventListener('change', (state) => {
      if (state === 'active') readState();
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function createQueryClient(): QueryClient {
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
  onlineManager.setEventListener(subscribeToNetworkState);
  // The phone's offline flag can be wrong, so a request is always attempted.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

function parseStoredCache(text: string): PersistedClient {
  const cache = JSON.parse(text) as PersistedClient;
  const queries = cache.clientState.queries.filter((query) => v.is(listSchema, query.state.data));
  return { ...cache, clientState: { queries, mutations: [] } };
}

/** Restores the stored lists, then stores every change to one. */
export async function persistListQueries(queryClient: QueryClient): Promise<void> {
  const options = {
    queryClient,
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: QUERY_CACHE_KEY,
      deserialize: parseStoredCache,
    }),
    // Another release's responses can lack fields that this one reads.
    buster: Constants.expoConfig?.version,
  };
  // The library deletes an unreadable cache before it rejects.
  await persistQueryClientRestore({
    ...options,
    maxAge: Infinity,
    // By default a restored list that nothing requests is deleted after 5 minutes.
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  }).catch(() => undefined);
  persistQueryClientSubscribe({
    ...options,
    // The default would drop a list as soon as one refresh of it fails.
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => isListQuery(query) && query.state.data !== undefined,
    },
  });
}
