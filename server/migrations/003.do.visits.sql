-- `site` holds the contract's SiteFacts, here and in visits.
create table sites (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  site jsonb not null,
  site_name text not null generated always as (site ->> 'siteName') stored,
  -- The name without letter case. Null once the site is removed, which frees the name.
  name_key text,
  unique (company_id, id),
  unique (company_id, name_key)
);
call protect('sites', 'select, insert, update');
call allow_hosts('sites');

-- A visit keeps its own copy of the site, so that changing a site never rewrites a past visit.
create table visits (
  id uuid primary key,
  company_id uuid not null,
  site_id uuid not null,
  site jsonb not null,
  site_name text not null generated always as (site ->> 'siteName') stored,
  time_zone text not null generated always as (site ->> 'timeZone') stored,
  visit_date date not null,
  -- The day's edges by the contract's rule, so that the database's own zone data is never consulted.
  opens_at timestamptz not null,
  ends_at timestamptz not null,
  status text not null check (status in ('scheduled', 'cancelled', 'completed')),
  -- Stops, what to bring and contacts.
  plan jsonb not null,
  rules_version int not null,
  changed_at timestamptz,
  unique (company_id, id),
  foreign key (company_id, site_id) references sites (company_id, id)
);
create index visits_by_date on visits (company_id, visit_date);
create index visits_in_order on visits (company_id, opens_at);
create index visits_by_site on visits (site_id, visit_date);
create index visits_due on visits (ends_at) where status = 'scheduled';
call protect('visits', 'select, insert, update');
call allow_hosts('visits');

create table visit_guests (
  visit_id uuid not null,
  membership_id uuid not null,
  company_id uuid not null,
  acknowledged_version int,
  acknowledged_at timestamptz,
  primary key (visit_id, membership_id, company_id),
  foreign key (company_id, visit_id) references visits (company_id, id),
  foreign key (company_id, membership_id) references memberships (company_id, id)
);
create index visit_guests_by_membership on visit_guests (membership_id);
call protect('visit_guests', 'select, insert, delete, update (acknowledged_version, acknowledged_at)');
call allow_hosts('visit_guests');
call allow_own_guest('visit_guests', 'select');
call allow_own_guest('visit_guests', 'update');

-- The first condition spares hosts the lookup.
create policy guests on visits for select using (company_id = any ((select guest_company_ids())::uuid[]) and exists (
  select from visit_guests g
  where g.visit_id = visits.id and g.membership_id = any ((select guest_membership_ids())::uuid[])));

create table visit_documents (
  visit_id uuid not null,
  document_id uuid not null,
  company_id uuid not null,
  position int not null,
  primary key (visit_id, document_id, company_id),
  foreign key (company_id, visit_id) references visits (company_id, id),
  foreign key (company_id, document_id) references documents (company_id, id)
);
create index visit_documents_by_document on visit_documents (document_id);
call protect('visit_documents', 'select, insert, delete');
call allow_hosts('visit_documents');
-- A guest sees a link only on their own visit, and only to a document that they hold.
create policy guests on visit_documents for select using (company_id = any ((select guest_company_ids())::uuid[]) and exists (
  select from visit_guests g join deliveries d using (membership_id)
  where g.visit_id = visit_documents.visit_id and d.document_id = visit_documents.document_id
    and d.state = 'current' and g.membership_id = any ((select guest_membership_ids())::uuid[])));

-- Of an arrival only the time and method are kept. There is no column for a position.
create table passes (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  visit_id uuid not null,
  membership_id uuid not null,
  -- Counts this guest's passes for this visit.
  serial int not null,
  -- The day that it was armed for, which stays when the visit moves.
  visit_date date not null,
  pass_code text not null,
  state text not null check (state in ('armed', 'arrived', 'ended')),
  armed_at timestamptz not null,
  expires_at timestamptz not null,
  arrived_at timestamptz,
  arrival_method text check (arrival_method in ('geofence', 'beacon')),
  ended_at timestamptz,
  end_reason text,
  check ((state = 'ended') = (ended_at is not null)),
  -- Unique within the company and not just the visit, since one gate serves all of a site's visits.
  unique (company_id, pass_code),
  unique (visit_id, membership_id, serial, company_id),
  foreign key (company_id, visit_id) references visits (company_id, id),
  foreign key (company_id, membership_id) references memberships (company_id, id)
);
create index passes_by_membership on passes (membership_id);
create unique index passes_live on passes (membership_id, visit_id, company_id) where state <> 'ended';
call protect('passes', 'select, insert, update (state, expires_at, arrived_at, arrival_method, ended_at, end_reason)');
call allow_hosts('passes');
call allow_own_guest('passes', 'select');
call allow_own_guest('passes', 'update');
create policy guest_insert on passes for insert with check (exists (
  select from visit_guests g
  where g.visit_id = passes.visit_id and g.membership_id = passes.membership_id
    and g.membership_id = any ((select guest_membership_ids())::uuid[])));

create table gate_links (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  site_id uuid not null,
  visit_date date not null,
  -- The visit that it was made from, which the audit log names.
  visit_id uuid not null,
  token_hash bytea not null unique,
  created_at timestamptz not null,
  revoked_at timestamptz,
  foreign key (company_id, site_id) references sites (company_id, id),
  foreign key (company_id, visit_id) references visits (company_id, id)
);
create index gate_links_by_site on gate_links (site_id, visit_date);
create index gate_links_by_visit on gate_links (visit_id);
call protect('gate_links', 'select, insert, update (revoked_at)');
call allow_hosts('gate_links');
