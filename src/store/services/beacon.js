import { PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, BleManager, ScanMode, State } from 'react-native-ble-plx';

/** @import { BeaconService, Permission } from './device.types' */
/** @typedef {Parameters<BeaconService['scan']>} ScanArguments */
/** @typedef {Parameters<ScanArguments[2]>[0]} Problem */

// Android fails a sixth start within 30 seconds. The extra second covers the trip to the system.
const ANDROID_MAX_STARTS = 5;
const ANDROID_WINDOW_MS = 31_000;
const ANDROID_12 = 31;
const RETRY_MS = 10_000;

/** @type {Partial<Record<State, Problem>>} */
const STATE_PROBLEMS = {
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unavailable',
};

/** @returns {Promise<Permission>} */
async function askAndroid() {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  if (Number(Platform.Version) < ANDROID_12) {
    return (await PermissionsAndroid.check(ACCESS_FINE_LOCATION)) ? 'granted' : 'denied';
  }
  // One prompt covers both. ble-plx reads each device's name, which needs the second.
  const answers = await PermissionsAndroid.requestMultiple([BLUETOOTH_SCAN, BLUETOOTH_CONNECT]);
  return Object.values(answers).every((answer) => answer === 'granted') ? 'granted' : 'denied';
}

/**
 * iOS reports an unknown state until its prompt is answered.
 *
 * @param {BleManager} manager
 * @returns {Promise<Permission>}
 */
const awaitIosAnswer = (manager) =>
  new Promise((resolve) => {
    const subscription = manager.onStateChange((state) => {
      if (state === State.Unknown || state === State.Resetting) return;
      subscription.remove();
      const problem = STATE_PROBLEMS[state];
      resolve(problem && problem !== 'off' ? problem : 'granted');
    }, true);
  });

/** @returns {BeaconService} */
export function createBeacon() {
  /** @type {BleManager | undefined} */
  let created;
  // Creating the manager is what raises the iOS prompt.
  const manager = () => (created ??= new BleManager());

  /**
   * ble-plx runs one scan at a time, so all watchers share it.
   *
   * @type {Set<{ uuid: string, onReading: ScanArguments[1], onProblem: ScanArguments[2] }>}
   */
  const watchers = new Set();
  /** @type {number[]} */
  let startTimes = [];
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let timer;
  /** @type {import('react-native-ble-plx').Subscription | undefined} */
  let stateSubscription;
  let scanning = false;

  /** @param {Problem} problem */
  const tell = (problem) => watchers.forEach((watcher) => watcher.onProblem(problem));

  function halt() {
    clearTimeout(timer);
    if (!scanning) return;
    scanning = false;
    // Stopping fails only when the radio is already off.
    manager()
      .stopDeviceScan()
      .catch(() => {});
  }

  /** @param {import('react-native-ble-plx').BleError} error */
  function fail(error) {
    if (!scanning) return;
    halt();
    if (error.errorCode === BleErrorCode.BluetoothUnauthorized) return tell('denied');
    if (error.errorCode === BleErrorCode.BluetoothPoweredOff) return tell('off');
    timer = setTimeout(start, RETRY_MS);
    tell('unavailable');
  }

  function start() {
    halt();
    const now = Date.now();
    startTimes = startTimes.filter((time) => time <= now && now - time < ANDROID_WINDOW_MS);
    if (Platform.OS === 'android' && startTimes.length >= ANDROID_MAX_STARTS) {
      timer = setTimeout(start, startTimes[0] + ANDROID_WINDOW_MS - now);
      return;
    }
    startTimes.push(now);
    scanning = true;
    const uuids = [...new Set([...watchers].map((watcher) => watcher.uuid))];
    // Without duplicates iOS reports a beacon once, while it is still too far away.
    const options = { allowDuplicates: true, scanMode: ScanMode.LowLatency };
    manager()
      .startDeviceScan(uuids, options, (error, device) => {
        if (error) return fail(error);
        if (device?.rssi == null) return;
        const heard = uuids.length === 1 ? uuids : device.serviceUUIDs?.map((uuid) => uuid.toLowerCase());
        for (const watcher of watchers) {
          if (heard?.includes(watcher.uuid)) watcher.onReading({ rssi: device.rssi });
        }
      })
      .catch(fail);
  }

  function followWatchers() {
    halt();
    stateSubscription?.remove();
    if (watchers.size === 0) return;
    stateSubscription = manager().onStateChange((state) => {
      if (state === State.PoweredOn) return start();
      halt();
      const problem = STATE_PROBLEMS[state];
      if (problem) tell(problem);
    }, true);
  }

  return {
    requestPermission: () => (Platform.OS === 'android' ? askAndroid() : awaitIosAnswer(manager())),

    scan(serviceUuid, onReading, onProblem) {
      const watcher = { uuid: serviceUuid.toLowerCase(), onReading, onProblem };
      watchers.add(watcher);
      followWatchers();
      return () => {
        if (watchers.delete(watcher)) followWatchers();
      };
    },
  };
}
