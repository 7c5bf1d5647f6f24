/** Counts the statements that each request sends to the database. */
import assert from 'node:assert/strict';
import { AsyncLocalStorage } from 'node:async_hooks';
import { after, test } from 'node:test';
import { startTestServer } from '../support/server.js';
import { callableRoutes, callRoute } from './calls.js';
import { growScene } from './grow.js';
import { createScene, keyOf } from './scene.js';

const server = await startTestServer();
after(() => server.close());

// Jobs use the database at the same time, so a statement counts only if a request led to it.
const served = new AsyncLocalStorage();
let measuring;

const http = server.app.server;
const emit = http.emit.bind(http);
http.emit = (event, ...rest) =>
  event === 'request' ? served.run(measuring, emit, event, ...rest) : emit(event, ...rest);

const { connections } = server.ctx.db;
const { use } = connections;
connections.use = (role, work) => {
  const tally = served.getStore();
  return use(role, (client) => {
    if (!tally) return work(client);
    const query = (...args) => (tally.trips++, client.query(...args));
    return work(Object.create(client, { query: { value: query } }));
  });
};

async function count(send) {
  const tally = (measuring = { trips: 0 });
  await send().finally(() => (measuring = undefined));
  return tally.trips;
}

// In both, every list fits one page, and each of the overview's short lists is cut off.
const [fewer, more] = [await createScene(server), await createScene(server)];
await growScene(fewer, 60);
await growScene(more, 90);

const ONE_TRIP = [
  'GET /companies/:id/documents',
  'POST /documents/:id/read',
  'GET /threads/:id/messages',
  'POST /threads/:id/messages',
];
// It answers before it looks the address up, so its statements race with the reply.
const UNCOUNTED = ['POST /auth/link'];

for (const route of callableRoutes(server).filter((route) => !UNCOUNTED.includes(keyOf(route)))) {
  const single = ONE_TRIP.includes(keyOf(route));
  test(`${keyOf(route)} takes ${single ? 'one round trip' : 'no more round trips for more rows'}`, async () => {
    const few = await callRoute(fewer, route, { around: count });
    const many = await callRoute(more, route, { around: count });
    if (single) assert.deepEqual([few, many], [1, 1]);
    else assert.ok(many <= few, `${few} round trips became ${many}`);
  });
}

test('the routes that take one round trip exist', () => {
  for (const key of ONE_TRIP) assert.ok(server.routes.map(keyOf).includes(key), key);
});
