/**
 * Replaces the native side of the device services with a pretend phone. Import it before the app's code;
 * the services in src/store/services then run for real, as iOS or Android.
 *
 *   phone.answers.location = 'denied';     what the guest will say to a prompt
 *   phone.moveTo({ latitude, longitude }); phone.advertise(uuid, -70); phone.receivePush({ kind: ... });
 *   phone.prompts, phone.calls, phone.isLocating, phone.isScanning, phone.lockScreen
 */
import { NativeModules, PermissionsAndroid } from 'react-native';
import { permissionsAndroid } from './bluetooth';
import { phone } from './phone';

jest.mock('expo-location', () => require('./location').expoLocation);
jest.mock('react-native-ble-plx', () => require('./bluetooth').blePlx);
jest.mock('expo-notifications', () => require('./notifications').expoNotifications);
jest.mock('../../modules/visitor-pass', () => ({
  ...jest.requireActual('../../modules/visitor-pass'),
  visitorPass: () => require('./notifications').visitorPassModule,
}));
jest.mock('@react-native-firebase/app', () => require('./firebase').app);
jest.mock('@react-native-firebase/messaging', () => require('./firebase').messaging);
jest.mock('@react-native-firebase/crashlytics', () => require('./firebase').crashlytics);
jest.mock('expo-calendar/legacy', () => require('./system').expoCalendar);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-keep-awake', () => require('./system').expoKeepAwake);
jest.mock('expo-constants', () => require('./system').expoConstants());

Object.assign(PermissionsAndroid, permissionsAndroid);
NativeModules.NativeRNFBTurboApp = {};

beforeEach(() => phone.reset());

export { phone };
