import { openJobs } from './adapters/jobs.js';
import { openLive } from './adapters/live.js';

import { createMailer } from './adapters/mailer.js';
import { createMetrics } from './adapters/metrics.js';
import { createPdfInspector } from './adapters/pdf-inspector.js';
import { limiterFactory } from './adapters/rate-limits.js';
import { openStorage } from './adapters/storage.js';
import { assertSafeToServe, localUrl } from './config.js';
import { loadFeatures } from './context.js';
import { openConnections } from './db/connections.js';
import { createDatabase } from './db/database.js';
import { migrate } from './db/migrate.js';
import { assertRequestsAreConfined } from './db/request-role.js';
import { buildApp } from './http/app.js';
import { serveSockets } from './http/sockets.js';

import { createLogging } from './logging.js';
import { ensureOperatorToken } from './operator-token.js';
import { prepareDataFolder } from './scratch.js';

/**
 * @import { Config } from './config.js'
 * @import { Context } from './context.js'
 */

/**
 * Opens everything that the settings name, and listens.
 * @param {Config} config
 * @param {Partial<Pick<Context, 'clock' | 'print'>> & { logTo?: import('pino').DestinationStream }} [options]
 */
export async function startServer(
  config,
  { clock = { now: () => new Date() }, print = console.log, logTo } = {},
) {
  assertSafeToServe(config);
  await prepareDataFolder(config);
  const metrics = createMetrics();
  const { log, report } = createLogging(config, metrics, logTo);

  /** Run last to first, when stopping or when a later step fails. @type {(() => unknown)[]} */
  const closers = [];
  async function close() {
    for (const closer of closers.splice(0).reverse()) await closer();
  }

  try {
    const connections = await openConnections(config, (error) => report(error, 'database'));
    closers.push(connections.close);
    await migrate(connections);
    await assertRequestsAreConfined(connections);
    const storage = await openStorage(config);
    closers.push(() => storage.close?.());
    const live = await openLive(config, (error) => report(error, 'live'));
    closers.push(live.close);

    /** @type {Context} */
    const ctx = {
      config,
      clock,
      log,
      report,
      print,
      operatorToken: ensureOperatorToken(config),
      db: createDatabase(connections, clock),
      features: await loadFeatures(),
      live,
      storage,
      metrics,
      mailer: createMailer(config),
      pdfs: createPdfInspector(),
      createLimiter: limiterFactory(config, connections),
      jobs: await openJobs(connections, report),
    };
    closers.push(ctx.mailer.close, ctx.pdfs.close, ctx.jobs.stop);
    closers.push(() => Promise.all(ctx.features.map((feature) => feature.stopping?.(ctx))));

    const { app, routes, served } = await buildApp(ctx);
    serveSockets(app, ctx);
    closers.push(() => app.close());
    await app.listen({ port: config.port, host: config.host });

    const { port } = /** @type {import('node:net').AddressInfo} */ (app.server.address());
    const url = localUrl(config.host, port);
    // PORT=0 asks the system for any free port, which is known only now.
    if (new URL(config.publicUrl).port === '0') config.publicUrl = url;

    ctx.jobs.start(
      ctx,
      ctx.features.flatMap((feature) => feature.jobs ?? []),
    );
    for (const feature of ctx.features) await feature.started?.(ctx);
    return { url, ctx, app, routes, served, close };
  } catch (error) {
    await close();
    throw error;
  }
}
