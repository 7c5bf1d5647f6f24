/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'widget',
  name: 'PassWidget',
  displayName: 'Shared Compliance',
  bundleIdentifier: '.pass',
  // The app's own minimum. The plugin's default would leave out every phone before iOS 18.
  deploymentTarget: '16.4',
  frameworks: ['ActivityKit'],
};
