import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';
import sql, { raw } from 'sql-template-tag';
import { hashToken } from '../../src/secrets.js';
import { cite, correct } from '../support/evidence.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(() => server.close());
const { world } = server;
const company = await world.createCompany();
const [guest, colleague] = [await world.addGuest(company), await world.addGuest(company)];

const get = (who, path) => world.call('GET', path, who);
const post = (who, path, body) => world.request('POST', path, { token: who.token, body });
const attempt = (document, form) =>
  world.request('POST', `/host/documents/${document.id}/versions`, { token: company.hostToken, form });
const check = async (who, { sha256 }) =>
  (await get(who, `/companies/${company.id}/documents/check?sha256=${sha256}`)).status;
const hosted = (document, part) => world.asHost(company, 'GET', `/host/documents/${document.id}/${part}`);

test('a correction is unread again, says why, and leaves the earlier file as it was', async () => {
  const first = await world.publish(company, [guest], { lot: 'L-1', product: 'Board', reference: 'R-1' });
  await post(guest, `/documents/${first.id}/read`);
  const second = await correct(world, company, first, {
    reason: 'Wrong lot',
    lot: 'L-2',
    clear: ['reference'],
  });

  const held = await get(guest, `/documents/${first.id}`);
  assert.deepEqual(
    [held.version, held.readAt, held.reason, held.lot, held.product, held.reference],
    [2, null, 'Wrong lot', 'L-2', 'Board', undefined],
  );
  assert.deepEqual(await get(guest, `/documents/${first.id}/file?version=1`), first.file);
  assert.deepEqual(await get(guest, `/documents/${first.id}/file`), second.file);
  const { items } = await get(guest, `/documents/${first.id}/versions`);
  assert.deepEqual(
    items.map((one) => [one.version, one.sha256, one.reason, Boolean(one.openedAt)]),
    [
      [1, first.sha256, null, true],
      [2, second.sha256, 'Wrong lot', false],
    ],
  );
});

test('a version without a reason, or identical to the current one, is refused with the cause and leaves nothing', async () => {
  const document = await world.publish(company, [guest]);
  const stored = () => readdir(join(server.dataDir, 'files', company.id));
  const before = await stored();
  for (const reason of [undefined, '  ']) {
    const { status, body } = await attempt(document, { reason, file: await world.makePdf() });
    assert.deepEqual([status, body.error.field], [400, 'reason']);
  }
  const same = await attempt(document, { reason: 'Again', file: document.file });
  assert.equal(same.status, 409);
  assert.match(same.body.error.message, /identical to version 1/);
  assert.deepEqual(await stored(), before);

  const detailOnly = await correct(world, company, document, {
    file: document.file,
    validUntil: '2099-01-01',
  });
  assert.equal(detailOnly.version, 2);
  assert.equal(await check(guest, document), 'current');

  await world.withdraw(company, document);
  assert.equal((await attempt(document, { reason: 'Late', file: await world.makePdf() })).status, 409);
});

test('two hosts correcting at once get distinct versions, or a conflict if both meant to replace the same one', async () => {
  const document = await world.publish(company, [guest]);
  const twice = async (fields) => {
    const files = [await world.makePdf(), await world.makePdf()];
    return Promise.all(files.map((file) => attempt(document, { reason: 'Typo', ...fields, file })));
  };
  assert.deepEqual(
    (await twice({})).map(({ status }) => status),
    [201, 201],
  );
  assert.deepEqual((await twice({ replaces: 3 })).map(({ status }) => status).sort(), [201, 409]);
  assert.deepEqual(
    (await hosted(document, 'versions')).items.map(({ version }) => version),
    [1, 2, 3, 4],
  );
  assert.equal((await get(guest, `/documents/${document.id}`)).version, 4);
});

test('the host sees who acknowledged a correction, and who opened only the wrong version', async () => {
  const document = await world.publish(company, [guest, colleague]);
  for (const who of [guest, colleague]) await post(who, `/documents/${document.id}/read`);
  await correct(world, company, document);
  const latecomer = await world.addGuest(company);
  await world.addRecipient(company, document, latecomer);

  await post(guest, `/documents/${document.id}/read`);
  const acknowledge = (who, version) => post(who, `/documents/${document.id}/acknowledge`, { version });
  const { body } = await acknowledge(guest, 2);
  assert.deepEqual((await acknowledge(guest, 2)).body, body);
  assert.equal((await acknowledge(guest, 3)).status, 404);
  assert.equal((await acknowledge(latecomer, 2)).status, 409);

  const { items, total, acknowledged } = await hosted(document, 'acknowledgements');
  assert.deepEqual([total, acknowledged], [2, 1]);
  assert.deepEqual(
    items.map((one) => [one.membershipId, one.openedVersion, one.acknowledgedAt]),
    [
      [colleague.id, 1, null],
      [guest.id, 2, body.items[1].acknowledgedAt],
    ],
  );
  const firstPage = await hosted(document, 'acknowledgements?limit=1');
  assert.deepEqual(
    (await hosted(document, `acknowledgements?cursor=${firstPage.cursor}`)).items,
    items.slice(1),
  );
  const stale = await hosted(document, 'recipients?state=opened_earlier');
  assert.deepEqual(
    stale.items.map(({ membershipId }) => membershipId),
    [colleague.id],
  );
  assert.deepEqual(
    (await hosted(document, 'versions')).items.map((one) => [
      one.sentCount,
      one.openedCount,
      one.acknowledgedCount,
    ]),
    [
      [2, 2, 0],
      [3, 1, 1],
    ],
  );
});

