---- Versions ----

create unique index delivery_events_acknowledged on delivery_events (document_id, membership_id, company_id, version)
  where kind = 'acknowledged';
create index document_versions_by_hash on document_versions (company_id, sha256);
create index document_versions_by_expiry on document_versions (company_id, (details ->> 'validUntil'))
  where details ->> 'validUntil' is not null;

-- The versions whose coming expiry the host team has been told of.
create table expiry_reminders (
  document_id uuid not null,
  version int not null,
  company_id uuid not null,
  primary key (document_id, version, company_id),
  foreign key (document_id, version, company_id) references document_versions
);
call protect('expiry_reminders');

---- Citations ----

-- Append-only, so that evidence for a past date shows what was cited then. Of the events between two
-- documents the last one holds, and one without a version ends the citation.
create table citation_events (
  id bigint generated always as identity,
  company_id uuid not null,
  document_id uuid not null,
  cited_id uuid not null check (cited_id <> document_id),
  cited_version int,
  at timestamptz not null,
  primary key (company_id, document_id, cited_id, id),
  foreign key (company_id, document_id) references documents (company_id, id),
  foreign key (company_id, cited_id) references documents (company_id, id),
  foreign key (cited_id, cited_version, company_id) references document_versions
);
create index citation_events_by_cited on citation_events (company_id, cited_id);
create index documents_changed on documents (company_id) where status = 'withdrawn' or version > 1;
call protect('citation_events', 'select, insert');
call allow_hosts('citation_events');
-- The subqueries run under the policies of documents, so a guest sees a link only if they see both ends.
create policy recipients on citation_events for select using (
  company_id = any ((select guest_company_ids())::uuid[])
  and exists (select from documents where documents.id = citation_events.document_id)
  and exists (select from documents where documents.id = citation_events.cited_id));

---- Requests ----

create table document_requests (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  membership_id uuid not null,
  client_id text,
  type text not null,
  title text not null,
  note text not null,
  renews_id uuid,
  status text not null default 'open' check (status in ('open', 'fulfilled', 'declined', 'cancelled')),
  created_at timestamptz not null,
  closed_at timestamptz,
  document_id uuid,
  decline_reason text,
  unique (membership_id, client_id, company_id),
  foreign key (company_id, membership_id) references memberships (company_id, id),
  foreign key (company_id, renews_id) references documents (company_id, id),
  foreign key (company_id, document_id) references documents (company_id, id),
  check ((status = 'open') = (closed_at is null)),
  check ((status = 'fulfilled') = (document_id is not null)),
  check ((status = 'declined') = (decline_reason is not null))
);
create index document_requests_by_status on document_requests (company_id, status, created_at, id);
create index document_requests_newest on document_requests (company_id, created_at, id);
-- Closing a company checks both references for each document that it deletes.
create index document_requests_by_document on document_requests (document_id) where document_id is not null;
create index document_requests_by_renewed on document_requests (renews_id) where renews_id is not null;
call protect('document_requests', 'select, insert, update (status, closed_at, document_id, decline_reason)');
call allow_hosts('document_requests');
call allow_own_guest('document_requests', 'select');
create policy guest_insert on document_requests for insert with check (
  status = 'open' and membership_id = any ((select guest_membership_ids())::uuid[]));
create policy guest_cancel on document_requests for update
  using (status = 'open' and membership_id = any ((select guest_membership_ids())::uuid[]))
  with check (status = 'cancelled');

---- Signing ----

-- Kept here so that every server shares the keys and a backup includes them. Requests cannot read it.
create table signing_keys (
  fingerprint text primary key,
  public_key text not null,
  -- Erased when the key is retired.
  private_key text,
  created_at timestamptz not null,
  retired_at timestamptz,
  check ((private_key is null) = (retired_at is not null))
);
create unique index signing_keys_in_use on signing_keys ((true)) where retired_at is null;
call protect('signing_keys');
