/**
 * @param {{ coords: { latitude: number, longitude: number, accuracy: number | null }, timestamp: number }} position
 * @returns {import('./device.types').Fix}
 */
export const toFix = ({ coords: { latitude, longitude, accuracy }, timestamp }) => ({
  latitude,
  longitude,
  // iOS marks an invalid fix with a negative accuracy.
  accuracyM: accuracy !== null && accuracy >= 0 ? accuracy : null,
  ageMs: Math.max(0, Date.now() - timestamp),
});
