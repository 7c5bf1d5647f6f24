import { flushNotices } from '../../src/features/notices/flush.js';
import { until } from './wait.js';

/**
 * The server drains its notices as they come, so this keeps a copy of each one written from now on.
 * Resolves to a function that lists them, oldest first.
 */
export async function recordNotices(server) {
  await server.sql(`
    create schema if not exists recorded;
    create table if not exists recorded.notices (like notices);
    create or replace function recorded.keep() returns trigger language plpgsql security definer as
      $$ begin insert into recorded.notices select new.*; return null; end $$;
    create or replace trigger recorded after insert on notices for each row execute function recorded.keep()`);
  return () =>
    server.sql(`
      select company_id as "companyId", membership_id as "membershipId", kind, subject_id as "subjectId"
      from recorded.notices order by id`);
}

/** Jobs that have yet to finish, with the seconds each was put off for. */
export const unfinishedJobs = (server) =>
  server.sql(`
    select id, data ->> 'name' as name, start_after <= now() as ready,
      round(extract(epoch from start_after - created_on))::int as "delaySeconds"
    from pgboss.job where state < 'completed'`);

/** Lets `seconds` pass for the notices written so far, and waits until all that falls due has been sent. */
export async function settleNotices(server, seconds = 600) {
  await flushNotices(server.ctx);
  server.clock.advance(seconds * 1000);
  await flushNotices(server.ctx);
  await until(async () => !(await unfinishedJobs(server)).some(({ ready }) => ready), 'the queue to empty');
}
