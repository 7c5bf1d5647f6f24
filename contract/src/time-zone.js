import moment from 'moment-timezone';
import * as z from 'zod/mini';

/** An IANA zone in its usual spelling. moment-timezone would quietly treat an unknown one as UTC. */
export const TimeZone = z.string({ error: 'must be a time zone' }).check(
  z.trim(),
  z.overwrite((name) => moment.tz.zone(name)?.name ?? name),
  z.refine((name) => moment.tz.zone(name) !== null, 'must be an IANA time zone, such as Europe/Berlin'),
);
