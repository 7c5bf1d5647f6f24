const { version } = require('./package.json');

/** @returns {import('expo/config').ExpoConfig} */
module.exports = () => ({
  name: 'Shared Compliance',
  slug: 'shared-compliance',
  scheme: 'sharedcompliance',
  version,
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
  experiments: { baseUrl: '/app' },
});
