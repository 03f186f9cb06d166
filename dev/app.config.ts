import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';
import { readCarModes } from '../plugins/car/modes';

const config: ExpoConfig = {
  name: 'Yoroz',
  slug: 'yoroz',
  scheme: 'yoroz',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  extra: {
    // Expo Go has its own Google Maps key.
    hasGoogleMapsApiKey: true,
    carModes: readCarModes(),
  },
};

export default config;
