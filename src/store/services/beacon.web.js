/**
 * Browsers cannot listen for Bluetooth advertisements.
 *
 * @returns {import('./device.types').BeaconService}
 */
export const createBeacon = () => ({
  requestPermission: async () => 'unavailable',
  scan(_serviceUuid, _onReading, onProblem) {
    onProblem('unavailable');
    return () => {};
  },
});
