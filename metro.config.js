const { getDefaultConfig } = require('expo/metro-config');

// Every release build loads this file, after Expo has set NODE_ENV and read .env.
if (process.env.NODE_ENV === 'production' && !process.env.EXPO_PUBLIC_API_URL) {
  throw new Error('EXPO_PUBLIC_API_URL must be set to the server address for a production build');
}

module.exports = getDefaultConfig(__dirname);
