/** Runs the real server and its test world outside Jest, whose React Native globals have no working fetch. */
import { createWorld, spawnServer, uniqueEmail } from '../../server/test/support/index.js';

process.on('disconnect', () => process.exit());

const server = await spawnServer();
const methods = { ...createWorld(server), uniqueEmail, stop: () => server.stop('SIGKILL') };

process.on('message', async ({ id, method, args }) => {
  try {
    process.send({ id, result: await methods[method](...args) });
  } catch (error) {
    process.send({ id, error: error.message });
  }
});
process.send({ url: server.url, methods: Object.keys(methods) });
