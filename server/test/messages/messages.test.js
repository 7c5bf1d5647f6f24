import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { Message, MESSAGES_PER_WINDOW } from '@shared-compliance/contract/messages';
import { openChat, say, wholeThread } from '../support/chat.js';
import { startTestServer } from '../support/server.js';
import { until } from '../support/wait.js';

const server = await startTestServer();
after(() => server.close());
const { world } = server;
const company = await world.createCompany({ hostName: 'Test Host' });

async function chat(t, token) {
  const opened = await openChat(server.url, token);
  t.after(opened.close);
  return opened;
}
const bodies = (messages) => messages.map(({ body }) => body);
const page = (guest, query) => world.call('GET', `/threads/${guest.id}/messages?${query}`, guest);
const unread = async (guest) => (await world.call('GET', '/companies', guest)).items[0].unreadMessages;
const read = (guest, seq) => world.call('POST', `/threads/${guest.id}/read`, { ...guest, body: { seq } });

test('a guest and a host talk through the same events, and nobody else hears', async (t) => {
  const [guest, colleague] = [await world.addGuest(company), await world.addGuest(company)];
  const rival = await world.createCompany();
  const [mine, host, colleagues, rivals] = await Promise.all(
    [guest.token, company.hostToken, colleague.token, rival.hostToken].map((token) => chat(t, token)),
  );
  const thread = await world.call('GET', `/companies/${company.id}/thread`, guest);
  assert.deepEqual(thread, { id: guest.id, companyId: company.id, guestUserId: guest.user.id });

  const asked = Message.parse(await mine.send(thread.id, '  Is <b>lot 4</b> covered?\n'));
  const answered = await host.send(thread.id, 'It is.');
  await until(() => mine.received.length && host.received.length);
  assert.deepEqual(host.received, [asked]);
  assert.deepEqual(mine.received, [answered]);
  assert.deepEqual(
    [asked.body, asked.senderId, asked.senderName, answered.senderName],
    ['Is <b>lot 4</b> covered?', guest.user.id, 'Test Buyer', 'Test Host'],
  );
  assert.deepEqual(await wholeThread(world, guest.token, guest), [asked, answered]);

  for (const other of [colleagues, rivals]) {
    assert.equal((await other.send(thread.id, 'Let me in')).error.code, 'not_found');
    assert.deepEqual(other.received, []);
  }
  const audited = await server.sql('select action from audit_log where subject_id = $1', [guest.id]);
  assert.equal(audited.filter(({ action }) => action === 'message.sent').length, 1);
});

test('a clientId sent many times at once is stored once, and every sender gets that message', async (t) => {
  const guest = await world.addGuest(company);
  const sockets = await Promise.all([1, 2, 3, 4].map(() => chat(t, guest.token)));
  const acks = await Promise.all(sockets.map(({ send }) => send(guest.id, 'Once', 'same')));
  assert.equal(new Set(acks.map(({ id, sentAt }) => id + sentAt)).size, 1);
  await (await chat(t, company.hostToken)).send(guest.id, 'Another sender may use it too', 'same');
  assert.equal((await wholeThread(world, guest.token, guest)).length, 2);
});

test('messages sent without waiting keep their order', async (t) => {
  const guest = await world.addGuest(company);
  const { send } = await chat(t, guest.token);
  const texts = Array.from({ length: 50 }, (_, index) => `Number ${index}`);
  await Promise.all(texts.map((text) => send(guest.id, text)));
  assert.deepEqual(bodies(await wholeThread(world, guest.token, guest)), texts);
});

test('a cursor misses nothing while both sides write at once', async () => {
  const guest = await world.addGuest(company);
  const writing = Promise.all(
    Array.from({ length: 40 }, (_, n) => say(world, n % 2 ? guest.token : company.hostToken, guest, `${n}`)),
  );
  const seen = [];
  let cursor = '';
  await until(async () => {
    const next = await page(guest, `since=${cursor}&limit=7`);
    seen.push(...next.items);
    cursor = next.cursor;
    return seen.length >= 40;
  });
  assert.deepEqual(
    seen,
    (await writing).sort((a, b) => a.seq - b.seq),
  );
});

test('history pages backwards from the latest message', async () => {
  const guest = await world.addGuest(company);
  assert.deepEqual((await page(guest, 'before=latest')).items, []);
  for (const text of 'abcde') await say(world, guest.token, guest, text);
  const latest = await page(guest, 'before=latest&limit=2');
  assert.deepEqual([bodies(latest.items), latest.hasMore], [['d', 'e'], false]);
  assert.deepEqual(bodies((await page(guest, 'before=4&limit=2')).items), ['b', 'c']);
  assert.deepEqual(bodies((await page(guest, 'before=2&limit=2')).items), ['a']);
  assert.deepEqual(await page(guest, `since=${latest.cursor}`), { ...latest, items: [] });
});

test('a cursor from before a restore starts over, and a made-up one is refused', async () => {
  const guest = await world.addGuest(company);
  await say(world, guest.token, guest, 'Kept');
  const { cursor } = await page(guest, '');
  await server.sql('update feeds set epoch = gen_random_uuid() where membership_id = $1', [guest.id]);
  const again = await page(guest, `since=${cursor}`);
  assert.deepEqual([again.reset, bodies(again.items)], [true, ['Kept']]);
  const refused = await world.request('GET', `/threads/${guest.id}/messages?since=yesterday`, guest);
  assert.deepEqual([refused.status, refused.body.error.field], [400, 'since']);
});

