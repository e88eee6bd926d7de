import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUDE_ALL = DOMAINS.map((domain) => `<exclude domain="${domain}" path="." />`).join('');
/** expo-sqlite's directory. One include rule excludes everything else, tokens among it. */
const DATABASE_LOCATION = 'domain="file" path="SQLite"';

const RULES_BY_RESOURCE_PATH = {
  // Android 12 and later
  'xml/data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>${EXCLUDE_ALL}</cloud-backup>
  <device-transfer><include ${DATABASE_LOCATION} /></device-transfer>
</data-extraction-rules>`,
  // Android 9 to 11
  'xml-v28/backup_rules.xml': `<full-backup-content>
  <include ${DATABASE_LOCATION} requireFlags="deviceToDeviceTransfer" />
</full-backup-content>`,
  // Earlier versions ignore requireFlags and would upload the database.
  'xml/backup_rules.xml': `<full-backup-content>${EXCLUDE_ALL}</full-backup-content>`,
};

/** Keeps all data out of cloud backup, and includes the database in phone-to-phone transfer. */
const withAndroidBackupRules: ConfigPlugin = (config) => {
  const configWithManifest = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    return mod;
  });

  return withDangerousMod(configWithManifest, [
    'android',
    async (mod) => {
      const resourceDirectory = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res');
      for (const [resourcePath, rules] of Object.entries(RULES_BY_RESOURCE_PATH)) {
        const filePath = path.join(resourceDirectory, resourcePath);
        await mkdir(path.dirname(filePath), { recursive: true });
        await writeFile(filePath, `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`);
      }
      return mod;
    },
  ]);
};

export default withAndroidBackupRules;
