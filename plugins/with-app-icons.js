// Adds the alternate icons that modules/app-icon switches between.
const { cpSync, mkdirSync, readdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  withXcodeProject,
} = require('expo/config-plugins');

const LAUNCHER_CATEGORY = 'android.intent.category.LAUNCHER';

/** The alternate icons are the directories beside the one that holds the config's `icon`. */
function listAlternateIcons({ icon, modRequest }) {
  const defaultDirectory = path.dirname(path.resolve(modRequest.projectRoot, icon));
  const iconsDirectory = path.dirname(defaultDirectory);
  return readdirSync(iconsDirectory, { withFileTypes: true })
    .filter((entry) => entry.isDirectory() && entry.name !== path.basename(defaultDirectory))
    .map((entry) => ({ id: entry.name, directory: path.join(iconsDirectory, entry.name) }));
}

function withIosIconSets(config) {
  return withDangerousMod(config, [
    'ios',
    (modConfig) => {
      const { platformProjectRoot, projectName } = modConfig.modRequest;
      const contents = {
        images: [{ filename: 'icon.png', idiom: 'universal', platform: 'ios', size: '1024x1024' }],
        info: { version: 1, author: 'expo' },
      };
      for (const { id, directory } of listAlternateIcons(modConfig)) {
        const setDirectory = path.join(
          platformProjectRoot,
          projectName,
          'Images.xcassets',
          `${id}.appiconset`,
        );
        cpSync(path.join(directory, 'icon.png'), path.join(setDirectory, 'icon.png'));
        writeFileSync(path.join(setDirectory, 'Contents.json'), JSON.stringify(contents, null, 2));
      }
      return modConfig;
    },
  ]);
}

/** Xcode then writes every icon set to `CFBundleAlternateIcons`. */
function withIosBuildSetting(config) {
  return withXcodeProject(config, (modConfig) => {
    modConfig.modResults.addBuildProperty('ASSETCATALOG_COMPILER_INCLUDE_ALL_APPICON_ASSETS', 'YES');
    return modConfig;
  });
}

function createAdaptiveIconXml(id) {
  return `<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@mipmap/ic_launcher_${id}_background"/>
  <foreground android:drawable="@mipmap/ic_launcher_${id}_foreground"/>
  <monochrome android:drawable="@mipmap/ic_launcher_monochrome"/>
</adaptive-icon>
`;
}

function withAndroidIconResources(config) {
  return withDangerousMod(config, [
    'android',
    (modConfig) => {
      const resourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res');
      const xmlDirectory = path.join(resourceDirectory, 'mipmap-anydpi-v26');
      mkdirSync(xmlDirectory, { recursive: true });
      for (const { id, directory } of listAlternateIcons(modConfig)) {
        const imagePrefix = path.join(resourceDirectory, 'mipmap-xxxhdpi', `ic_launcher_${id}`);
        cpSync(path.join(directory, 'background.png'), `${imagePrefix}_background.png`);
        cpSync(path.join(directory, 'foreground.png'), `${imagePrefix}_foreground.png`);
        // Android 7 has no adaptive icons.
        cpSync(path.join(directory, 'preview.png'), `${imagePrefix}.png`);
        writeFileSync(path.join(xmlDirectory, `ic_launcher_${id}.xml`), createAdaptiveIconXml(id));
      }
      return modConfig;
    },
  ]);
}

function createLauncherAlias(name, resourceName, isEnabled) {
  return {
    $: {
      'android:name': `.Launcher_${name}`,
      'android:targetActivity': '.MainActivity',
      'android:icon': `@mipmap/${resourceName}`,
      'android:enabled': String(isEnabled),
      'android:exported': 'true',
    },
    'intent-filter': [
      {
        action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
        category: [{ $: { 'android:name': LAUNCHER_CATEGORY } }],
      },
    ],
  };
}

/** Moves the launcher entry to aliases, so that a switch never disables MainActivity and its links. */
function withAndroidAliases(config) {
  return withAndroidManifest(config, (modConfig) => {
    const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    mainActivity['intent-filter'] = mainActivity['intent-filter'].filter(
      (filter) => !filter.category?.some((category) => category.$['android:name'] === LAUNCHER_CATEGORY),
    );
    AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults)['activity-alias'] = [
      createLauncherAlias('default', 'ic_launcher', true),
      ...listAlternateIcons(modConfig).map(({ id }) => createLauncherAlias(id, `ic_launcher_${id}`, false)),
    ];
    return modConfig;
  });
}

module.exports = function withAppIcons(config) {
  return withPlugins(config, [
    withIosIconSets,
    withIosBuildSetting,
    withAndroidIconResources,
    withAndroidAliases,
  ]);
};
