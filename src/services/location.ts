import type { Position } from '@/lib/geometry';

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface LocationService {
  getPermission: () => Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission: () => Promise<PermissionStatus>;
  /** A recent position that the system already has. It resolves at once. */
  getLastKnownPosition: () => Promise<Position | null>;
  /** Rejects when location is switched off or no fix within `maxErrorM` arrives in time. */
  getCurrentPosition: (maxErrorM?: number) => Promise<Position>;
  openSettings: () => void;
}
