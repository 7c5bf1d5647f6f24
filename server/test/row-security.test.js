import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { hashToken } from '../src/secrets.js';
import { startTestServer } from './support/server.js';

const server = await startTestServer();
after(() => server.close());
const { world } = server;

const [company, rival] = [await world.createCompany(), await world.createCompany()];
const [guest, colleague] = [
  await world.addGuest(company),
  await world.addGuest(company, { organisation: 'Other' }),
];
const [own, unaddressed] = [await world.publish(company, [guest]), await world.publish(company, [colleague])];
const outsider = await world.addGuest(rival);
await world.publish(rival, [outsider]);

/** Runs SQL as the request role, with a session's identity. */
const queryAs = (token, text, values) =>
  server.ctx.db.as(
    { tokenHash: hashToken(token), scope: null },
    async (tx) => (await tx.client.query(text, values)).rows,
  );

const tables = await server.sql(`
  select relname as name, relrowsecurity and relforcerowsecurity as forced,
    has_any_column_privilege(request_role(), oid, 'select') as readable,
    exists (select from pg_attribute where attrelid = c.oid and attname = 'company_id') as has_company,
    exists (select from pg_policy where polrelid = c.oid) as has_policy
  from pg_class c where relnamespace = 'public'::regnamespace and relkind in ('r', 'p') and relname <> 'schemaversion'`);

test('every table has forced row-level security and a policy', () => {
  assert.ok(tables.length > 10);
  assert.deepEqual(
    tables.filter((table) => !table.forced || !table.has_policy),
    [],
  );
});

test("no view lends its owner's rights, and every definer function fixes its search path", async () => {
  const unsafe = await server.sql(`
    select relname::text from pg_class where relnamespace = 'public'::regnamespace and relkind in ('v', 'm')
      and coalesce(reloptions::text, '') !~ 'security_invoker=(true|on)'
    union all select proname from pg_proc where pronamespace = 'public'::regnamespace and prosecdef
      and coalesce(proconfig::text, '') !~ 'search_path'`);
  assert.deepEqual(unsafe, []);
});

test('requests run as a role that owns nothing and bypasses nothing', async () => {
  const [role] = await queryAs(
    guest.token,
    `select rolname = request_role() as is_request_role, rolsuper, rolbypassrls,
       exists (select from pg_class where pg_has_role(relowner, 'usage')) as owns
     from pg_roles where rolname = current_user`,
  );
  assert.deepEqual(role, { is_request_role: true, rolsuper: false, rolbypassrls: false, owns: false });
});

test('acceptance check 3: the database refuses a guest a document that is not addressed to them', async () => {
  for (const [table, key] of [
    ['documents', 'id'],
    ['document_versions', 'document_id'],
    ['deliveries', 'document_id'],
    ['delivery_events', 'document_id'],
  ]) {
    const select = ({ id }) => queryAs(guest.token, `select from ${table} where ${key} = $1`, [id]);
    assert.deepEqual([(await select(own)).length, (await select(unaddressed)).length], [1, 0], table);
  }
  for (const path of ['', '/file']) {
    assert.equal(
      (await world.request('GET', `/documents/${unaddressed.id}${path}`, { token: guest.token })).status,
      404,
    );
  }
});

test('a query with no filter at all leaks nothing of another company or guest', async () => {
  for (const { name, has_company } of tables.filter((table) => table.readable)) {
    const seen = async (token) => JSON.stringify(await queryAs(token, `select t::text from ${name} t`));
    for (const token of [outsider.token, rival.hostToken])
      assert.ok(!(await seen(token)).includes(company.id), name);
    assert.ok(!(await seen(guest.token)).includes(colleague.id), name);
    if (!has_company) assert.ok(!(await seen(company.hostToken)).includes(guest.email), name);
  }
});

test('with no identity, also on a connection that just had one, every table is empty', async () => {
  await queryAs(company.hostToken, 'select');
  for (const { name } of tables.filter((table) => table.readable)) {
    const { rows } = await server.ctx.db.connections.use('request', (client) =>
      client.query(`select from ${name}`),
    );
    assert.equal(rows.length, 0, name);
  }
});

test('a host cannot write into another company, nor deliver to its guests', async () => {
  const pending =
    'insert into pending_deliveries (document_id, membership_id, company_id) values ($1, $2, $3)';
  await assert.rejects(
    queryAs(rival.hostToken, pending, [own.id, outsider.id, company.id]),
    /row-level security/,
  );
  const delivery = `insert into deliveries (document_id, membership_id, company_id, seq, published_at, version, state)
    values ($1, $2, $3, 1, now(), 1, 'current')`;
  await assert.rejects(
    queryAs(company.hostToken, delivery, [own.id, outsider.id, company.id]),
    /foreign key/,
  );
});

test('the request role can neither change nor delete history', async () => {
  for (const table of ['document_versions', 'delivery_events', 'audit_log']) {
    for (const statement of [
      `update ${table} set company_id = company_id`,
      `delete from ${table}`,
      `truncate ${table}`,
    ]) {
      await assert.rejects(queryAs(company.hostToken, statement), /permission denied/, statement);
    }
  }
});
