-- Socket.IO's adapter passes events too large for NOTIFY through here, and deletes them within a minute.
create unlogged table socket_io_attachments (
  id bigint generated always as identity primary key,
  created_at timestamptz not null default now(),
  payload bytea not null
);
call protect('socket_io_attachments');

-- Counts that all servers share. Keys are hashed, since they are network addresses.
create unlogged table rate_limits (key text primary key, points int not null, expire bigint);
call protect('rate_limits');

-- Every version's file counts, withdrawn or not, because all are kept.
create table storage_quotas (
  company_id uuid primary key references companies,
  used_bytes bigint not null default 0,
  quota_bytes bigint not null default 50 * 2 ^ 30
);
call protect('storage_quotas');

create function count_storage() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  exceeded_bytes bigint;
begin
  with counted as (
    insert into storage_quotas as q (company_id, used_bytes)
    select company_id, sum(file_size_bytes) from added group by company_id
    on conflict (company_id) do update set used_bytes = q.used_bytes + excluded.used_bytes
    returning used_bytes, quota_bytes
  )
  select min(quota_bytes) into exceeded_bytes from counted where used_bytes > quota_bytes;
  if exceeded_bytes is not null then
    perform refuse('too_large', format(
      'This file would take the company past its storage quota of %s. The operator can raise it.',
      pg_size_pretty(exceeded_bytes)));
  end if;
  return null;
end $$;

create trigger count_storage after insert on document_versions referencing new table as added
  for each statement execute function count_storage();
