import { openURL } from 'expo-linking';

import type { LocationService } from '@/services/location';

import { standInUrl } from '../addresses';
import type { LocationState } from '../stand-in/location';

async function fetchState(path: string, method: string): Promise<LocationState> {
  const response = await fetch(`${standInUrl}/controls/location${path}`, { method });
  return (await response.json()) as LocationState;
}

/** Reports the permission and position that are set on the stand-in's control page. */
export const standInLocation: LocationService = {
  getPermission: async () => (await fetchState('', 'GET')).permission,
  requestPermission: async () => (await fetchState('/prompt', 'POST')).permission,
  getLastKnownPosition: async () => (await fetchState('', 'GET')).position,
  async getCurrentPosition() {
    const { position } = await fetchState('', 'GET');
    if (!position) throw new Error('The stand-in position is null');
    return position;
  },
  openSettings: () => void openURL(standInUrl),
};
