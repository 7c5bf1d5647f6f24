import { createEvent } from 'ics';

const DAY_MS = 24 * 60 * 60 * 1000;

/**
 * @param {number} timeMs
 * @returns {import('ics').DateArray}
 */
function utcDay(timeMs) {
  const day = new Date(timeMs);
  return [day.getUTCFullYear(), day.getUTCMonth() + 1, day.getUTCDate()];
}

/**
 * The library escapes line feeds, but not a lone carriage return.
 *
 * @param {string} text
 */
const withLineFeeds = (text) => text.replace(/\r\n?/g, '\n');

/**
 * The text of an iCalendar file. It keeps the event's id, so adding a changed visit again can replace it.
 *
 * @param {import('./device.types').CalendarEvent} event
 */
export function toIcs({ id, title, location, notes, when }) {
  const times =
    'date' in when
      ? { start: utcDay(Date.parse(when.date)), end: utcDay(Date.parse(when.date) + DAY_MS) }
      : { start: when.startsAtMs, end: when.endsAtMs };
  const { error, value } = createEvent({
    productId: 'Shared Compliance',
    uid: id,
    title: withLineFeeds(title),
    location: withLineFeeds(location),
    description: withLineFeeds(notes),
    ...times,
  });
  if (!value) throw error;
  return value;
}
