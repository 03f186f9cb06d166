import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  IOSConfig,
  withAppDelegate,
  withEntitlementsPlist,
  withGradleProperties,
  withInfoPlist,
  withPlugins,
} from 'expo/config-plugins';
import { withBuildProperties } from 'expo-build-properties';

import type { CarMode } from './modes';

/** The library draws template icons from a font in the native bundle. */
const ICON_FONT_PATH =
  '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';

const ANDROID_CATEGORIES = { map: 'navigation', templates: 'poi' };
/** The library's gradle.properties also defines the first key; the second takes precedence. */
const ANDROID_CATEGORY_KEYS = [
  'ReactNativeAutoPlay_androidAutoAppCategory',
  'androidAutoAppCategory',
];
const PROGUARD_RULE = '-keep class com.margelo.nitro.swe.iternio.reactnativeautoplay.** { *; }';
/** The library declares these for its voice input and telemetry. */
const UNUSED_PERMISSIONS = [
  'android.permission.RECORD_AUDIO',
  'com.google.android.gms.permission.CAR_FUEL',
  'com.google.android.gms.permission.CAR_MILEAGE',
  'com.google.android.gms.permission.CAR_SPEED',
];

const CARPLAY_ENTITLEMENTS = {
  map: 'com.apple.developer.carplay-maps',
  templates: 'com.apple.developer.carplay-driving-task',
};
const SWIFT_FILE_NAME = 'CarPlaySupport.swift';
const DEFAULT_DELEGATE_STATEMENT = 'let delegate = ReactNativeDelegate()';
const CARPLAY_DELEGATE_STATEMENT = 'let delegate = CarPlayReactNativeDelegate()';
const SCENE_MANIFEST = {
  UIApplicationSupportsMultipleScenes: true,
  UISceneConfigurations: {
    UIWindowSceneSessionRoleApplication: [
      {
        UISceneClassName: 'UIWindowScene',
        UISceneConfigurationName: 'Phone',
        UISceneDelegateClassName: 'PhoneSceneDelegate',
      },
    ],
    CPTemplateApplicationSceneSessionRoleApplication: [
      {
        UISceneClassName: 'CPTemplateApplicationScene',
        UISceneConfigurationName: 'CarPlayHeadUnit',
        UISceneDelegateClassName: 'HeadUnitSceneDelegate',
      },
    ],
  },
};

const withAndroidAuto: ConfigPlugin<CarMode> = (config, mode) => {
  if (mode === 'off') return config;

  config = withGradleProperties(config, (mod) => {
    for (const key of ANDROID_CATEGORY_KEYS) {
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(
        mod.modResults,
        key,
        ANDROID_CATEGORIES[mode],
      );
    }
    return mod;
  });
  config = withBuildProperties(config, { android: { extraProguardRules: PROGUARD_RULE } });
  return AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED_PERMISSIONS);
};

const withCarPlay: ConfigPlugin<CarMode> = (config, mode) => {
  // The iOS 27 SDK requires the scene life cycle, with or without CarPlay.
  if (mode === 'off') return withBuildProperties(config, { ios: { enableSceneSupport: true } });

  config = withEntitlementsPlist(config, (mod) => {
    mod.modResults[CARPLAY_ENTITLEMENTS[mode]] = true;
    return mod;
  });
  config = withInfoPlist(config, (mod) => {
    mod.modResults.UIApplicationSceneManifest = SCENE_MANIFEST;
    return mod;
  });
  config = withAppDelegate(config, (mod) => {
    const contents = mod.modResults.contents.replace(
      DEFAULT_DELEGATE_STATEMENT,
      CARPLAY_DELEGATE_STATEMENT,
    );
    if (!contents.includes(CARPLAY_DELEGATE_STATEMENT)) {
      throw new Error(`${mod.modResults.path} must contain "${DEFAULT_DELEGATE_STATEMENT}"`);
    }
    mod.modResults.contents = contents;
    return mod;
  });
  return IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: SWIFT_FILE_NAME,
    contents: readFileSync(path.join(__dirname, SWIFT_FILE_NAME), 'utf8'),
    overwrite: true,
  });
};

const withCarScreen: ConfigPlugin<Record<'android' | 'ios', CarMode>> = (config, modes) => {
  const androidFont = {
    fontFamily: 'Ionicons',
    fontDefinitions: [{ path: ICON_FONT_PATH, weight: 400 }],
  };
  return withPlugins(config, [
    [withAndroidAuto, modes.android],
    [withCarPlay, modes.ios],
    [
      'expo-font',
      {
        android: { fonts: modes.android === 'off' ? [] : [androidFont] },
        ios: { fonts: modes.ios === 'off' ? [] : [ICON_FONT_PATH] },
      },
    ],
  ]);
};

export default withCarScreen;
