import * as Location from 'expo-location';
import { toFix } from './location.fix';

const INTERVAL_MS = 3000;

/** @returns {import('./device.types').LocationService} */
export const createLocation = () => ({
  async requestPermission() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },

  watch(onFix, onProblem) {
    let stopped = false;
    /** @type {Location.LocationSubscription | undefined} */
    let subscription;
    const unavailable = () => stopped || onProblem('unavailable');

    async function start() {
      const { granted } = await Location.getForegroundPermissionsAsync();
      if (stopped) return;
      if (!granted) return onProblem('denied');
      if (!(await Location.hasServicesEnabledAsync())) unavailable();
      if (stopped) return;
      subscription = await Location.watchPositionAsync(
        {
          accuracy: Location.Accuracy.High,
          timeInterval: INTERVAL_MS,
          // A guest who stands still at the gate must still get fresh fixes.
          distanceInterval: 0,
          // Android's dialog backgrounds the app, which would restart the watch and ask again.
          mayShowUserSettingsDialog: false,
        },
        (position) => stopped || onFix(toFix(position)),
        unavailable,
      );
      if (stopped) subscription.remove();
    }

    start().catch(unavailable);
    return () => {
      stopped = true;
      subscription?.remove();
    };
  },
});
