const { readCarModes } = require('./plugins/car/modes');

// Gradle and CocoaPods run autolinking without the Expo CLI, which would have read .env.
require('dotenv').config({ path: `${module.path}/.env`, quiet: true });

const disabledPlatforms = Object.fromEntries(
  Object.entries(readCarModes())
    .filter(([, mode]) => mode === 'off')
    .map(([platform]) => [platform, null]),
);

module.exports = {
  dependencies: {
    '@iternio/react-native-auto-play': { platforms: disabledPlatforms },
    // Only the car library uses Nitro.
    'react-native-nitro-modules': { platforms: disabledPlatforms },
  },
};
