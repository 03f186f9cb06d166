import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

const config: ExpoConfig = {
  name: 'Yoroz',
  slug: 'yoroz',
  scheme: 'yoroz',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  // Expo Go has its own Google Maps key.
  extra: { hasGoogleMapsApiKey: true },
};

export default config;
