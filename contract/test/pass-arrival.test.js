import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceM, FIX_MAX_AGE_MS, judgeBeacon, judgeFix } from '../src/pass-arrival.js';

const site = { siteLat: 52.52, siteLng: 13.405, geofenceRadiusM: 300 };
const METRES_PER_DEGREE = 111_195.08;
const north = (metres, rest) => ({
  latitude: site.siteLat + metres / METRES_PER_DEGREE,
  longitude: site.siteLng,
  accuracyM: 10,
  ageMs: 0,
  ...rest,
});

test('a position on the radius is inside, and one just past it is not', () => {
  const verdicts = [0, 100, 300, 300.1].map((metres) => judgeFix(north(metres), site));
  assert.deepEqual(verdicts, ['inside', 'inside', 'inside', 'outside']);
});

test('distance is right between two cities and across the date line', () => {
  assert.equal(Math.round(distanceM({ latitude: 48.8566, longitude: 2.3522 }, site) / 1000), 877);
  const dateLine = { ...site, siteLat: 0, siteLng: 179.9995 };
  assert.equal(Math.round(distanceM({ latitude: 0, longitude: -179.9995 }, dateLine)), 111);
});

test('an approximate or stale position is no arrival, even at the centre of a large site', () => {
  assert.equal(judgeFix(north(0, { accuracyM: 300 }), site), 'inside');
  assert.equal(judgeFix(north(0, { accuracyM: 301 }), site), 'imprecise');
  assert.equal(judgeFix(north(0, { accuracyM: null }), site), 'imprecise');
  assert.equal(judgeFix(north(0, { accuracyM: 2000 }), { ...site, geofenceRadiusM: 5000 }), 'imprecise');
  assert.equal(judgeFix(north(0, { ageMs: FIX_MAX_AGE_MS + 1 }), site), 'stale');
});

test('a beacon counts at -80 dBm, but not at -81 or at the 127 that means unknown', () => {
  assert.deepEqual([-40, -80, -81, 127, 0].map(judgeBeacon), ['near', 'near', 'far', 'unknown', 'unknown']);
});
