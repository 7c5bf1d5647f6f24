import { Platform } from 'react-native';
import { phone } from './phone';

const { State, ScanMode } = jest.requireActual('react-native-ble-plx/src/TypeDefinition');
const { BleErrorCode } = jest.requireActual('react-native-ble-plx/src/BleError');

function scanFailure() {
  const permission = Platform.OS === 'android' && phone.osVersion < 31 ? 'location' : 'bluetooth';
  if (!phone.isGranted(permission)) return BleErrorCode.BluetoothUnauthorized;
  if (phone.bluetoothState !== State.PoweredOn) return BleErrorCode.BluetoothPoweredOff;
  const recentStarts = phone.scanStarts.filter((time) => Date.now() - time < 30_000);
  if (Platform.OS === 'android' && recentStarts.length >= 5) return BleErrorCode.ScanStartFailed;
  return null;
}

class BleManager {
  constructor() {
    phone.calls.push('create BleManager');
    if (Platform.OS === 'ios' && !phone.permissions.bluetooth) {
      phone.ask('bluetooth').then(() => phone.emit('bluetooth', phone.bluetoothState));
    }
  }

  onStateChange(listener, emitCurrentState) {
    const remove = phone.listen('bluetooth', listener);
    if (emitCurrentState) {
      Promise.resolve().then(
        () => phone.listeners.bluetooth?.has(listener) && listener(phone.bluetoothState),
      );
    }
    return { remove };
  }

  async startDeviceScan(uuids, options, listener) {
    phone.calls.push('start scan');
    await Promise.resolve();
    const errorCode = scanFailure();
    if (errorCode) return listener({ errorCode }, null);
    phone.scanStarts.push(Date.now());
    phone.scan = { uuids, options, listener };
  }

  async stopDeviceScan() {
    await Promise.resolve();
    phone.scan = null;
  }
}

export const blePlx = { BleManager, BleErrorCode, ScanMode, State };

export const permissionsAndroid = {
  check: async (name) => phone.isGranted(name.includes('LOCATION') ? 'location' : 'bluetooth'),
  async requestMultiple(names) {
    const { granted } = await phone.ask('bluetooth');
    return Object.fromEntries(names.map((name) => [name, granted ? 'granted' : 'denied']));
  },
};
