import { onlineManager } from '@tanstack/react-query';
import { getNetworkStateAsync } from 'expo-network';

import { HOUR_MS, SECOND_MS } from '@/lib/time';
import { buildList } from '@test/builders/list';
import { setAppState, setNetworkConnected } from '@test/phone-state';

import { createListQuery } from './list-query';
import { createQueryClient, persistListQueries } from './query-client';

async function createPersistedClient() {
  const queryClient = createQueryClient();
  await persistListQueries(queryClient);
  return queryClient;
}

it('detects on resume a connection that returned without an event', async () => {
  createQueryClient();
  await setAppState('background');
  await setNetworkConnected(false);
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });

  await setAppState('active');

  expect(onlineManager.isOnline()).toBe(true);
});

it('keeps a stored list through a launch that never requests it', async () => {
  const list = buildList([{ id: 'meydan' }]);
  const query = createListQuery(['places'], async () => ({ data: list, response: new Response() }));
  await (await createPersistedClient()).query(query);
  await jest.advanceTimersByTimeAsync(2 * SECOND_MS);

  await createPersistedClient();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect((await createPersistedClient()).getQueryData(query.queryKey)).toEqual(list);
});
