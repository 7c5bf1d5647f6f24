import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { OPEN_REQUESTS_MAX } from '@shared-compliance/contract/requests';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(() => server.close());
const { world } = server;
const company = await world.createCompany();
const path = `/companies/${company.id}/requests`;

const ask = (guest, fields) =>
  world.request('POST', path, {
    token: guest.token,
    body: { type: 'test_result', title: 'Migration test', ...fields },
  });
const answer = (request, action, body) =>
  world.request('POST', `/host/requests/${request.id}/${action}`, { token: company.hostToken, body });
const own = async (guest) => (await world.call('GET', path, guest)).items;
const open = async (guest) =>
  (await world.asHost(company, 'GET', `/host${path}?status=open`)).items.filter(
    (one) => one.membershipId === guest.id,
  );

test('fulfilling a request sends the document, and both sides see its state', async () => {
  const guest = await world.addGuest(company, { displayName: 'Buyer', organisation: 'Retail' });
  const { body: request } = await ask(guest, { note: 'For lot 7' });
  assert.deepEqual(
    (await open(guest)).map((one) => [one.id, one.displayName, one.organisation, one.note]),
    [[request.id, 'Buyer', 'Retail', 'For lot 7']],
  );

  const document = await world.publish(company, [await world.invite(company)]);
  const fulfilled = await answer(request, 'fulfil', { documentId: document.id });
  assert.equal(fulfilled.body.documentTitle, document.title);
  assert.deepEqual((await answer(request, 'fulfil', { documentId: document.id })).body, fulfilled.body);
  assert.deepEqual(
    (await own(guest)).map((one) => [one.status, one.documentId]),
    [['fulfilled', document.id]],
  );
  assert.deepEqual(await world.call('GET', `/documents/${document.id}/file`, guest), document.file);
  assert.deepEqual(await open(guest), []);
  assert.equal((await answer(request, 'decline', { reason: 'No' })).status, 409);
});

test('declining needs a reason, which the guest is shown', async () => {
  const guest = await world.addGuest(company);
  const { body: request } = await ask(guest);
  assert.equal((await answer(request, 'decline', { reason: ' ' })).status, 400);
  await answer(request, 'decline', { reason: 'We do not make this product.' });
  assert.deepEqual(
    (await own(guest)).map((one) => [one.status, one.declineReason]),
    [['declined', 'We do not make this product.']],
  );
  assert.equal((await world.request('POST', `/requests/${request.id}/cancel`, guest)).status, 409);
});

test('a cancelled request cannot be fulfilled, nor an open one with a withdrawn document', async () => {
  const guest = await world.addGuest(company);
  const document = await world.publish(company, [await world.invite(company)]);
  const { body: cancelled } = await ask(guest);
  await world.call('POST', `/requests/${cancelled.id}/cancel`, guest);
  assert.equal((await answer(cancelled, 'fulfil', { documentId: document.id })).status, 409);
  assert.equal((await world.request('GET', `/documents/${document.id}`, guest)).status, 404);

  await world.withdraw(company, document);
  assert.equal((await answer((await ask(guest)).body, 'fulfil', { documentId: document.id })).status, 409);
  assert.equal((await open(guest)).length, 1);
});

test("a renewal names one of the guest's own documents", async () => {
  const guest = await world.addGuest(company);
  const [mine, theirs] = [
    await world.publish(company, [guest]),
    await world.publish(company, [await world.invite(company)]),
  ];
  assert.equal((await ask(guest, { renewsId: mine.id })).body.renewsId, mine.id);
  const refused = await ask(guest, { renewsId: theirs.id });
  assert.equal(refused.status, 400);
  assert.deepEqual(refused.body, (await ask(guest, { renewsId: randomUUID() })).body);
});

test('a repeated request counts once, open ones are limited, and revoking the guest closes them', async () => {
  const guest = await world.addGuest(company);
  const clientId = randomUUID();
  const [first, again] = await Promise.all([ask(guest, { clientId }), ask(guest, { clientId })]);
  assert.equal(again.body.id, first.body.id);
  for (let count = 1; count < OPEN_REQUESTS_MAX; count++) assert.equal((await ask(guest)).status, 201);
  assert.match((await ask(guest)).body.error.message, /at most 50 open requests/);

  await world.revoke(company, guest);
  assert.deepEqual(await open(guest), []);
});
