const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * AsyncStorage holds 6 MB on Android by default, which a few suppliers' lists can fill.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ megabytes: number }>}
 */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return mod;
  });
