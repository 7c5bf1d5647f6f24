import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { openJobs } from './adapters/jobs.js';
import { createLive } from './adapters/live.js';
import { createLocalStorage } from './adapters/local-storage.js';
import { createMailer } from './adapters/mailer.js';
import { createPdfInspector } from './adapters/pdf-inspector.js';
import { createLimiter } from './adapters/rate-limits.js';
import { assertSafeToServe, localUrl } from './config.js';
import { loadFeatures } from './context.js';
import { openConnections } from './db/connections.js';
import { createDatabase } from './db/database.js';
import { migrate } from './db/migrate.js';
import { buildApp } from './http/app.js';
import { serveSockets } from './http/sockets.js';
import { prepareUploads } from './http/upload.js';
import { createLogging } from './logging.js';
import { ensureOperatorToken } from './operator-token.js';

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
  mkdirSync(config.dataDir, { recursive: true, mode: 0o700 });
  const { log, report } = createLogging(config, logTo);

  /** Run last to first, when stopping or when a later step fails. @type {(() => unknown)[]} */
  const closers = [];
  async function close() {
    for (const closer of closers.splice(0).reverse()) await closer();
  }

  try {
    const connections = await openConnections(config, (error) => report(error, 'database'));
    closers.push(connections.close);
    await migrate(connections);
    await prepareUploads(config);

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
      live: createLive(),
      storage: createLocalStorage(join(config.dataDir, 'files')),
      mailer: createMailer(config),
      pdfs: createPdfInspector(),
      createLimiter,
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
