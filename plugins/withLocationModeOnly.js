const { withInfoPlist } = require('expo/config-plugins');

/** expo-task-manager adds iOS's background fetch mode, which the app never uses. */
module.exports = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return mod;
  });
