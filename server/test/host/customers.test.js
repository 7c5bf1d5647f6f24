import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { GUEST_LIST_MAX_BYTES } from '@shared-compliance/contract/limits';
import { BATCH_SIZE } from '../../src/db/batches.js';
import { startTestServer } from '../support/server.js';
import { uniqueEmail } from '../support/world.js';
import { guestList, hostOf, mailSettled } from './support.js';

const server = await startTestServer();
after(() => server.close());
const { world } = server;

async function newHost() {
  const company = await world.createCompany();
  return { company, host: hostOf(server, company) };
}
const names = (items) => items.map((item) => item.displayName ?? item.name);
const outcomes = ({ items }) => items.map(({ line, outcome }) => `${line} ${outcome}`);

test('customers are grouped by organisation, counted, and found in any case or accent', async () => {
  const { company, host } = await newHost();
  const add = (displayName, organisation) => world.invite(company, { displayName, organisation });
  const zoe = await add('Zoë ÖZTÜRK', 'Acme');
  await add('bea', 'Brill 100%');
  await add('张伟', 'Cathay');
  const al = await world.addGuest(company, { displayName: 'Al', organisation: 'ACME' });
  await world.call('GET', `/companies/${company.id}/documents`, al);
  await world.call('POST', `/documents/${(await world.publish(company, [al, zoe])).id}/read`, al);
  await world.revoke(company, await add('Gone', 'Defunct'));
  const back = await add('Back', 'Cathay');
  await world.revoke(company, back);
  await world.invite(company, { email: back.email, displayName: 'Back', organisation: 'Cathay' });

  assert.deepEqual(names(await host.all('customers')), ['Al', 'Zoë ÖZTÜRK', 'bea', 'Back', '张伟']);
  const { items, total, counts } = await host.get('customers', { limit: 2 });
  assert.deepEqual({ total, counts }, { total: 5, counts: { invited: 4, active: 1, revoked: 1 } });
  assert.deepEqual(
    items.map((item) => [item.documentCount, item.openedCount]),
    [
      [1, 1],
      [1, 0],
    ],
  );
  assert.deepEqual(names(await host.all('customers', { status: 'revoked' })), ['Gone']);
  assert.deepEqual(
    names(await host.all('customers', { organisationId: zoe.organisationId, status: 'active' })),
    ['Al'],
  );

  for (const [search, found] of [
    ['öztürk', ['Zoë ÖZTÜRK']],
    ['acme zoe', ['Zoë ÖZTÜRK']],
    [zoe.email.toUpperCase(), ['Zoë ÖZTÜRK']],
    ['伟', ['张伟']],
    ['%', ['bea']],
    ["_ .* [ \\ ' 😀", []],
  ]) {
    assert.deepEqual(names(await host.all('customers', { search })), found, search);
  }
  assert.deepEqual(
    (await host.all('organisations')).map((item) => [item.name, item.customerCount, item.joinedCount]),
    [
      ['Acme', 2, 1],
      ['Brill 100%', 1, 0],
      ['Cathay', 2, 0],
    ],
  );
  assert.deepEqual(names(await host.all('organisations', { search: 'CATH' })), ['Cathay']);
});

test('a guest who signed in for another supplier is still shown as invited', async () => {
  const { company, host } = await newHost();
  const { email } = await world.invite(company);
  await world.addGuest(await world.createCompany(), { email });
  const { items, counts } = await host.get('customers');
  assert.deepEqual([items[0].status, items[0].userId, counts.active], ['invited', null, 0]);
});

test('a cursor that no page gave is refused', async () => {
  const { host } = await newHost();
  const made = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
  for (const list of ['customers', 'organisations', 'documents', 'audit']) {
    for (const cursor of ['nonsense', made(['\0']), made([1e30]), made(['a', 'b']), made(['a', 'b', 'c'])]) {
      assert.equal((await host.refusal('GET', `${list}?cursor=${cursor}`)).field, 'cursor');
    }
  }
});

test('editing a customer or organisation leaves sent documents as they were issued', async () => {
  const { company, host } = await newHost();
  const guest = await world.addGuest(company, { organisation: 'Acme' });
  const other = await world.invite(company, { organisation: 'Brill' });
  const document = await world.publish(company, [guest]);

  const moved = await host.send('PATCH', `/host/memberships/${guest.id}`, {
    displayName: 'Gita',
    organisation: 'BRILL',
  });
  assert.deepEqual([moved.displayName, moved.organisationId], ['Gita', other.organisationId]);
  const path = `/host/organisations/${other.organisationId}`;
  await host.send('PATCH', path, { name: 'Brill Ltd' });
  assert.equal((await world.call('GET', '/companies', guest)).items[0].organisation, 'Brill Ltd');
  assert.equal((await world.call('GET', `/documents/${document.id}`, guest)).recipientOrgName, 'Acme');

  assert.equal((await host.refusal('PATCH', path, { body: { name: 'acme' } })).code, 'conflict');
  assert.equal((await host.refusal('PATCH', path, { body: { name: ' ' } })).field, 'name');
});

