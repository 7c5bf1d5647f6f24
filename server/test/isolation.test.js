/**
 * Calls every route as everyone who must not get through, and then as the one who may.
 *
 * Each file in isolation/ exports `cases`, keyed by "METHOD /path", and may export `prepare(scene)` to add
 * to the scene. Put `scene.secret` in whatever text it stores. A case is 'public', or:
 *   request(scene)  resolves to {params, query, body, form}; it makes afresh whatever the call uses up
 *   own             the route serves any session its own data: others may succeed, and must see no secret
 *   colleagues      the same, for other guests of this company only
 *   endsSession     succeeding ends the caller's session
 */
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { pathOf } from '@shared-compliance/contract/route';
import { cases, createScene, keepingSessions, keyOf } from './routes/scene.js';
import { startTestServer } from './support/server.js';

const server = await startTestServer();
after(() => server.close());
const { world } = server;

const scene = await createScene(server);
const { secret, company, guest, colleague, revoked, document } = scene;
const rival = await world.createCompany({ name: 'Rival' });
const outsider = await world.addGuest(rival);

const PEOPLE = {
  'no one': {},
  'a made-up token': { token: 'made-up' },
  "another company's guest": outsider,
  'another guest of the company': colleague,
  'a revoked guest': revoked,
  "another company's host": { token: rival.hostToken },
  'the guest': guest,
  'the host': { token: company.hostToken },
  'the operator': { token: server.operatorToken },
};
const ENTITLED = {
  guest: ['the guest'],
  host: ['the host'],
  session: ['the guest', 'the host'],
  operator: ['the operator'],
};

test('every route has a case, and every case a route', () => {
  assert.deepEqual(Object.keys(cases).sort(), server.routes.map(keyOf).sort());
});

test('nothing is served outside the contract but pages and documents that are the same for everyone', () => {
  const inContract = new Set(server.routes.map(keyOf));
  const others = server.served.filter((key) => !inContract.has(key) && !key.startsWith('HEAD '));
  const OPEN = /^GET \/(|app(\/\*)?|console(\/\*)?|sign-in|healthz|openapi\.json)$/;
  assert.deepEqual(
    others.filter((key) => !OPEN.test(key)),
    [],
  );
});

for (const route of server.routes.filter((route) => cases[keyOf(route)])) {
  test(`${keyOf(route)} serves only those it is for`, async () => {
    const rule = cases[keyOf(route)];
    assert.equal(rule === 'public', route.access === 'public', 'a case is public exactly when its route is');
    if (rule === 'public') return;

    const { params, query, ...payload } = (await rule.request?.(scene)) ?? {};
    const path = `${pathOf(route, params)}?${new URLSearchParams(query)}`;
    const send = (name) => {
      const attempt = () => world.request(route.method, path, { ...payload, token: PEOPLE[name].token });
      return rule.endsSession ? keepingSessions(server, attempt) : attempt();
    };

    const entitled = ENTITLED[route.access];
    for (const name of Object.keys(PEOPLE).filter((name) => !entitled.includes(name))) {
      const { status, body } = await send(name);
      const hasSession = !['no one', 'a made-up token', 'the operator'].includes(name);
      const maySucceed =
        hasSession && (rule.own || (rule.colleagues && name === 'another guest of the company'));
      if (!(maySucceed && status < 300)) assert.ok([401, 403, 404].includes(status), `${name} got ${status}`);
      if (name === 'the guest' || name === 'the host') assert.ok(status >= 400, `${name} crossed scopes`);

      const text = Buffer.isBuffer(body) ? body.toString('latin1') : JSON.stringify(body);
      for (const mark of [secret, guest.id, guest.email, guest.user.id, document.id]) {
        assert.ok(!text.includes(mark), `${name} saw ${mark}`);
      }
    }
    for (const name of entitled) {
      const { status, body } = await send(name);
      assert.ok(status < 300, `${name} got ${status}: ${JSON.stringify(body)}`);
    }
  });
}
