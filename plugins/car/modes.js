// @ts-check
// CommonJS, because autolinking loads this file through react-native.config.js without a compiler.

const CAR_MODES = /** @type {const} */ (['map', 'templates', 'off']);

/** @typedef {(typeof CAR_MODES)[number]} CarMode */

/**
 * @param {string} variableName
 * @param {string | undefined} value
 * @param {CarMode} defaultMode
 * @returns {CarMode}
 */
function readCarMode(variableName, value, defaultMode) {
  if (!value) return defaultMode;
  const mode = CAR_MODES.find((candidate) => candidate === value);
  if (mode) return mode;
  throw new Error(`${variableName} must be one of ${CAR_MODES.join(', ')}, got "${value}"`);
}

function readCarModes() {
  return {
    android: readCarMode('ANDROID_AUTO_MODE', process.env.ANDROID_AUTO_MODE, 'map'),
    // A build with a CarPlay entitlement cannot be signed until Apple has granted it.
    ios: readCarMode('CARPLAY_MODE', process.env.CARPLAY_MODE, 'off'),
  };
}

module.exports = { readCarModes };
