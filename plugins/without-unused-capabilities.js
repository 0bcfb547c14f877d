const { withEntitlementsPlist, withInfoPlist, withPlugins } = require('expo/config-plugins');

/** expo-notifications adds it, but every notification of the app is local. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** expo-task-manager adds it, but expo-background-task runs in the `processing` mode. */
function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
}

/** It must be the first plugin in app.json, because mods run in the reverse order of their plugins. */
module.exports = function withoutUnusedCapabilities(config) {
  return withPlugins(config, [withoutPushEntitlement, withoutBackgroundFetch]);
};