test("a file is current, superseded, withdrawn or unknown, among the guest's own versions only", async () => {
  const first = await world.publish(company, [guest]);
  assert.deepEqual([await check(guest, first), await check(colleague, first)], ['current', 'unknown']);
  const second = await correct(world, company, first);
  await world.addRecipient(company, first, colleague);
  assert.deepEqual([await check(guest, first), await check(guest, second)], ['superseded', 'current']);
  assert.deepEqual([await check(colleague, first), await check(colleague, second)], ['unknown', 'current']);
  assert.deepEqual(
    (await get(colleague, `/documents/${first.id}/versions`)).items.map(({ version }) => version),
    [2],
  );

  await world.removeRecipient(company, first, colleague);
  await world.withdraw(company, first);
  assert.deepEqual([await check(guest, first), await check(guest, second)], ['withdrawn', 'withdrawn']);
  assert.equal(await check(colleague, second), 'unknown');

  const other = await world.createCompany();
  const elsewhere = await world.publish(other, [await world.invite(other, { email: guest.email })]);
  assert.equal(await check(guest, elsewhere), 'unknown');
});

test('correcting or withdrawing a report flags what cites it, until the citation is brought up to date', async () => {
  const report = await world.publish(company, [guest]);
  const declaration = await world.publish(company, [guest], { type: 'packaging_declaration' });
  const flags = async () => {
    const lists = [
      await get(guest, `/companies/${company.id}/flagged-citations`),
      await world.asHost(company, 'GET', `/host/companies/${company.id}/flagged-citations`),
    ].map(({ items }) =>
      items.filter((one) => one.citedId === report.id).map((one) => [one.documentId, one.state]),
    );
    assert.deepEqual(lists[0], lists[1]);
    return lists[0];
  };

  await cite(world, company, declaration, report);
  assert.deepEqual(await flags(), []);
  const corrected = await correct(world, company, report);
  assert.deepEqual(await flags(), [[declaration.id, 'corrected']]);
  await cite(world, company, declaration, corrected);
  assert.deepEqual(await flags(), []);
  await world.withdraw(company, report);
  assert.deepEqual(await flags(), [[declaration.id, 'withdrawn']]);
  await world.asHost(company, 'DELETE', `/host/documents/${declaration.id}/citations/${report.id}`);
  assert.deepEqual(await flags(), []);
});

test('a link never reveals a document that the guest was not sent, at either end', async () => {
  const report = await world.publish(company, [guest], { title: 'Hidden report' });
  const declaration = await world.publish(company, [colleague], { title: 'Hidden declaration' });
  await cite(world, company, declaration, report);
  await correct(world, company, report);

  for (const [who, own, hidden] of [
    [guest, report, declaration],
    [colleague, declaration, report],
  ]) {
    assert.deepEqual(await get(who, `/documents/${own.id}/citations`), { cites: [], citedBy: [] });
    for (const part of ['flagged-citations', 'holdings']) {
      const text = JSON.stringify(await get(who, `/companies/${company.id}/${part}`));
      assert.ok(!text.includes(hidden.id) && !text.includes(hidden.title), part);
    }
  }
  await world.addRecipient(company, report, colleague);
  assert.equal((await get(colleague, `/documents/${declaration.id}/citations`)).cites[0].state, 'corrected');
});

test("a document cannot cite itself, a missing version, or another company's document", async () => {
  const [document, report] = [await world.publish(company, [guest]), await world.publish(company, [guest])];
  const sister = await world.createCompany({ hostEmail: company.hostEmail });
  const foreign = await world.publish(sister, [await world.invite(sister)]);
  for (const cited of [document, { ...report, version: 2 }, foreign]) {
    await assert.rejects(cite(world, company, document, cited), /answered 400/);
  }
});

test('the request role cannot update or delete history, or read the signing keys', async () => {
  const statements = [
    'update document_versions set reason = null',
    'update delivery_events set version = 1',
    'update citation_events set cited_version = null',
    "update documents set title = ''",
    "update document_requests set title = ''",
    'select * from signing_keys',
    ...['documents', 'document_versions', 'delivery_events', 'citation_events', 'document_requests'].flatMap(
      (table) => [`delete from ${table}`, `truncate ${table} cascade`],
    ),
  ];
  for (const token of [guest.token, company.hostToken]) {
    for (const statement of statements) {
      const run = server.ctx.db.as({ tokenHash: hashToken(token), scope: null }, (tx) =>
        tx.rows(sql`${raw(statement)}`),
      );
      await assert.rejects(run, { code: '42501' }, statement);
    }
  }
});

test("hosts are reminded once for each version that starts to expire, by the company's calendar", async (t) => {
  t.after(server.clock.reset);
  const east = await world.createCompany({ timeZone: 'Pacific/Auckland' });
  const reader = await world.invite(east);
  const publish = (validUntil) => world.publish(east, [reader], { validUntil });
  const [due, , withdrawn] = [
    await publish('2040-07-01'),
    await publish('2040-07-02'),
    await publish('2040-07-01'),
  ];
  await world.withdraw(east, withdrawn);
  // Notices are deleted once they have been mailed, so each is copied as it is written.
  await server.sql('create table told (subject_id uuid)');
  await server.sql(`
    create function tell() returns trigger language plpgsql as $$
      begin insert into told values (new.subject_id); return new; end $$;
    create trigger tell after insert on notices for each row when (new.kind = 'expiry') execute function tell()`);
  const toldAt = async (moment) => {
    server.clock.set(moment);
    await server.runJob('remind-of-expiry');
    server.clock.reset();
    return (await server.sql('select subject_id from told')).map((row) => row.subject_id);
  };

  assert.deepEqual(await toldAt('2040-05-31T11:00:00Z'), []);
  assert.deepEqual(await toldAt('2040-05-31T12:00:00Z'), [due.id]);
  assert.deepEqual(await toldAt('2040-05-31T13:00:00Z'), [due.id]);
});
