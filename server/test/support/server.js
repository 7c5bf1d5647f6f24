import { readConfig } from '../../src/config.js';
import { startServer } from '../../src/server.js';
import { testSettings } from './settings.js';
import { createWorld } from './world.js';

/** Real time plus an offset, so that it keeps running after a test moves it. */
function movableClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    set: (moment) => void (offsetMs = new Date(moment) - Date.now()),
    advance: (ms) => void (offsetMs += ms),
    reset: () => void (offsetMs = 0),
  };
}

/** The real server inside this process, where a test can move its clock and look into its database. It starts `at` a time. */
export async function startTestServer({ env: given, at } = {}) {
  const env = await testSettings(given);
  const clock = movableClock();
  if (at) clock.set(at);
  const logs = [];
  const printed = [];
  const write = (line) => {
    logs.push(line);
    if (process.env.TEST_LOGS) process.stderr.write(line);
  };
  const running = await startServer(readConfig(env), {
    clock,
    print: (text) => printed.push(text),
    logTo: { write },
  });
  const server = {
    ...running,
    env,
    dataDir: env.DATA_DIR,
    operatorToken: env.OPERATOR_TOKEN,
    clock,
    logs,
    printed,
  };

  return {
    ...server,
    world: createWorld(server),
    /** Runs SQL as the owner, who sees every row. */
    sql: (text, values) => running.ctx.db.system(async (tx) => (await tx.client.query(text, values)).rows),
    /** Runs a periodic job now. */
    runJob: (name) =>
      running.ctx.features
        .flatMap((feature) => feature.jobs ?? [])
        .find((job) => job.name === name)
        .run(running.ctx),
  };
}
