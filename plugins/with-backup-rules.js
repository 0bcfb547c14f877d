// Includes the database, the settings and the receipt photos in the phone's own backup and transfer.
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

// Android copies only the included paths. That leaves out the secure store's shared preferences,
// which no other phone can decrypt.
const INCLUDE_ELEMENTS = [
  '<include domain="file" path="SQLite"/>',
  '<include domain="file" path="receipts"/>',
  // AsyncStorage, which holds the settings.
  '<include domain="database" path="."/>',
].join('');

const RULE_RESOURCES = [
  // Android 11 and earlier.
  {
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: `<full-backup-content>${INCLUDE_ELEMENTS}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules>
  <cloud-backup>${INCLUDE_ELEMENTS}</cloud-backup>
  <device-transfer>${INCLUDE_ELEMENTS}</device-transfer>
</data-extraction-rules>`,
  },
];

function withRuleResources(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const outputDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(outputDirectory, { recursive: true });
      for (const { name, xml } of RULE_RESOURCES) {
        await writeFile(
          path.join(outputDirectory, `${name}.xml`),
          `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`,
        );
      }
      return modConfig;
    },
  ]);
}

function withRuleAttributes(config) {
  return withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$;
    attributes['android:allowBackup'] = 'true';
    for (const { attribute, name } of RULE_RESOURCES) attributes[attribute] = `@xml/${name}`;
    return modConfig;
  });
}

/** iOS backs up the documents directory by itself, but AsyncStorage opts out by default. */
function withSettingsInIosBackup(config) {
  return withInfoPlist(config, (modConfig) => {
    modConfig.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return modConfig;
  });
}

module.exports = function withBackupRules(config) {
  return withPlugins(config, [withRuleResources, withRuleAttributes, withSettingsInIosBackup]);
};
