import { prebuildProject } from './prebuild';

let project;

beforeAll(() => {
  project = prebuildProject({ GOOGLE_MAPS_API_KEY: 'maps-key' });
});

afterAll(() => project.remove());

const readInfoPlist = () => project.readFile('ios/Yoroz/Info.plist');
const readManifest = () => project.readFile('android/app/src/main/AndroidManifest.xml');

it('registers the yoroz scheme on both platforms', () => {
  expect(readInfoPlist()).toContain('<string>yoroz</string>');
  expect(readManifest()).toContain('android:scheme="yoroz"');
});

it('passes the Google Maps key to Android', () => {
  expect(readManifest()).toMatch(/com\.google\.android\.geo\.API_KEY" android:value="maps-key"/);
});

it('requests no background location', () => {
  expect(readInfoPlist()).not.toContain('NSLocationAlways');
  expect(readManifest()).not.toContain('ACCESS_BACKGROUND_LOCATION');
});

it('explains the location permission in Turkish', () => {
  expect(project.readFile('ios/Yoroz/Supporting/tr.lproj/InfoPlist.strings')).toContain(
    'nöbetçi eczaneyi',
  );
});

it('gives Android pushes a monochrome icon', () => {
  expect(readManifest()).toMatch(
    /firebase\.messaging\.default_notification_icon" android:resource="@drawable\/notification_icon"/,
  );
});

it.each(['READ_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW', 'WRITE_EXTERNAL_STORAGE'])(
  'removes the unused permission %s',
  (permission) => {
    expect(readManifest()).toMatch(new RegExp(`${permission}"[^>]* tools:node="remove"`));
  },
);
