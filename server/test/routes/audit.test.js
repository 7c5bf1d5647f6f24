/** Every route by which a host can change something must say so in the audit log. */
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { guestList } from '../host/support.js';
import { say } from '../support/chat.js';
import { startTestServer } from '../support/server.js';
import { callRoute } from './calls.js';
import { createScene, keyOf } from './scene.js';

const server = await startTestServer();
after(() => server.close());
const scene = await createScene(server);

const UNLOGGED = {
  'POST /host/companies/:id/invitations/columns': 'only reads the headings of a file',
  'POST /host/companies/:id/addressing': 'only shows who would receive a document',
  'POST /threads/:id/read': 'moves a bookmark',
  'POST /auth/sign-out': "ends the person's session, which belongs to no company",
  'PUT /me/language': "is the person's own setting",
  'PUT /companies/:id/mail-preference': "is the person's own setting",
  'POST /account/delete-request': "is the person's own request, which hosts see among deletion requests",
  'DELETE /account/delete-request': "takes back the person's own request",
};

/** Where a route's isolation case asks for what is already so, this makes it a real change. */
const CHANGES = {
  'PATCH /host/companies/:id': () => ({ body: { name: 'Renamed Supplier' } }),
  'PATCH /host/memberships/:id': () => ({ body: { displayName: 'Renamed Buyer' } }),
  'PATCH /host/organisations/:id': () => ({ body: { name: 'Renamed Retail' } }),
  'POST /host/companies/:id/invitations/import': () => ({
    form: { file: guestList(['imported@example.com,Imported Buyer,Shop']) },
  }),
  async 'POST /host/memberships/:id/earlier-documents'({ world, company, guest }) {
    const { organisation } = await world.asHost(company, 'GET', `/host/memberships/${guest.id}`);
    return { params: await world.invite(company, { organisation }) };
  },
  async 'POST /host/threads/:id/answered'({ world, guest }) {
    const { seq } = await say(world, guest.token, guest, 'Thank you');
    return { body: { seq } };
  },
};

const writes = server.routes.filter(
  ({ method, access }) => method !== 'GET' && ['host', 'session'].includes(access),
);

/** Only the host's own, since jobs such as erasure add entries at any moment. */
const entries = async () =>
  (
    await server.sql('select count(actor_membership_id) from audit_log where company_id = $1', [
      scene.company.id,
    ])
  )[0].count;

async function entriesAdded(send) {
  const before = await entries();
  await send();
  return (await entries()) - before;
}

for (const route of writes) {
  const excuse = UNLOGGED[keyOf(route)];
  test(`${keyOf(route)} ${excuse ? `is not logged, since it ${excuse}` : 'is logged'}`, async () => {
    const change = { token: scene.company.hostToken, ...(await CHANGES[keyOf(route)]?.(scene)) };
    assert.equal((await callRoute(scene, route, { around: entriesAdded, change })) > 0, !excuse);
  });
}

test('every exception names a route', () => {
  const keys = writes.map(keyOf);
  for (const key of Object.keys({ ...UNLOGGED, ...CHANGES })) assert.ok(keys.includes(key), key);
});
