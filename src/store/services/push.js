import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import firebaseJson from '../../../firebase.json';
import { loadMessaging } from './firebase';
import { endPassesNamedByPush } from './lockScreen';

/** @import { RemoteMessage } from '@react-native-firebase/messaging' */
/** @import { PushData, PushService } from './device.types' */

const CHANNEL_ID = firebaseJson['react-native'].messaging_android_notification_channel_id;

/**
 * @param {RemoteMessage} message
 * @returns {PushData}
 */
const dataOf = ({ data = {} }) =>
  Object.fromEntries(
    Object.entries(data).flatMap(([key, value]) => (typeof value === 'string' ? [[key, value]] : [])),
  );

/** Must run as the bundle loads: Android delivers background messages without mounting the app. */
export function registerBackgroundPush() {
  const fcm = loadMessaging();
  fcm?.setBackgroundMessageHandler(fcm.getMessaging(), (message) => endPassesNamedByPush(dataOf(message)));
}

// Firebase's own permission calls report "granted" on Android without asking.
/** @type {PushService['permission']} */
async function permission() {
  if (!loadMessaging()) return 'unavailable';
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** @returns {PushService} */
export function createPush() {
  /** @type {string | undefined} */
  let lastTapId;

  return {
    permission,

    async requestPermission() {
      if (!loadMessaging()) return 'unavailable';
      return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
    },

    async getToken({ channelName }) {
      const fcm = loadMessaging();
      if (!fcm || (await permission()) !== 'granted') return null;
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: channelName,
          importance: Notifications.AndroidImportance.HIGH,
        });
      } else {
        // Firebase needs Apple's token on every launch, and its own registration fetches it on the first only.
        const apple = await Notifications.getDevicePushTokenAsync();
        await fcm.setAPNSToken(fcm.getMessaging(), apple.data);
      }
      return fcm.getToken(fcm.getMessaging());
    },

    onTokenRefresh(listener) {
      const fcm = loadMessaging();
      return fcm ? fcm.onTokenRefresh(fcm.getMessaging(), listener) : () => {};
    },

    async deleteToken() {
      const fcm = loadMessaging();
      if (!fcm) return;
      await Notifications.dismissAllNotificationsAsync();
      await fcm.deleteToken(fcm.getMessaging());
    },

    onTap(listener) {
      const fcm = loadMessaging();
      if (!fcm) return () => {};
      let stopped = false;
      /** @param {RemoteMessage | null} message */
      const tapped = (message) => {
        // iOS reports one tap both as an event and as the initial notification.
        if (stopped || !message || (message.messageId && message.messageId === lastTapId)) return;
        lastTapId = message.messageId;
        listener(dataOf(message));
      };
      const unsubscribe = fcm.onNotificationOpenedApp(fcm.getMessaging(), tapped);
      fcm.getInitialNotification(fcm.getMessaging()).then(tapped);
      return () => {
        stopped = true;
        unsubscribe();
      };
    },

    onMessage(listener) {
      const fcm = loadMessaging();
      if (!fcm) return () => {};
      return fcm.onMessage(fcm.getMessaging(), (message) => {
        const data = dataOf(message);
        const ending = endPassesNamedByPush(data);
        listener(data);
        return ending;
      });
    },
  };
}
