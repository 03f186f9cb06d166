import { prebuildProject } from './prebuild';

const APP_LINKS = [
  'yoroz://voice/traffic',
  'yoroz://voice/route',
  'yoroz://cameras',
  'yoroz://planner',
];

let project;

beforeAll(() => {
  project = prebuildProject();
});

afterAll(() => project.remove());

function findMatches(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

describe('Siri', () => {
  const readSwiftSource = () => project.readFile('ios/Yoroz/VoiceShortcuts.swift');
  const readXcodeProject = () => project.readFile('ios/Yoroz.xcodeproj/project.pbxproj');

  function readStrings(language, fileName) {
    const text = project.readFile(`ios/Yoroz/Supporting/${language}.lproj/${fileName}`);
    return new Map(
      [...text.matchAll(/^"(.+)" = "(.+)";$/gm)].map(([, key, value]) => [key, value]),
    );
  }

  it('compiles the intents in the app target', () => {
    expect(readXcodeProject()).toContain('VoiceShortcuts.swift in Sources');
  });

  it('has an intent for each app link', () => {
    expect(findMatches(readSwiftSource(), /openAppLink\("(.+?)"/g)).toEqual(APP_LINKS);
  });

  it.each([
    ['tr', ['Yoroz trafik nasıl', 'Yoroz yol süresi', 'Yoroz kameraları aç', 'Yoroz rota planla']],
    [
      'en',
      [
        'Yoroz traffic status',
        'Yoroz route time',
        'Open cameras in Yoroz',
        'Open route planner in Yoroz',
      ],
    ],
  ])('translates every phrase into %s', (language, expectedPhrases) => {
    const translations = readStrings(language, 'AppShortcuts.strings');

    const phrases = findMatches(readSwiftSource(), /phrases: \["(.+)"\]/g)
      .map((phrase) =>
        translations.get(phrase.replace('\\(.applicationName)', '${applicationName}')),
      )
      .map((phrase) => phrase.replace('${applicationName}', 'Yoroz'));

    expect(phrases).toEqual(expectedPhrases);
  });

  it.each(['tr', 'en'])('translates every title and question into %s', (language) => {
    const keys = findMatches(
      readSwiftSource(),
      /(?:Resource = |[tT]itle: |IntentDialog\()"(.+?)"/g,
    );

    expect(new Set(readStrings(language, 'Localizable.strings').keys())).toEqual(new Set(keys));
  });

  it.each(['tr', 'en'])('links the %s phrases as a localisation', (language) => {
    expect(readXcodeProject()).toContain(
      `name = ${language}; path = "Yoroz/Supporting/${language}.lproj/AppShortcuts.strings"`,
    );
  });
});

describe('Android', () => {
  const readResource = (name) => project.readFile(`android/app/src/main/res/${name}.xml`);
  const readShortcuts = () => readResource('xml/shortcuts');

  it('refers to the shortcuts from the launcher activity', () => {
    expect(project.readFile('android/app/src/main/AndroidManifest.xml')).toMatch(
      /"\.MainActivity".*"android\.app\.shortcuts" android:resource="@xml\/shortcuts".*<\/activity>/s,
    );
  });

  it('has a shortcut for each app link', () => {
    expect(findMatches(readShortcuts(), /android:data="(.+?)"/g)).toEqual(APP_LINKS);
  });

  it('targets the shortcut activity', () => {
    const targetClasses = findMatches(readShortcuts(), /android:targetClass="(.+?)"/g);

    expect(new Set(targetClasses)).toEqual(new Set(['app.yoroz.shortcuts.ShortcutActivity']));
  });

  it('gives the shortcut activity its own task', () => {
    expect(project.readFile('android/app/src/main/AndroidManifest.xml')).toMatch(
      /"app\.yoroz\.shortcuts\.ShortcutActivity"[^>]* android:taskAffinity=""/,
    );
  });

  it('compiles the shortcut activity in the app module', () => {
    expect(
      project.readFile('android/app/src/main/java/app/yoroz/shortcuts/ShortcutActivity.kt'),
    ).toContain('class ShortcutActivity');
  });

  it('binds every shortcut to OPEN_APP_FEATURE', () => {
    const capabilities = findMatches(readShortcuts(), /<capability-binding android:key="(.+?)"/g);

    expect(capabilities).toEqual(APP_LINKS.map(() => 'actions.intent.OPEN_APP_FEATURE'));
  });

  it('defines the spoken names of every shortcut', () => {
    expect(findMatches(readResource('values/shortcuts'), /<string-array name="(\w+)"/g)).toEqual(
      findMatches(readShortcuts(), /@array\/(\w+)/g),
    );
  });

  it.each(['values', 'values-b+tr'])('defines every label in %s', (directory) => {
    expect(findMatches(readResource(`${directory}/shortcuts`), /<string name="(\w+)"/g)).toEqual(
      findMatches(readShortcuts(), /@string\/(\w+)/g),
    );
  });

  it('has an icon for every shortcut', () => {
    const icons = findMatches(readShortcuts(), /@(drawable\/\w+)/g).map(readResource);

    expect(icons).toEqual(APP_LINKS.map(() => expect.stringContaining('<vector')));
  });
});
