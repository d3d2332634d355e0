import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

// Android backs up only what is included. That leaves out the secure store, whose key never leaves the phone.
const formatIncludes = (directories: string[]) =>
  directories.map((directory) => `<include domain="file" path="${directory}"/>`).join('');

// Android skips an app's whole cloud backup above 25 MB, so photos would cost the database its backup.
const CLOUD_INCLUDES = formatIncludes(['SQLite', 'mmkv']);
const TRANSFER_INCLUDES = CLOUD_INCLUDES + formatIncludes(['photos']);

const RULE_FILES = [
  {
    // Android 11 and earlier.
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: `<full-backup-content>${CLOUD_INCLUDES}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules>
  <cloud-backup>${CLOUD_INCLUDES}</cloud-backup>
  <device-transfer>${TRANSFER_INCLUDES}</device-transfer>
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
