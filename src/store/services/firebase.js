import { TurboModuleRegistry } from 'react-native';

// A build without Firebase's files leaves its native modules out (react-native.config.js), so its
// JavaScript is loaded only once they are known to be there.
const isConfigured = () =>
  TurboModuleRegistry.get('NativeRNFBTurboApp') != null &&
  require('@react-native-firebase/app').getApps().length > 0;

/** @returns {typeof import('@react-native-firebase/messaging') | null} */
export const loadMessaging = () => (isConfigured() ? require('@react-native-firebase/messaging') : null);

/** @returns {typeof import('@react-native-firebase/crashlytics') | null} */
export const loadCrashlytics = () => (isConfigured() ? require('@react-native-firebase/crashlytics') : null);
