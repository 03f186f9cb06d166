const { getDefaultConfig } = require('expo/metro-config');

// Every release build loads this file, after Expo has set NODE_ENV and read .env.
if (process.env.NODE_ENV === 'production' && !process.env.EXPO_PUBLIC_API_URL) {
  throw new Error('EXPO_PUBLIC_API_URL must be set to the server address for a production build');
}

// Android uses JavaScript tabs, so it does not need the 1 MB icon font of expo-router's native tabs.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = 'true';

module.exports = getDefaultConfig(__dirname);
