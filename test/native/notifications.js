import { Platform } from 'react-native';
import { phone } from './phone';

const { notificationTag } = jest.requireActual('../../modules/visitor-pass');

export const expoNotifications = {
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  getPermissionsAsync: async () => phone.status('notifications'),
  requestPermissionsAsync: () => phone.ask('notifications'),
  async getDevicePushTokenAsync() {
    phone.calls.push('get Apple token');
    return { type: 'ios', data: 'a1b2' };
  },
  setNotificationChannelAsync: async (id, channel) => void phone.channels.set(id, channel),
  setNotificationHandler: (handler) => void (phone.notificationHandler = handler),
  async scheduleNotificationAsync(request) {
    const behaviour = await phone.notificationHandler?.handleNotification({ request });
    if (behaviour?.shouldShowList && phone.isGranted('notifications')) {
      phone.notifications.set(request.identifier, request);
    }
    return request.identifier;
  },
  async dismissAllNotificationsAsync() {
    if (Platform.OS === 'android') phone.dismissPasses();
  },
};

export const visitorPassModule = {
  isEnabled: async () => (Platform.OS === 'ios' ? phone.liveActivities : phone.isGranted('notifications')),
  async show(pass) {
    if (Platform.OS === 'android' && !phone.notifications.has(notificationTag(pass))) {
      throw new Error('The notification was not posted');
    }
    phone.passes.set(pass.passId, pass);
  },
  find: async () => [...phone.passes.values()].map(({ passId, companyId }) => ({ passId, companyId })),
  async end(passId) {
    if (phone.passes.has(passId)) phone.notifications.delete(notificationTag(phone.passes.get(passId)));
    phone.passes.delete(passId);
  },
  async retire(passId) {
    phone.retired.add(passId);
    await visitorPassModule.end(passId);
  },
  isRetired: async (passId) => phone.retired.has(passId),
  excludeFromBackups: async (folderUri) => void phone.notBackedUp.push(folderUri),
};
