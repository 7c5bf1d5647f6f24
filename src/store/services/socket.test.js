import { once } from 'node:events';
import { createServer } from 'node:http';
import { Server } from 'socket.io';
import { until } from '../../../test/support/until';
import { createSocket } from './socket';

let server, socket, heard, refusals;
const next = (event) => new Promise((resolve) => socket.on(event, resolve));
const connect = (token) => Promise.all([next('connect'), socket.connect(token)]);

beforeEach(async () => {
  const http = createServer();
  heard = [];
  refusals = 0;
  server = new Server(http);
  server
    .use(({ handshake }, proceed) =>
      proceed(handshake.auth.token === 'bad' ? new Error(`${++refusals}`) : undefined),
    )
    .on('connection', (client) =>
      client.on('say', (text, acknowledge) => {
        heard.push([client.handshake.auth.token, text]);
        if (text !== 'unanswered') acknowledge(text.toUpperCase());
      }),
    );
  await once(http.listen(0, '127.0.0.1'), 'listening');
  socket = createSocket({ serverUrl: `http://127.0.0.1:${http.address().port}` });
});
afterEach(() => {
  socket.disconnect();
  return server.close();
});

test('what is said without a connection fails at once, and is never sent later', async () => {
  expect(await socket.emit('say', 'early')).toEqual({ ok: false, code: 'offline' });
  await connect('a');
  expect(await socket.emit('say', 'now')).toEqual({ ok: true, data: 'NOW' });
  expect(heard).toEqual([['a', 'now']]);
});

test('an acknowledgement that does not come is a failure', async () => {
  await connect('a');
  expect(await socket.emit('say', 'unanswered', 20)).toEqual({ ok: false, code: 'offline' });
});

test('it connects again after a refusal, after a cut, and as another session', async () => {
  await Promise.all([next('connect_error'), socket.connect('bad')]);
  socket.connect('bad');
  await until(() => refusals === 2);

  await connect('a');
  await Promise.all([next('disconnect'), server.disconnectSockets()]);
  await connect('a');
  await connect('b');
  await socket.emit('say', 'hello');
  expect(heard).toEqual([['b', 'hello']]);
});
