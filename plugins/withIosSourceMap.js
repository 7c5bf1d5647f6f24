const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

/**
 * Hermes keeps its debug tables in the shipped bytecode unless it is asked for a source map. Android's
 * release build asks by default, and this makes iOS's do the same.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withXcodeProject(config, (mod) => {
    const { buildSettings } =
      IOSConfig.Target.getXCBuildConfigurationFromPbxproj(mod.modResults, {
        buildConfiguration: 'Release',
      }) ?? {};
    if (!buildSettings) throw new Error('The Xcode project has no Release configuration.');
    buildSettings.SOURCEMAP_FILE = '"$(PROJECT_DIR)/main.jsbundle.map"';
    return mod;
  });
