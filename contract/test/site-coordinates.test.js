import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readCoordinates } from '../src/host/site-coordinates.js';

test('coordinates are read as map apps copy them', () => {
  for (const text of [
    '52.52, 13.405',
    ' (52.52,13.405) ',
    '52.52\t13.405',
    '52,52, 13,405',
    '52,52; 13,405',
    '52.52000° N, 13.40500° E',
    '52,52000° N, 13,40500° O',
    `52°31'12.0"N 13°24'18.0"E`,
    '52° 31′ 12″ N, 13° 24′ 18″ E',
    'geo:52.52,13.405',
    'https://www.google.com/maps/place/Plant/@52.1,13.1,17z/data=!3m1!8m2!3d52.52!4d13.405',
    'https://www.google.com/maps/@52.52,13.405,15z',
    'https://maps.apple.com/place?coordinate=52.52%2C13.405',
    'https://www.openstreetmap.org/?mlat=52.52&mlon=13.405#map=16/52.1/13.1',
  ]) {
    assert.deepEqual(readCoordinates(text), { siteLat: 52.52, siteLng: 13.405 }, text);
  }
  for (const text of ['-33.45, -70.5', '−33.45 −70.5', `33°27'S 70°30'W`]) {
    assert.deepEqual(readCoordinates(text), { siteLat: -33.45, siteLng: -70.5 }, text);
  }
});

test('what is not a place is refused with the cause', () => {
  assert.match(readCoordinates('121.47, 31.23').problem, /start with the latitude/);
  assert.match(readCoordinates('31.23, 181').problem, /longitude/);
  assert.match(readCoordinates('https://maps.app.goo.gl/abc').problem, /not in this link/);
  for (const text of ['', 'Berlin', '52.52', '52,52', '52,52,13', `52°61'N 13°24'E`]) {
    assert.match(readCoordinates(text).problem, /such as/, text);
  }
});
