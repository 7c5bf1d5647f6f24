/** What counts as having arrived. These rules run on the device, so that no position ever leaves it. */

const BEACON_MIN_RSSI_DBM = -80;
/** A system's first fix can come from its cache. */
export const FIX_MAX_AGE_MS = 120_000;
/** After this long without a usable fix or a beacon reading, that sensor is of no help. */
export const SENSOR_SILENCE_MS = 60_000;

const EARTH_RADIUS_M = 6_371_008.8;
// A fix may be as vague as the site is large, within these bounds. Approximate location is off by kilometres.
const ACCURACY_ALWAYS_ENOUGH_M = 100;
const ACCURACY_NEVER_ENOUGH_M = 500;

/** @typedef {{ siteLat: number, siteLng: number, geofenceRadiusM: number }} Geofence */

/** @param {number} degrees */
const radians = (degrees) => (degrees * Math.PI) / 180;

/** Along the ground. @param {{ latitude: number, longitude: number }} position @param {Geofence} site */
export function distanceM({ latitude, longitude }, { siteLat, siteLng }) {
  const haversine =
    Math.sin(radians(latitude - siteLat) / 2) ** 2 +
    Math.cos(radians(latitude)) *
      Math.cos(radians(siteLat)) *
      Math.sin(radians(longitude - siteLng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/**
 * @param {{ latitude: number, longitude: number, accuracyM: number | null, ageMs: number }} fix
 * @param {Geofence} site
 * @returns {'inside' | 'outside' | 'imprecise' | 'stale'}
 */
export function judgeFix(fix, site) {
  if (fix.ageMs > FIX_MAX_AGE_MS) return 'stale';
  const neededM = Math.min(Math.max(site.geofenceRadiusM, ACCURACY_ALWAYS_ENOUGH_M), ACCURACY_NEVER_ENOUGH_M);
  if (fix.accuracyM === null || fix.accuracyM > neededM) return 'imprecise';
  // To the centimetre, so that rounding cannot put a point on the edge outside.
  return Math.round(distanceM(fix, site) * 100) <= site.geofenceRadiusM * 100 ? 'inside' : 'outside';
}

/** Bluetooth reports 127 for "unknown", which would pass a plain comparison. @param {number} rssi */
export function judgeBeacon(rssi) {
  if (rssi >= 0) return 'unknown';
  return rssi >= BEACON_MIN_RSSI_DBM ? 'near' : 'far';
}
