import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { linkRequestsSettled } from '../src/features/auth/service.js';
import { startTestServer } from './support/server.js';
import { until } from './support/wait.js';
import { uniqueEmail } from './support/world.js';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

const server = await startTestServer({ env: { LOG_LEVEL: 'info' } });
after(() => server.close());
afterEach(() => server.clock.reset());
const { world } = server;
const company = await world.createCompany({ name: 'Acme <b>Films</b>', hostName: 'Quality desk' });

const verify = (body) => world.request('POST', '/auth/verify', { body });
const wrong = (code) => String((Number(code) + 1) % 1e8).padStart(8, '0');
const count = async (table, email) =>
  (await server.sql(`select from ${table} where email = $1`, [email])).length;

async function askForLink(email) {
  const { status, body } = await world.request('POST', '/auth/link', { body: { email } });
  await linkRequestsSettled();
  return { status, body };
}

test('acceptance check 1: an address with no invitation gets the same answer, no mail and no account', async () => {
  const [stranger, { email }] = [uniqueEmail(), await world.invite(company)];
  const answer = await askForLink(stranger);
  assert.equal(answer.status, 202);
  assert.deepEqual(answer, await askForLink(email));
  await world.awaitSignInMail(email);
  assert.deepEqual(await world.mailTo(stranger), []);
  assert.equal((await count('users', stranger)) + (await count('sign_in_challenges', stranger)), 0);
  assert.deepEqual(
    (await verify({ email: stranger, code: '12345678' })).body,
    (await verify({ email, code: '12345678' })).body,
  );
});

test('the first sign-in activates every invitation, whatever the letter case of the address', async () => {
  const email = uniqueEmail();
  await world.invite(company, {
    email: ` ${email.toUpperCase()} `,
    displayName: 'First Name',
    organisation: 'First Ltd',
  });
  await world.invite(await world.createCompany(), {
    email,
    displayName: 'Second Name',
    organisation: 'Second Ltd',
  });
  const { token, user } = await world.signIn(email.toUpperCase());
  assert.deepEqual([user.email, user.displayName, user.organisation], [email, 'First Name', 'First Ltd']);
  const { items } = await world.call('GET', '/companies', { token });
  assert.deepEqual(
    items.map((item) => [item.status, item.userId, item.displayName]),
    [
      ['active', user.id, 'First Name'],
      ['active', user.id, 'Second Name'],
    ],
  );
});

test('scenario: a mail scanner fetches the link, and the guest still signs in, once', async () => {
  const { link, token } = await world.requestSignIn((await world.invite(company)).email);
  assert.equal(link, `${server.url}/sign-in#token=${token}`);
  for (const method of ['HEAD', 'GET']) await fetch(link, { method });
  const attempts = await Promise.all([verify({ token }), verify({ token })]);
  assert.deepEqual(attempts.map(({ status }) => status).sort(), [200, 400]);
});

test('a link and its code end after ten minutes', async () => {
  const { email } = await world.invite(company);
  const { token, code } = await world.requestSignIn(email);
  server.clock.advance(10 * MINUTE + 1000);
  assert.equal((await verify({ token })).body.error.code, 'sign_in_invalid');
  assert.equal((await verify({ email, code })).body.error.code, 'sign_in_invalid');
});

test('a code works once, even typed with a space and after four wrong tries', async () => {
  const { email } = await world.invite(company);
  const { code } = await world.requestSignIn(email);
  for (let i = 0; i < 4; i++) assert.equal((await verify({ email, code: wrong(code) })).status, 400);
  assert.equal((await verify({ email, code: `${code.slice(0, 4)} ${code.slice(4)}` })).status, 200);
  assert.equal((await verify({ email, code })).status, 400);
});

test('five wrong tries end a code; after ten in a day only links work', async () => {
  const { email } = await world.invite(company);
  for (let mail = 0; mail < 2; mail++) {
    const { code } = await world.requestSignIn(email);
    await Promise.all(Array.from({ length: 5 }, () => verify({ email, code: wrong(code) })));
    assert.equal((await verify({ email, code })).status, 400);
  }
  const third = await world.requestSignIn(email);
  assert.equal((await verify({ email, code: third.code })).status, 400);
  assert.equal((await verify({ token: third.token })).status, 200);

  server.clock.advance(DAY + 20 * MINUTE);
  assert.equal((await verify({ email, code: (await world.requestSignIn(email)).code })).status, 200);
});

