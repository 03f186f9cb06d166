import * as Linking from 'expo-linking';
import * as Location from 'expo-location';

import type { Position } from '@/lib/geometry';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';

import type { LocationService } from '../location';

const FIX_TIMEOUT_MS = 15 * SECOND_MS;
const LAST_KNOWN_MAX_AGE_MS = 5 * MINUTE_MS;

function convertLocation({ coords }: Location.LocationObject): Position {
  return { lat: coords.latitude, lng: coords.longitude };
}

function waitForFix(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    // expo-location has no timeout, and can wait indefinitely indoors.
    const timer = setTimeout(
      () => reject(new Error(`No position fix within ${FIX_TIMEOUT_MS} ms`)),
      FIX_TIMEOUT_MS,
    );
    void Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // Home asks for a fix at launch, when Android must not show a dialog.
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

let isDeniedSinceLaunch = false;

export const phoneLocation: LocationService = {
  async getPermission() {
    const { status, granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
    // Android also reports `denied` after an "Only this time" grant has expired.
    return !granted && canAskAgain && !isDeniedSinceLaunch ? 'undetermined' : status;
  },
  async requestPermission() {
    const { status, granted } = await Location.requestForegroundPermissionsAsync();
    isDeniedSinceLaunch = !granted;
    return status;
  },
  async getLastKnownPosition() {
    const location = await Location.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE_MS });
    return location && convertLocation(location);
  },
  async getCurrentPosition(maxErrorM = Infinity) {
    const location = await waitForFix();
    const errorM = location.coords.accuracy ?? 0;
    if (errorM > maxErrorM) throw new Error(`Position error of ${errorM} m exceeds ${maxErrorM} m`);
    return convertLocation(location);
  },
  openSettings: () => void Linking.openSettings(),
};
