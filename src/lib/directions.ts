import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { Position } from './geometry';

/** Each platform routes its link to the system maps app, or to the browser when that is absent. */
const APPLE_MAPS_LINK = {
  destinationPrefix: 'https://maps.apple.com/?daddr=',
  originPrefix: '&saddr=',
};
const GOOGLE_MAPS_LINK = {
  destinationPrefix: 'https://www.google.com/maps/dir/?api=1&destination=',
  originPrefix: '&origin=',
};

function encodeLocation(location: Position | string): string {
  return encodeURIComponent(
    typeof location === 'string' ? location : `${location.lat},${location.lng}`,
  );
}

/**
 * Opens directions in the system maps app. `destination` is a position or a postal address. Without
 * `origin`, the maps app starts from the phone's position. Rejects when no app opens the link.
 */
export async function openDirections(
  destination: Position | string,
  origin?: Position,
): Promise<void> {
  const link = Platform.OS === 'ios' ? APPLE_MAPS_LINK : GOOGLE_MAPS_LINK;
  const originParameter = origin ? link.originPrefix + encodeLocation(origin) : '';
  await openURL(link.destinationPrefix + encodeLocation(destination) + originParameter);
}
