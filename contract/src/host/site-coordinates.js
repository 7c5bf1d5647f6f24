/** Reads a place as map apps copy it: decimal degrees, degrees with minutes and seconds, or a link. */

const DECIMAL = String.raw`(-?\d+(?:\.\d+)?)`;

/** In order of trust: a link's pin comes before the centre of its map. */
const LINKS = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `[?&]mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `[?&](?:q|query|ll|coordinate|destination|daddr|cp)=${DECIMAL}(?:,|%2C|~)(?:\\+|%20)?${DECIMAL}`,
  `(?:/@|^geo:)${DECIMAL},${DECIMAL}`,
  `#map=[\\d.]+/${DECIMAL}/${DECIMAL}`,
].map((source) => new RegExp(source, 'i'));

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const ANGLE = String.raw`([+-]?)(${NUMBER})(?: ?°(?: ?(${NUMBER}) ?')?(?: ?(${NUMBER}) ?")?)?`;
// O is east in German.
const PAIRS = [`^${ANGLE}()(?: ?[,;] ?| )${ANGLE}()$`, `^${ANGLE} ?([NS])[,;]? ?${ANGLE} ?([EOW])$`].map(
  (source) => new RegExp(source, 'i'),
);

const UNREADABLE = 'must be a latitude and longitude, such as 52.5200, 13.4050';

/** @param {string[]} parts Sign, degrees, minutes, seconds and hemisphere. */
function degreesOf([sign, degrees, minutes = '0', seconds = '0', hemisphere]) {
  const [d, m, s] = [degrees, minutes, seconds].map((part) => Number(part.replace(',', '.')));
  if (m >= 60 || s >= 60) return NaN;
  return (sign === '-' || /[SW]/i.test(hemisphere) ? -1 : 1) * (d + m / 60 + s / 3600);
}

/** @param {string} text @returns {number[] | undefined} */
function readPair(text) {
  const link = LINKS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (link) return link.slice(1).map(Number);
  const plain = text
    .replace(/^\((.*)\)$/, '$1')
    .replace(/−/g, '-')
    .replace(/[″”]|''/g, '"')
    .replace(/[′’]/g, "'")
    .replace(/，/g, ',')
    .replace(/\s+/g, ' ');
  // "52,52" is one number with a decimal comma as easily as it is two.
  if (/^-?\d+(,-?\d+){1,2}$/.test(plain)) return undefined;
  const pair = PAIRS.map((pattern) => pattern.exec(plain)).find(Boolean);
  return pair ? [degreesOf(pair.slice(1, 6)), degreesOf(pair.slice(6))] : undefined;
}

/**
 * @param {string} pasted
 * @returns {{ siteLat: number, siteLng: number } | { problem: string }}
 */
export function readCoordinates(pasted) {
  const text = pasted.trim();
  const [lat = NaN, lng = NaN] = readPair(text) ?? [];
  if (Number.isNaN(lat + lng)) {
    const isLink = /^https?:/i.test(text);
    return {
      problem: isLink ? 'are not in this link. Open it, and copy the coordinates of the pin' : UNREADABLE,
    };
  }
  if (Math.abs(lat) > 90) return { problem: 'must start with the latitude, which is between -90 and 90' };
  if (Math.abs(lng) > 180) return { problem: 'must end with the longitude, which is between -180 and 180' };
  return { siteLat: Number(lat.toFixed(6)), siteLng: Number(lng.toFixed(6)) };
}
