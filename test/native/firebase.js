import { Platform } from 'react-native';
import { phone, pushMessage } from './phone';

function requireApp() {
  if (!phone.firebase) throw new Error("No Firebase App '[DEFAULT]' has been created");
}

export const app = { getApps: () => (phone.firebase ? [{ name: '[DEFAULT]' }] : []) };

export const messaging = {
  getMessaging: requireApp,
  setAPNSToken: async () => void phone.calls.push('set Apple token'),
  async getToken() {
    if (Platform.OS === 'ios' && !phone.calls.includes('set Apple token')) throw new Error('No APNS token');
    phone.calls.push('get push token');
    return phone.pushToken;
  },
  deleteToken: async () => void phone.calls.push('delete push token'),
  async getInitialNotification() {
    const data = phone.launchedBy;
    phone.launchedBy = null;
    return data && pushMessage(data);
  },
  onTokenRefresh: (_, listener) => phone.listen('token', listener),
  onNotificationOpenedApp: (_, listener) => phone.listen('tap', listener),
  onMessage: (_, listener) => phone.listen('push', listener),
  setBackgroundMessageHandler: (_, listener) => void phone.listen('backgroundPush', listener),
};

/** Off, as in a debug build. errorReports.test.js runs the real library. */
export const crashlytics = {
  getCrashlytics() {
    requireApp();
    return { isCrashlyticsCollectionEnabled: false };
  },
};
