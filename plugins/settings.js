const { existsSync } = require('node:fs');
const { resolve } = require('node:path');

/**
 * @param {string} setting
 * @param {string} usualName
 */
function firebaseFile(setting, usualName) {
  const named = process.env[setting];
  const path = resolve(__dirname, '..', named || usualName);
  if (existsSync(path)) return path;
  if (named) throw new Error(`${setting} names ${path}, which does not exist.`);
  return undefined;
}

const firebaseFiles = () => ({
  ios: firebaseFile('GOOGLE_SERVICES_PLIST', 'GoogleService-Info.plist'),
  android: firebaseFile('GOOGLE_SERVICES_JSON', 'google-services.json'),
});

/** What differs between phone builds. docs/phone-builds.md describes each setting. */
function readSettings() {
  const { env } = process;
  const isRelease = env.APP_VARIANT === 'release';
  const address = env.EXPO_PUBLIC_API_URL;
  if (address && !(/^https?:\/\//.test(address) && URL.canParse(address))) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an address such as https://docs.example.com, not ${address}.`,
    );
  }
  const linkHost = address?.startsWith('https://') ? new URL(address).hostname : undefined;
  if (isRelease && !linkHost) throw new Error('A release build needs an https:// EXPO_PUBLIC_API_URL.');

  const bugsnagKey = env.EXPO_PUBLIC_BUGSNAG_API_KEY;
  if (bugsnagKey && !/^[0-9a-f]{32}$/i.test(bugsnagKey)) {
    throw new Error('EXPO_PUBLIC_BUGSNAG_API_KEY must be the 32 hexadecimal digits of a project key.');
  }

  return {
    isRelease,
    linkHost,
    bugsnagKey,
    bugsnagEndpoint: env.EXPO_PUBLIC_BUGSNAG_ENDPOINT,
    firebase: firebaseFiles(),
    appId: env.APP_ID || 'com.example.sharedcompliance',
    appleTeamId: env.APPLE_TEAM_ID,
    easProjectId: env.EAS_PROJECT_ID,
  };
}

module.exports = { firebaseFiles, readSettings };
