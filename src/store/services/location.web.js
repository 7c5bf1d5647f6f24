import { toFix } from './location.fix';

const FIRST_FIX_TIMEOUT_MS = 5000;

/** @param {GeolocationPositionError} error */
const isDenial = (error) => error.code === error.PERMISSION_DENIED;

/** @returns {import('./device.types').LocationService} */
export const createLocation = () => ({
  // A browser asks only when a position is wanted. Any failure but a denial means that the guest agreed.
  requestPermission: () =>
    new Promise((resolve) => {
      if (!navigator.geolocation) return resolve('unavailable');
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        (error) => resolve(isDenial(error) ? 'denied' : 'granted'),
        { maximumAge: Infinity, timeout: FIRST_FIX_TIMEOUT_MS },
      );
    }),

  watch(onFix, onProblem) {
    if (!navigator.geolocation) {
      onProblem('unavailable');
      return () => {};
    }
    const id = navigator.geolocation.watchPosition(
      (position) => onFix(toFix(position)),
      (error) => onProblem(isDenial(error) ? 'denied' : 'unavailable'),
      { enableHighAccuracy: true, maximumAge: 0 },
    );
    return () => navigator.geolocation.clearWatch(id);
  },
});
