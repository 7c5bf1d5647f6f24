-- The links that servers printed while there was no company. None works once there is one.
create table setup_links (token_hash bytea primary key);
call protect('setup_links');

-- The id is random and changes with the image, because it is all that guards the logo's public path.
create table logos (
  id uuid not null unique,
  company_id uuid primary key references companies,
  media_type text not null,
  image bytea not null
);
call protect('logos', 'select, insert, delete');
call allow_hosts('logos');

-- A key works through the session that has its id. This row outlives that session.
create table api_keys (
  id uuid not null,
  company_id uuid not null references companies,
  name text not null,
  created_at timestamptz not null,
  last_used_at timestamptz,
  revoked_at timestamptz,
  primary key (id, company_id)
);
create index api_keys_by_company on api_keys (company_id);
call protect('api_keys', 'select, insert, update (last_used_at, revoked_at)');
call allow_hosts('api_keys');

-- The last time that a guest was reminded of a document.
create table reminders (
  document_id uuid not null,
  membership_id uuid not null,
  company_id uuid not null,
  version int not null,
  at timestamptz not null,
  primary key (document_id, membership_id, company_id),
  foreign key (document_id, membership_id, company_id) references deliveries
);
call protect('reminders', 'select, insert, update');
call allow_hosts('reminders');

-- When a guest was last moved to another organisation. What they received before is not their new one's.
alter table memberships add column moved_at timestamptz;

create index memberships_by_company on memberships (company_id, role, invited_email);
create index audit_log_by_subject on audit_log (subject_id, id);
