const { withInfoPlist } = require('expo/config-plugins');

/** expo-task-manager adds the iOS background mode `fetch`, but the only task runs on Android. */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (plistConfig) => {
    const plist = plistConfig.modResults;
    plist.UIBackgroundModes = plist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });
};