test('an address gets five mails in 15 minutes, and the answer never changes', async () => {
  const { email } = await world.invite(company);
  const answers = await Promise.all(Array.from({ length: 8 }, () => askForLink(email)));
  assert.equal(new Set(answers.map((answer) => JSON.stringify(answer))).size, 1);
  assert.equal(await count('sign_in_challenges', email), 5);
  server.clock.advance(16 * MINUTE);
  await askForLink(email);
  assert.equal(await count('sign_in_challenges', email), 6);
});

test('a link stops working when the last invitation is revoked', async () => {
  const guest = await world.invite(company);
  const { token } = await world.requestSignIn(guest.email);
  await world.revoke(company, guest);
  assert.equal((await verify({ token })).status, 400);
  assert.equal(await count('users', guest.email), 0);
});

test('a guest cannot get a host session, and trying does not spend the link', async () => {
  const { token } = await world.requestSignIn((await world.invite(company)).email);
  assert.equal((await verify({ token, scope: 'host' })).status, 403);
  assert.equal((await verify({ token })).status, 200);
});

test("a host's guest session authorises no host call", async () => {
  const { token } = await world.signIn(company.hostEmail);
  const body = { email: uniqueEmail(), displayName: 'A', organisation: 'B' };
  assert.equal(
    (await world.request('POST', `/host/companies/${company.id}/invitations`, { token, body })).status,
    403,
  );
});

test('a session slides for 90 days, and ends on sign-out', async () => {
  const [active, idle] = [await world.addGuest(company), await world.addGuest(company)];
  const status = async ({ token }) => (await world.request('GET', '/me', { token })).status;
  server.clock.advance(60 * DAY);
  assert.equal(await status(active), 200);
  server.clock.advance(60 * DAY);
  assert.deepEqual([await status(active), await status(idle)], [200, 401]);
  await world.call('POST', '/auth/sign-out', { token: active.token });
  assert.equal(await status(active), 401);
});

test("the console's session is an HttpOnly cookie that changes nothing without the console's header", async () => {
  const { hostEmail, id } = await world.createCompany();
  const { link, token } = await world.requestSignIn(hostEmail, { scope: 'host' });
  assert.match(link, /\/console\/sign-in#token=/);
  assert.equal((await world.request('POST', '/auth/console', { body: { token } })).status, 403);
  const opened = await world.request('POST', '/auth/console', {
    body: { token },
    headers: { 'x-console': '1' },
  });
  assert.deepEqual(Object.keys(opened.body), ['user']);
  assert.match(opened.headers['set-cookie'], /HttpOnly; SameSite=Strict/);

  const cookie = opened.headers['set-cookie'].split(';')[0];
  const body = { email: uniqueEmail(), displayName: 'A', organisation: 'B' };
  const invite = (headers) => world.request('POST', `/host/companies/${id}/invitations`, { body, headers });
  assert.equal((await invite({ cookie })).status, 403);
  assert.equal((await invite({ cookie, 'x-console': '1' })).status, 201);
  assert.equal((await world.request('GET', '/companies', { headers: { cookie } })).status, 401);
});

test('the invitation says who sent it and how to get in, in the language asked for, with markup kept as text', async () => {
  const [english, german] = [await world.invite(company), await world.invite(company, { language: 'de' })];
  const mail = await until(async () => (await world.mailTo(english.email))[0]);
  assert.match(mail.text, /Quality desk at Acme <b>Films<\/b> has invited you/);
  assert.ok(mail.text.includes(`${server.url}/app/`));
  assert.ok(mail.html.includes('Acme &lt;b&gt;Films') && !mail.html.includes('<b>'));
  assert.match((await until(async () => (await world.mailTo(german.email))[0])).subject, /eingeladen/);
  assert.match((await world.requestSignIn(german.email, { language: 'zh' })).subject, /登录/);
});

test('neither the database nor the log holds a token, and the log holds no address or text', async () => {
  const { email } = await world.invite(company, { displayName: 'Unlogged Person' });
  const mail = await world.requestSignIn(email);
  const { token } = (await verify({ token: mail.token })).body;
  await world.request('GET', `/companies?search=${email}`, { token });
  await world.request('GET', `/no/such/${email}`);
  server.ctx.report(new Error(`Failed for ${email}\n    at ${token}`), 'test');

  const log = server.logs.join('');
  assert.match(log, /"route":"\/companies"/);
  for (const text of [email, token, mail.token, 'Unlogged']) assert.ok(!log.includes(text), text);
  for (const table of ['sessions', 'sign_in_challenges', 'pgboss.job']) {
    const stored = JSON.stringify(await server.sql(`select t::text from ${table} t`));
    for (const secret of [token, mail.token]) {
      assert.ok(!stored.includes(secret) && !stored.includes(Buffer.from(secret).toString('hex')), table);
    }
  }
});
