import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { LOGO_MAX_BYTES } from '@shared-compliance/contract/limits';
import { startTestServer } from '../support/server.js';
import { uniqueEmail } from '../support/world.js';
import { guestList, hostOf, LOGO } from './support.js';

const server = await startTestServer();
after(() => server.close());
const { world } = server;

test("an empty server's link creates one company, once, and signs its host in", async () => {
  const [, token] = /\/console\/setup#token=([\w-]+)/.exec(server.printed.join('\n'));
  const details = {
    name: 'First Foods',
    timeZone: 'Europe/Berlin',
    hostEmail: 'qa@example.com',
    hostName: 'Quinn',
  };
  const setUp = (body) => world.request('POST', '/setup', { body: { ...details, token, ...body } });

  assert.deepEqual(await world.call('GET', '/setup'), { needed: true });
  assert.equal((await setUp({ token: 'made-up' })).body.error.code, 'sign_in_invalid');
  assert.equal((await setUp({ timeZone: 'Nowhere' })).body.error.field, 'timeZone');

  const replies = await Promise.all([setUp(), setUp(), setUp()]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 400, 400]);
  const { headers, body } = replies.find(({ status }) => status === 201);
  assert.match(headers['set-cookie'], /HttpOnly/);
  assert.deepEqual(Object.keys(body), ['user', 'company']);
  const cookie = headers['set-cookie'].split(';')[0];
  assert.deepEqual(await world.call('GET', '/host/companies', { headers: { cookie } }), {
    items: [body.company],
  });
  assert.deepEqual(await world.call('GET', '/setup'), { needed: false });
});

test('guests see a new name and logo, and a replaced logo is gone', async () => {
  const company = await world.createCompany();
  const host = hostOf(server, company);
  const guest = await world.addGuest(company);
  await host.send('PATCH', '', { name: 'Renamed' });
  const first = await host.upload('PUT', 'logo', { file: LOGO, fileName: 'logo.html' });
  const second = await host.upload('PUT', 'logo', { file: LOGO });

  const [{ company: seen }] = (await world.call('GET', '/companies', guest)).items;
  assert.deepEqual(seen, {
    id: company.id,
    name: 'Renamed',
    timeZone: company.timeZone,
    logoUrl: second.logoUrl,
  });
  assert.ok(!seen.logoUrl.includes(company.id));
  const served = await world.request('GET', seen.logoUrl);
  assert.deepEqual([served.headers['content-type'], served.body], ['image/png', LOGO]);
  assert.equal((await world.request('GET', first.logoUrl)).status, 404);

  assert.equal((await host.send('DELETE', 'logo')).logoUrl, null);
  assert.equal((await world.request('GET', second.logoUrl)).status, 404);
});

test('a logo that is not a small PNG, JPEG or WebP is refused, and the old one stays', async () => {
  const host = hostOf(server, await world.createCompany());
  const { logoUrl } = await host.upload('PUT', 'logo', { file: LOGO });
  for (const [file, message] of [
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), /PNG, JPEG or WebP/],
    [Buffer.alloc(0), /PNG, JPEG or WebP/],
    [LOGO.subarray(0, 12), /PNG, JPEG or WebP/],
    [Buffer.concat([LOGO, Buffer.alloc(LOGO_MAX_BYTES)]), /2 MB/],
  ]) {
    assert.match(
      (await host.refusal('PUT', 'logo', { form: { file, fileName: 'logo.png' } })).message,
      message,
    );
  }
  assert.equal((await host.get('')).logoUrl, logoUrl);
});

test('a colleague joins the team, and the last member cannot be removed', async () => {
  const company = await world.createCompany({ hostName: 'Ann' });
  const email = uniqueEmail('host');
  const bo = await hostOf(server, company).send('POST', 'team', { email, displayName: 'Bo' });
  const host = hostOf(server, company, (await world.signIn(email, 'host')).token);
  const [ann] = (await host.get('team')).items;

  await host.send('POST', `/host/memberships/${ann.id}/revoke`);
  assert.deepEqual(
    (await host.get('team')).items.map(({ displayName }) => displayName),
    ['Bo'],
  );
  assert.equal((await host.refusal('POST', `/host/memberships/${bo.id}/revoke`)).code, 'conflict');
});

