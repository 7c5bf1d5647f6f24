import { once } from 'node:events';
import { io } from 'socket.io-client';
import { startPostgres } from '../../scripts/postgres.mjs';
import { createWorld, spawnServer } from '../../server/test/support/index.js';

/** A durable PostgreSQL whose owner is no superuser, removed when the test ends. */
export async function postgresFor(t) {
  const postgres = await startPostgres();
  t.after(() => postgres.remove());
  return postgres;
}

/** A server and its world, killed when the test ends. */
export async function serve(t, env, worldOptions) {
  const server = await spawnServer({ env });
  t.after(() => server.stop('SIGKILL'));
  return { ...server, world: createWorld({ ...server, ...worldOptions }) };
}

/** A company, a guest and a document sent to them. */
export async function sceneIn(world) {
  const company = await world.createCompany();
  const guest = await world.addGuest(company);
  return { company, guest, document: await world.publish(company, [guest]) };
}

/** A connected socket. `heard` lists its events as `[name, payload]`. */
export async function connect(t, { url }, token, options) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    ...options,
  });
  t.after(() => socket.close());
  const heard = [];
  socket.onAny((...event) => heard.push(event));
  await Promise.race([
    once(socket, 'connect'),
    once(socket, 'connect_error').then(([error]) => Promise.reject(error)),
  ]);
  return Object.assign(socket, { heard });
}

/** Every item of a paged list. */
export async function everyItem(world, path, token) {
  const items = [];
  for (let since = '', hasMore = true; hasMore;) {
    const page = await world.call('GET', `${path}?limit=1000${since}`, { token });
    items.push(...page.items);
    [since, hasMore] = [`&since=${page.cursor}`, page.hasMore];
  }
  return items;
}
