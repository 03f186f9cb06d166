import { prebuildProject } from './prebuild';
import { runTool } from './run-tool';

const CAR_LIBRARY = '@iternio/react-native-auto-play';
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const XCODE_PROJECT_PATH = 'ios/Yoroz.xcodeproj/project.pbxproj';

let project;

function prebuildBeforeAll(mode) {
  beforeAll(() => {
    project = prebuildProject({ ANDROID_AUTO_MODE: mode, CARPLAY_MODE: mode });
  });
  afterAll(() => project.remove());
}

function readCarPlayEntitlements() {
  return (
    project
      .readFile('ios/Yoroz/Yoroz.entitlements')
      .match(/com\.apple\.developer\.carplay[\w-]+/g) ?? []
  );
}

function readSceneDelegates() {
  const pattern = /UISceneDelegateClassName<\/key>\s*<string>(\w+)/g;
  return [...project.readFile('ios/Yoroz/Info.plist').matchAll(pattern)]
    .map((match) => match[1])
    .sort();
}

describe.each([
  { mode: 'map', category: 'navigation', entitlement: 'com.apple.developer.carplay-maps' },
  { mode: 'templates', category: 'poi', entitlement: 'com.apple.developer.carplay-driving-task' },
])('$mode mode', ({ mode, category, entitlement }) => {
  prebuildBeforeAll(mode);

  it(`requests only the ${entitlement} entitlement`, () => {
    expect(readCarPlayEntitlements()).toEqual([entitlement]);
  });

  it('declares a car scene and a phone scene', () => {
    expect(readSceneDelegates()).toEqual(['HeadUnitSceneDelegate', 'PhoneSceneDelegate']);
  });

  it('compiles the phone scene and the root view factory in the app target', () => {
    expect(project.readFile(XCODE_PROJECT_PATH)).toContain('CarPlaySupport.swift in Sources');
  });

  it('starts React Native without waiting for a phone scene', () => {
    expect(project.readFile('ios/Yoroz/AppDelegate.swift')).toContain('factory.startReactNative(');
  });

  it('uses the delegate that keeps the splash screen off the car', () => {
    expect(project.readFile('ios/Yoroz/AppDelegate.swift')).toContain(
      'CarPlayReactNativeDelegate()',
    );
  });

  it(`declares the ${category} category`, () => {
    const lines = project.readFile('android/gradle.properties').split('\n');

    expect(lines).toContain(`ReactNativeAutoPlay_androidAutoAppCategory=${category}`);
    expect(lines).toContain(`androidAutoAppCategory=${category}`);
  });

  it('keeps the library in a minified build', () => {
    expect(project.readFile('android/app/proguard-rules.pro')).toContain(
      '-keep class com.margelo.nitro.swe.iternio.reactnativeautoplay.**',
    );
  });

  it.each(['RECORD_AUDIO', 'CAR_FUEL', 'CAR_MILEAGE', 'CAR_SPEED'])('blocks %s', (permission) => {
    expect(project.readFile(MANIFEST_PATH)).toContain(`${permission}" tools:node="remove"`);
  });

  it('bundles the icon font on both platforms', () => {
    expect(project.readFile(XCODE_PROJECT_PATH)).toContain('Ionicons.ttf in Resources');
    expect(project.readFile('android/app/src/main/res/font/ionicons.ttf')).not.toBe('');
  });
});

describe('off mode', () => {
  prebuildBeforeAll('off');

  it('requests no CarPlay entitlement', () => {
    expect(readCarPlayEntitlements()).toEqual([]);
  });

  it("declares only Expo's phone scene", () => {
    expect(readSceneDelegates()).toEqual(['EXExpoAppSceneDelegate']);
  });

  it('declares no Android Auto category', () => {
    expect(project.readFile('android/gradle.properties')).not.toContain('androidAutoAppCategory');
  });
});

it.each([
  { platform: 'android', env: {}, isLinked: true },
  { platform: 'android', env: { ANDROID_AUTO_MODE: 'templates' }, isLinked: true },
  { platform: 'android', env: { ANDROID_AUTO_MODE: 'off' }, isLinked: false },
  { platform: 'ios', env: {}, isLinked: false },
  { platform: 'ios', env: { CARPLAY_MODE: 'map' }, isLinked: true },
])('autolinks the library on $platform with $env: $isLinked', ({ platform, env, isLinked }) => {
  const output = runTool(
    'expo-modules-autolinking',
    ['react-native-config', '--json', '--platform', platform],
    {
      // An empty value selects the default, and hides a value in the developer's .env.
      env: { ANDROID_AUTO_MODE: '', CARPLAY_MODE: '', ...env },
    },
  );

  expect(CAR_LIBRARY in JSON.parse(output).dependencies).toBe(isLinked);
});

it('passes the modes to the app', () => {
  const output = runTool('expo', ['config', '--json'], {
    env: { ANDROID_AUTO_MODE: 'off', CARPLAY_MODE: 'templates' },
  });

  expect(JSON.parse(output).extra.carModes).toEqual({ android: 'off', ios: 'templates' });
});

it.each(['ANDROID_AUTO_MODE', 'CARPLAY_MODE'])('rejects an invalid %s', (variableName) => {
  const readConfig = () => runTool('expo', ['config'], { env: { [variableName]: 'maps' } });

  expect(readConfig).toThrow(`${variableName} must be one of map, templates, off, got "maps"`);
});