test('an API key acts for its one company until it is revoked', async () => {
  const company = await world.createCompany();
  const other = await world.createCompany({ hostEmail: company.hostEmail });
  const host = hostOf(server, company);
  const { token, id } = await host.send('POST', 'api-keys', { name: 'Lab system' });
  const key = hostOf(server, company, token);

  assert.equal((await host.get('/host/companies')).items.length, 2);
  assert.deepEqual(
    (await key.get('/host/companies')).items.map((item) => item.id),
    [company.id],
  );
  assert.equal((await key.refusal('GET', `/host/companies/${other.id}/customers`)).code, 'company_not_found');
  await world.publish({ ...company, hostToken: token }, [
    await world.invite({ ...company, hostToken: token }),
  ]);
  assert.deepEqual((await host.get('audit')).items[0].actor, {
    kind: 'api_key',
    id: null,
    name: 'Lab system',
  });
  assert.ok(!JSON.stringify(await host.get('api-keys')).includes(token));

  await key.send('POST', `/host/api-keys/${id}/revoke`);
  assert.equal((await key.refusal('GET', 'customers')).code, 'unauthenticated');
  const [listed] = (await host.get('api-keys')).items;
  assert.ok(listed.revokedAt && listed.lastUsedAt);
  assert.equal((await host.refusal('POST', 'api-keys', { body: { name: 'operator' } })).field, 'name');
});

test('the audit log has every action in order, and holds no name or address', async () => {
  const company = await world.createCompany({ hostName: 'Hana Host' });
  const host = hostOf(server, company);
  const guest = await world.invite(company, { displayName: 'Gita Guest' });
  const document = await world.publish(company, [guest], { title: 'Migration test' });
  const later = await world.invite(company);
  await host.send('PATCH', '', { timeZone: 'Asia/Shanghai' });
  await host.upload('PUT', 'logo', { file: LOGO });
  await host.send('DELETE', 'logo');
  await host.send('POST', 'team', { email: uniqueEmail(), displayName: 'Bo' });
  const key = await host.send('POST', 'api-keys', { name: 'ERP' });
  await host.send('POST', `/host/api-keys/${key.id}/revoke`);
  await host.upload('POST', 'invitations/import', { file: guestList(['new@example.com,Nia,Acme']) });
  await host.send('POST', `/host/memberships/${later.id}/earlier-documents`, { documentIds: [document.id] });
  await host.send('PATCH', `/host/memberships/${guest.id}`, {
    displayName: 'Gita Gray',
    organisation: 'Acme',
  });
  await host.send('POST', `/host/memberships/${guest.id}/resend`);
  await host.send('PATCH', `/host/organisations/${later.organisationId}`, { name: 'Renamed' });
  await host.send('POST', `/host/documents/${document.id}/remind`);
  await host.get(`/host/documents/${document.id}/recipients.csv`);
  const site = { siteName: 'North Mill', siteLat: 52, siteLng: 13 };
  await host.send('POST', 'visits', {
    ...site,
    visitDate: new Date(Date.now() + 7 * 86_400_000).toISOString().slice(0, 10),
    membershipIds: [guest.id],
  });
  await world.removeRecipient(company, document, guest);
  await world.withdraw(company, document);
  await world.revoke(company, guest);

  const log = (await host.all('audit')).reverse();
  assert.deepEqual(
    log.map(({ actor, action, subject }) => `${actor.name} ${action} ${subject.name}`),
    [
      'Operator company.created Test Supplier',
      'Operator host.invited Hana Host',
      ...[
        'guest.invited Gita Gray',
        'document.published Migration test',
        'guest.invited Test Buyer',
        'company.updated Test Supplier',
        'company.logo_changed Test Supplier',
        'company.logo_removed Test Supplier',
        'host.invited Bo',
        'api_key.created ERP',
        'api_key.revoked ERP',
        'guest.imported null',
        'document.recipients_added Migration test',
        'guest.renamed Gita Gray',
        'guest.moved Gita Gray',
        'guest.invitation_resent Gita Gray',
        'organisation.renamed Renamed',
        'document.reminded Migration test',
        'document.recipients_exported Migration test',
        'visit.planned North Mill',
        'document.recipient_removed Migration test',
        'document.withdrawn Migration test',
        'guest.revoked Gita Gray',
      ].map((entry) => `Hana Host ${entry}`),
    ],
  );
  assert.equal(log.at(-3).details.membershipName, 'Gita Gray');
  assert.equal((await host.all('audit', { kind: 'api_key' })).length, 2);
  assert.equal((await host.all('audit', { subjectId: guest.id })).length, 5);
  const stored = await server.sql('select * from audit_log where company_id = $1', [company.id]);
  assert.doesNotMatch(JSON.stringify(stored), /Gita|Hana|Nia|@/);
});

test('the request role cannot change or delete the audit log', async () => {
  for (const statement of [
    "update audit_log set action = 'x'",
    'delete from audit_log',
    'truncate audit_log',
  ]) {
    await assert.rejects(
      server.ctx.db.connections.use('request', (client) => client.query(statement)),
      /permission denied/,
    );
  }
});
