const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * With `neverForLocation`, the Bluetooth library declares the location permissions a second time, ending at
 * Android 11. The geofence needs them on every version, so only expo-location's declarations may remain.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    mod.modResults.manifest['uses-permission-sdk-23'] = ['COARSE', 'FINE'].map((precision) => ({
      $: { 'android:name': `android.permission.ACCESS_${precision}_LOCATION`, 'tools:node': 'remove' },
    }));
    return mod;
  });
