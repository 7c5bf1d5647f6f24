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
