import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

const START_MS = 240_000;

/**
 * The methods of server/test/support/world.js, each returning a promise, on a real server that lasts for the
 * test file. `world.url` is its address.
 */
export const world = {};

let child, exited;

beforeAll(async () => {
  child = fork(join(__dirname, 'worldProcess.mjs'), { execArgv: [], serialization: 'advanced' });
  exited = once(child, 'exit');
  const failed = exited.then(() => Promise.reject(new Error('The test server stopped')));
  const [{ url, methods }] = await Promise.race([once(child, 'message'), failed]);

  const waiting = new Map();
  child.on('message', ({ id, ...reply }) => waiting.get(id)(reply));
  world.url = url;
  for (const method of methods) {
    world[method] = async (...args) => {
      const id = waiting.size;
      const replied = new Promise((resolve) => waiting.set(id, resolve));
      child.send({ id, method, args });
      const { result, error } = await Promise.race([replied, failed]);
      if (error) throw new Error(error);
      return result;
    };
  }
}, START_MS);

afterAll(async () => {
  await world.stop?.();
  if (child.connected) child.disconnect();
  await exited;
});
