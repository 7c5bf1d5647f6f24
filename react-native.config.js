const { firebaseFiles } = require('./plugins/settings');

// Crashlytics adds an Xcode build step that needs Firebase's file, so a platform without its file leaves
// Firebase out altogether.
const missing = Object.entries(firebaseFiles()).filter(([, file]) => !file);
const platforms = Object.fromEntries(missing.map(([platform]) => [platform, null]));

module.exports = {
  dependencies: Object.fromEntries(
    ['app', 'crashlytics', 'messaging'].map((name) => [`@react-native-firebase/${name}`, { platforms }]),
  ),
};
