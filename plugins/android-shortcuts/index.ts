import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

const META_DATA_NAME = 'android.app.shortcuts';
const SHORTCUT_ACTIVITY: AndroidConfig.Manifest.ManifestActivity = {
  $: {
    'android:name': 'app.yoroz.shortcuts.ShortcutActivity',
    // Google Assistant starts it.
    'android:exported': 'true',
    'android:excludeFromRecents': 'true',
    'android:taskAffinity': '',
    'android:theme': '@android:style/Theme.NoDisplay',
  },
};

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
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const otherActivities = (application.activity ?? []).filter(
      ({ $ }) => $['android:name'] !== SHORTCUT_ACTIVITY.$['android:name'],
    );
    application.activity = [...otherActivities, SHORTCUT_ACTIVITY];
    return mod;
  });
  return withDangerousMod(config, [
    'android',
    (mod) => {
      const mainDirectory = path.join(mod.modRequest.platformProjectRoot, 'app/src/main');
      for (const name of ['java', 'res'])
        cpSync(path.join(__dirname, name), path.join(mainDirectory, name), { recursive: true });

      // Gradle substitutes placeholders only in manifests.
      const shortcutsPath = path.join(mainDirectory, 'res/xml/shortcuts.xml');
      const template = readFileSync(shortcutsPath, 'utf8');
      writeFileSync(shortcutsPath, template.replaceAll('${applicationId}', applicationId));
      return mod;
    },
  ]);
};

export default withAndroidShortcuts;
