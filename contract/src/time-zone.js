import moment from 'moment-timezone';
import * as z from 'zod/mini';

/** An IANA zone in its usual spelling. moment-timezone would quietly treat an unknown one as UTC. */
export const TimeZone = z.string({ error: 'must be a time zone' }).check(
  z.trim(),
  z.overwrite((name) => moment.tz.zone(name)?.name ?? name),
  z.refine((name) => moment.tz.zone(name) !== null, 'must be an IANA time zone, such as Europe/Berlin'),
);

/** The calendar date, as YYYY-MM-DD, that it is in a zone at a moment. @param {string} timeZone @param {Date | number} now */
export const dateIn = (timeZone, now) => moment.tz(now, timeZone).locale('en').format('YYYY-MM-DD');
