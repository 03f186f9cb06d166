import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runTool } from './run-tool';

const OUTPUT_DIRECTORY = 'build/bundles';
const APP_FONT_NAMES = ['Inter_400Regular', 'Inter_600SemiBold', 'Inter_700Bold', 'Ionicons'];

function readSourcePaths(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  return JSON.parse(readFileSync(path.join(directory, mapName), 'utf8')).sources;
}

describe('production export', () => {
  beforeAll(() => {
    // The Hermes compiler has no Arm Linux build, and the module list does not depend on it.
    runTool('expo', ['export', '--no-bytecode', '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);
  });

  it.each(['ios', 'android'])(
    'bundles the app and nothing from dev/ or test/ for %s',
    (platform) => {
      const sourcePaths = readSourcePaths(platform);

      expect(sourcePaths).toContain('/src/root.tsx');
      expect(
        sourcePaths.filter((sourcePath) =>
          /^\/(dev|test)\/|\.test\.tsx?$|leaflet/.test(sourcePath),
        ),
      ).toEqual([]);
    },
  );

  it.each(['ios', 'android'])('bundles no other font weight or icon set for %s', (platform) => {
    const fontPaths = readSourcePaths(platform).filter((sourcePath) => sourcePath.endsWith('.ttf'));

    expect(fontPaths.map((fontPath) => path.parse(fontPath).name).sort()).toEqual(APP_FONT_NAMES);
  });
});

it('refuses a production build without the server address', () => {
  const exportWithoutUrl = () =>
    runTool('expo', ['export', '--output-dir', OUTPUT_DIRECTORY], {
      env: { EXPO_PUBLIC_API_URL: '', NODE_ENV: undefined },
    });

  expect(exportWithoutUrl).toThrow('EXPO_PUBLIC_API_URL must be set');
});
