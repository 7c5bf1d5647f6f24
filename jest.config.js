const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages that ship only ES modules to React Native, beyond those jest-expo already transforms. */
const ES_MODULES = [
  'react-redux',
  '@reduxjs',
  'immer',
  'react-intl',
  '@formatjs',
  'intl-messageformat',
  'standard-navigation',
  '@shopify/flash-list',
  '@bugsnag',
];

const SCRIPTS = '\\.[jt]sx?$';
const [allowList, ...otherPatterns] = transformIgnorePatterns;

/**
 * @param {'ios' | 'android'} platform
 * @param {string[]} testMatch
 */
function project(platform, testMatch) {
  // The preset's watch plugins are not a project option.
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, options] = preset.transform[SCRIPTS];
  return {
    ...preset,
    testMatch,
    transform: {
      ...preset.transform,
      [SCRIPTS]: [transformer, { ...options, presets: ['babel-preset-expo'] }],
    },
    // The React Native build of axios needs XMLHttpRequest. Its Node build reaches the real test server.
    moduleNameMapper: { ...preset.moduleNameMapper, '^axios$': require.resolve('axios') },
    modulePathIgnorePatterns: ['<rootDir>/(dist|data|data-demo|ios|android|native-checks)/'],
    transformIgnorePatterns: [allowList.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`), ...otherPatterns],
  };
}

const APP = '<rootDir>/{src,test,locales,modules,plugins}/**';

module.exports = {
  testTimeout: 120_000,
  projects: [
    project('ios', [`${APP}/*.test.js`, '!**/*.android.test.js']),
    // Store logic does not depend on the platform, so only what touches the device runs a second time.
    project('android', [
      '<rootDir>/{src/store/services,modules}/**/*.test.js',
      `${APP}/*.{phones,android}.test.js`,
      '!**/*.{ios,web}.test.js',
    ]),
  ],
};
