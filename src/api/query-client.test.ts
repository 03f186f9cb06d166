import { onlineManager } from '@tanstack/react-query';
import { getNetworkStateAsync } from 'expo-network';

import { setAppState, setNetworkConnected } from '@test/phone-state';

import { createQueryClient } from './query-client';

it('detects on resume a connection that returned without an event', async () => {
  createQueryClient();
  await setAppState('background');
  await setNetworkConnected(false);
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });

  await setAppState('active');

  expect(onlineManager.isOnline()).toBe(true);
});
