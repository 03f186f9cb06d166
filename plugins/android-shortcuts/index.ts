import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

const META_DATA_NAME = 'android.app.shortcuts';

type Activity = AndroidConfig.Manifest.ManifestActivity & {
  'meta-data'?: AndroidConfig.Manifest.ManifestMetaData[];
};

const withAndroidShortcuts: ConfigPlugin<{ applicationId: string }> = (
  config,
  { applicationId },
) => {
  config = withAndroidManifest(config, (mod) => {
    const activity: Activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    activity['meta-data'] = [
      ...(activity['meta-data'] ?? []).filter(({ $ }) => $['android:name'] !== META_DATA_NAME),
      { $: { 'android:name': META_DATA_NAME, 'android:resource': '@xml/shortcuts' } },
    ];
    return mod;
  });
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
        mod.modRequest.projectRoot,
      );
      cpSync(path.join(__dirname, 'res'), resourceDirectory, { recursive: true });

      // Gradle substitutes placeholders only in manifests.
      const shortcutsPath = path.join(resourceDirectory, 'xml/shortcuts.xml');
      const template = readFileSync(shortcutsPath, 'utf8');
      writeFileSync(shortcutsPath, template.replaceAll('${applicationId}', applicationId));
      return mod;
    },
  ]);
};

export default withAndroidShortcuts;
