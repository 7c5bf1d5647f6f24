import { Platform } from 'react-native';

const BLUETOOTH_STATES = { on: 'PoweredOn', off: 'PoweredOff', missing: 'Unsupported' };

const freshState = () => ({
  /** What the guest says when asked: 'granted' or 'denied'. */
  answers: { location: 'granted', bluetooth: 'granted', notifications: 'granted', calendar: 'granted' },
  /** What the guest has said so far. */
  permissions: {},
  /** Called with a permission's name while its prompt is up, and awaited. */
  duringPrompt: undefined,
  /** The permissions prompted for, in order. */
  prompts: [],
  /** Every use of a sensor, a permission prompt or a push token. */
  calls: [],
  osVersion: Platform.OS === 'ios' ? '18.0' : 35,
  locationServices: true,
  bluetooth: 'on',
  liveActivities: true,
  firebase: true,
  pushToken: 'push-token-1',
  /** The push data whose tap started the app. */
  launchedBy: null,
  scan: null,
  scanStarts: [],
  notifications: new Map(),
  notificationHandler: null,
  channels: new Map(),
  passes: new Map(),
  retired: new Set(),
  notBackedUp: [],
  calendarEvents: [],
  wakeLocks: new Set(),
  listeners: {},
});

let messageCount = 0;
export const pushMessage = (data) => ({ messageId: `message-${++messageCount}`, data });

export const phone = {
  reset: () => Object.assign(phone, freshState()),

  get isLocating() {
    return phone.listeners.position?.size > 0;
  },
  get isScanning() {
    return phone.scan !== null;
  },
  /** The passes that a guard can read now. */
  get lockScreen() {
    return [...phone.passes.values()].filter((pass) => pass.expiresAtMs > Date.now());
  },
  get bluetoothState() {
    if (Platform.OS === 'ios' && phone.permissions.bluetooth !== 'granted') {
      return phone.permissions.bluetooth ? 'Unauthorized' : 'Unknown';
    }
    return BLUETOOTH_STATES[phone.bluetooth];
  },

  moveTo: ({ latitude, longitude, accuracyM = 10, ageMs = 0 }) =>
    phone.emit('position', {
      coords: { latitude, longitude, accuracy: accuracyM },
      timestamp: Date.now() - ageMs,
    }),

  advertise(serviceUuid, rssi) {
    const { scan } = phone;
    if (!scan?.uuids.includes(serviceUuid.toLowerCase())) return;
    if (Platform.OS === 'ios' && !scan.options?.allowDuplicates && scan.heard) return;
    scan.heard = true;
    scan.listener(null, { rssi, serviceUUIDs: [serviceUuid] });
  },

  /** @param {'on' | 'off'} state */
  switchBluetooth(state) {
    phone.bluetooth = state;
    if (state === 'off') phone.scan = null;
    phone.emit('bluetooth', phone.bluetoothState);
  },

  /** The guest swipes the pass away. */
  dismissPasses() {
    phone.passes.clear();
    phone.notifications.clear();
  },

  receivePush: (data, { background = false } = {}) =>
    phone.emit(background ? 'backgroundPush' : 'push', pushMessage(data)),
  tapPush: (data) => phone.emit('tap', pushMessage(data)),
  refreshPushToken: (token) => phone.emit('token', (phone.pushToken = token)),

  // For the fakes.
  listen(event, listener) {
    const listeners = (phone.listeners[event] ??= new Set());
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
  emit: (event, value) => Promise.all([...(phone.listeners[event] ?? [])].map((listener) => listener(value))),
  isGranted: (name) =>
    phone.permissions[name] === 'granted' ||
    (name === 'notifications' && Platform.OS === 'android' && phone.osVersion < 33),
  status: (name) => ({ granted: phone.isGranted(name), canAskAgain: phone.permissions[name] !== 'denied' }),
  async ask(name) {
    phone.calls.push(`ask for ${name}`);
    if (!phone.permissions[name] && !phone.isGranted(name)) {
      phone.prompts.push(name);
      await phone.duringPrompt?.(name);
      phone.permissions[name] = phone.answers[name];
    }
    return phone.status(name);
  },
};

phone.reset();
Object.defineProperty(Platform, 'Version', { configurable: true, get: () => phone.osVersion });