test("the unread count is the host's messages past the guest's mark, which never moves back or ahead", async () => {
  const guest = await world.addGuest(company);
  for (const text of 'abc') await say(world, company.hostToken, guest, text);
  await say(world, guest.token, guest, 'Written before seeing those');
  assert.equal(await unread(guest), 3);
  await read(guest, 2);
  await read(guest, 1);
  assert.equal(await unread(guest), 1);
  await read(guest, 1000);
  await say(world, company.hostToken, guest, 'd');
  assert.deepEqual([await unread(guest), (await page(guest, '')).readSeq], [1, 4]);
});

test('bad input gets an error acknowledgement, and the socket goes on working', async (t) => {
  const guest = await world.addGuest(company);
  const { socket, send } = await chat(t, guest.token);
  const good = { threadId: guest.id, body: 'Fine', clientId: 'c1' };
  const bad = [
    ...['', ' \n\t', '\u200b\u2060', 'x'.repeat(2001), 'a\0b', '\ud83d', 7, null].map((body) => ({
      ...good,
      body,
    })),
    { ...good, clientId: undefined },
    { ...good, clientId: 'x'.repeat(101) },
    { ...good, threadId: 'mine' },
    null,
    'text',
    [good],
    Buffer.from('bytes'),
  ];
  for (const payload of bad) {
    assert.equal((await socket.emitWithAck('message:send', payload)).error.code, 'invalid_request');
  }
  assert.equal((await socket.emitWithAck('message:send')).error.code, 'invalid_request');
  assert.equal((await send(randomUUID(), 'Nobody')).error.code, 'not_found');
  socket.emit('message:send', null);
  assert.equal((await send(guest.id, '😀'.repeat(2000))).seq, 1);
  assert.deepEqual(server.logs, []);
});

test('a flood is refused, and exactly what was acknowledged is stored', async (t) => {
  const guest = await world.addGuest(company);
  const { send } = await chat(t, guest.token);
  const acks = await Promise.all(Array.from({ length: MESSAGES_PER_WINDOW * 5 }, () => send(guest.id, 'Hi')));
  assert.deepEqual([...new Set(acks.flatMap(({ error }) => error?.code ?? []))], ['rate_limited']);
  assert.deepEqual(
    await wholeThread(world, guest.token, guest),
    acks.filter(({ id }) => id),
  );
});

test('an invalid token gets connect_error', async () => {
  await assert.rejects(openChat(server.url, 'made-up'), (error) => error.data.code === 'unauthenticated');
});

test('every event is authorised afresh, even on a socket that nothing cut off', async (t) => {
  const guest = await world.addGuest(company);
  const { send } = await chat(t, guest.token);
  assert.equal((await send(guest.id, 'Allowed')).seq, 1);
  await server.sql("update memberships set status = 'revoked' where id = $1", [guest.id]);
  assert.equal((await send(guest.id, 'Revoked')).error.code, 'not_found');
  await server.sql('delete from sessions where user_id = $1', [guest.user.id]);
  assert.equal((await send(guest.id, 'Signed out')).error.code, 'unauthenticated');
});

test('revocation and sign-out cut sockets off, and a revoked guest cannot be written to', async (t) => {
  const [revoked, leaving] = [await world.addGuest(company), await world.addGuest(company)];
  const sockets = [await chat(t, revoked.token), await chat(t, leaving.token)];
  await world.revoke(company, revoked);
  await world.call('POST', '/auth/sign-out', leaving);
  await until(() => sockets.every(({ socket }) => !socket.connected));
  assert.equal((await (await chat(t, company.hostToken)).send(revoked.id, 'Hello?')).error.code, 'conflict');
});

test('the inbox lists the longest unanswered first, then the newest, over pages', async () => {
  const supplier = await world.createCompany();
  const guests = [];
  for (const displayName of [
    'Answered early',
    'Answered late',
    'Waiting long',
    'Waiting briefly',
    'Silent',
  ]) {
    guests.push(await world.addGuest(supplier, { displayName }));
  }
  for (const [index, guest] of guests.slice(0, 4).entries()) {
    server.clock.advance(1000);
    await say(world, guest.token, guest, 'Question');
    if (index < 2) await say(world, supplier.hostToken, guest, 'Answer');
  }
  server.clock.advance(1000);
  await say(world, guests[2].token, guests[2], 'Still there?');

  const path = `/host/companies/${supplier.id}/threads`;
  const first = await world.asHost(supplier, 'GET', `${path}?limit=3`);
  const second = await world.asHost(supplier, 'GET', `${path}?limit=3&cursor=${first.cursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ displayName }) => displayName),
    ['Waiting long', 'Waiting briefly', 'Answered late', 'Answered early'],
  );
  assert.deepEqual([first.items[0].unread, first.items[0].lastMessage.excerpt], [2, 'Still there?']);
  assert.equal((await world.asHost(supplier, 'GET', `${path}?search=EARLY`)).total, 1);

  const waiting = async () => (await world.asHost(supplier, 'GET', `${path}/unanswered`)).count;
  const answered = (seq) => world.asHost(supplier, 'POST', `/host/threads/${guests[2].id}/answered`, { seq });
  assert.ok((await answered(1)).waitingSince, 'a message the host has not seen goes on waiting');
  assert.equal((await answered(2)).waitingSince, null);
  assert.equal(await waiting(), 1);
  await world.revoke(supplier, guests[3]);
  assert.equal(await waiting(), 0);
});