test('an invitation can be resent, but not twice in a row or after revocation', async (t) => {
  t.after(server.clock.reset);
  const { company, host } = await newHost();
  const guest = await world.invite(company);
  const path = `/host/memberships/${guest.id}/resend`;
  await host.send('POST', path);
  assert.equal((await host.refusal('POST', path)).code, 'rate_limited');
  server.clock.advance(11 * 60_000);
  await host.send('POST', path);
  await mailSettled(server);
  assert.equal((await world.mailTo(guest.email)).length, 3);
  await world.revoke(company, guest);
  assert.equal((await host.refusal('POST', path)).code, 'conflict');
});

test('a preview saves nothing, the import does what it showed, and importing again changes nothing', async () => {
  const { company, host } = await newHost();
  const [present, revoked] = [await world.invite(company), await world.invite(company)];
  await world.revoke(company, revoked);
  const email = uniqueEmail();
  const file = guestList([
    `${email},Nia,Acme`,
    `${present.email},Another Name,Acme`,
    `${email.toUpperCase()},Nia Again,Acme`,
    'broken,Bo,Acme',
    `${revoked.email},Rev,Acme`,
  ]);
  const state = async () => {
    await mailSettled(server);
    return Promise.all([
      host.get('customers'),
      host.get('organisations'),
      host.get('audit'),
      world.mailTo(email),
    ]);
  };

  const before = await state();
  const preview = await host.upload('POST', 'invitations/import?dryRun=true', { file });
  assert.deepEqual(outcomes(preview), ['2 invite', '3 exists', '4 duplicate', '5 error', '6 exists']);
  assert.deepEqual(preview.counts, { invite: 1, exists: 2, duplicate: 1, error: 1 });
  assert.match(preview.items[1].message, /as Test Buyer of Test Retail/);
  assert.match(preview.items[4].message, /revoked/);
  assert.deepEqual(await state(), before);

  assert.deepEqual(
    outcomes(await host.upload('POST', 'invitations/import', { file, language: 'de' })),
    outcomes(preview),
  );
  const once = await state();
  assert.deepEqual(names(once[0].items), ['Nia', 'Test Buyer']);
  assert.deepEqual(
    once[3].map(({ subject }) => /eingeladen/.test(subject)),
    [true],
  );

  assert.equal((await host.upload('POST', 'invitations/import', { file })).counts.invite, 0);
  assert.deepEqual(await state(), once);
});

test('scenario: the first row of a list with a byte-order mark is invited like the rest', async () => {
  const { host } = await newHost();
  const file = Buffer.from('\ufeffa@example.com,Ann,Acme\r\nb@example.com,Bo,Acme');
  await host.upload('POST', 'invitations/import', {
    file,
    columns: { email: 0, displayName: 1, organisation: 2 },
  });
  await host.upload('POST', 'invitations/import', {
    file: Buffer.from(`\ufeff${guestList(['c@example.com,Cy,Acme'])}`),
  });
  assert.deepEqual(names(await host.all('customers')), ['Ann', 'Bo', 'Cy']);
});

test('an ambiguous or unreadable list invites nobody and says why', async () => {
  const { host } = await newHost();
  const file = Buffer.from('Who,Where,Address\nAnn,Acme,a@example.com');
  const { problem, columns, mapping } = await host.upload('POST', 'invitations/columns', { file });
  assert.deepEqual([columns[1], mapping], [{ label: 'Where', samples: ['Acme'] }, { email: 2 }]);

  const refusal = (form) => host.refusal('POST', 'invitations/import', { form });
  assert.deepEqual(await refusal({ file }), { code: 'file_unreadable', message: problem, field: 'file' });
  assert.match((await refusal({ file: await world.makePdf() })).message, /is PDF/);
  assert.match((await refusal({ file: Buffer.alloc(GUEST_LIST_MAX_BYTES + 1, 'a') })).message, /10 MB/);
  assert.equal((await refusal({ file, columns: { email: -1 } })).field, 'columns.email');
  assert.equal((await host.get('customers')).total, 0);
});

test('markup and formulas in an imported name stay text in the invitation', async () => {
  const { host } = await newHost();
  const email = uniqueEmail();
  const name = '=1+1 <img src=x> {company}';
  await host.upload('POST', 'invitations/import', { file: guestList([`${email},${name},Acme`]) });
  await mailSettled(server);
  const [{ text, html }] = await world.mailTo(email);
  assert.ok(text.includes(name));
  assert.doesNotMatch(html, /<img/);
});

test('two imports of one long list at once invite everyone once', async () => {
  const { host } = await newHost();
  const rows = Array.from(
    { length: BATCH_SIZE * 2 + 1 },
    (_, index) => `b${index}@example.com,Buyer,Shop ${index % 7}`,
  );
  const results = await Promise.all(
    [rows, rows.toReversed()].map((list) =>
      host.upload('POST', 'invitations/import', { file: guestList(list) }),
    ),
  );
  assert.equal(results[0].counts.invite + results[1].counts.invite, rows.length);
  assert.equal((await host.get('customers')).total, rows.length);
  assert.equal((await host.get('organisations')).total, 7);
});
