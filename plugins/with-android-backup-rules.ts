import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

// Android backs up only what is included. That leaves out the secure store, whose key never leaves the phone.
const INCLUDES = ['SQLite', 'mmkv', 'photos']
  .map((directory) => `<include domain="file" path="${directory}"/>`)
  .join('');

const RULE_FILES = [
  {
    // Android 11 and earlier.
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: `<full-backup-content>${INCLUDES}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules>
  <cloud-backup>${INCLUDES}</cloud-backup>
  <device-transfer>${INCLUDES}</device-transfer>
</data-extraction-rules>`,
  },
];

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      for (const { name, xml } of RULE_FILES) await writeFile(join(directory, `${name}.xml`), xml);
      return modConfig;
    },
  ]);

/** Replaces expo-secure-store's backup rules, which leave out the database and the photos. */
const withAndroidBackupRules: ConfigPlugin = (config) =>
  withAndroidManifest(withRuleFiles(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const { attribute, name } of RULE_FILES) application.$[attribute] = `@xml/${name}`;
    return modConfig;
  });

export default withAndroidBackupRules;
