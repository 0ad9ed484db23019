const { withInfoPlist } = require('expo/config-plugins');

/** Removes the `fetch` background mode that expo-task-manager adds and the app never uses. */
module.exports = function withLocationBackgroundModeOnly(config) {
  return withInfoPlist(config, (modConfig) => {
    modConfig.modResults.UIBackgroundModes = ['location'];
    return modConfig;
  });
};
