import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { readCarModes } from './plugins/car/modes';

const APPLICATION_ID = 'app.yoroz.trabzon';
const BACKGROUND_COLOR = '#14090b';
const BRAND_COLOR = '#8f1d3f';

const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
const carModes = readCarModes();

const config: ExpoConfig = {
  name: 'Yoroz',
  slug: 'yoroz',
  scheme: 'yoroz',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/images/icon.png',
  locales: {
    tr: {
      ios: {
        NSLocationWhenInUseUsageDescription:
          'En yakın nöbetçi eczaneyi bulmak, rota planlamak ve kaza bildirmek için konumunuz kullanılır.',
        NSMotionUsageDescription: 'Yoroz hareket verilerinizi kullanmaz.',
      },
    },
  },
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/icon-foreground.png',
      backgroundColor: BRAND_COLOR,
    },
    // Expo's template declares these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
  },
  extra: { hasGoogleMapsApiKey: Boolean(googleMapsApiKey), carModes },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/icon-foreground.png',
        imageWidth: 220,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
    ['expo-localization', { supportedLocales: ['tr', 'en'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location is used to find the nearest duty pharmacy, plan a route and report an accident.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never requested. The key stays because the library links Core Motion.
        motionUsagePermission: 'Yoroz does not use your motion data.',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: BRAND_COLOR,
        defaultChannel: 'alerts',
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    './plugins/siri-shortcuts',
    ['./plugins/android-shortcuts', { applicationId: APPLICATION_ID }],
    ['./plugins/car', carModes],
  ],
};

export default config;
