import { readdirSync } from 'node:fs';

/**
 * @import { Socket } from 'socket.io'
 * @import { Job } from './adapters/jobs.js'
 * @import { Caller, Credential, Tx } from './db/database.js'
 * @import { Router } from './http/router.js'
 */

/**
 * What features are given to work with.
 * @typedef {object} Context
 * @property {import('./config.js').Config} config
 * @property {{ now(): Date }} clock
 * @property {import('pino').Logger} log
 * @property {(error: unknown, where: string) => void} report Logs an unexpected error, without its message.
 * @property {(text: string) => void} print Speaks to whoever started the server.
 * @property {string} operatorToken
 * @property {import('./db/database.js').Database} db
 * @property {import('./adapters/jobs.js').Jobs} jobs
 * @property {import('./adapters/live.js').Live} live
 * @property {import('./adapters/storage.js').Storage} storage
 * @property {import('./adapters/mailer.js').Mailer} mailer
 * @property {import('./adapters/pdf-inspector.js').PdfInspector} pdfs
 * @property {ReturnType<typeof import('./adapters/rate-limits.js').limiterFactory>} createLimiter
 * @property {import('./adapters/metrics.js').Metrics} metrics
 * @property {Feature[]} features
 */

/**
 * The default export of each features/<name>/index.js.
 * @typedef {object} Feature
 * @property {(router: Router, ctx: Context) => void} [routes]
 * @property {Job[]} [jobs]
 * @property {(socket: Socket, who: { credential: Credential, caller: Caller }, ctx: Context) => void} [socket]
 *   `caller` is as it was on connecting. Each event must go through `db.as(credential)` again.
 * @property {(ctx: Context, tx: Tx, membership: { id: string, companyId: string }) => Promise<unknown>} [onRevoke]
 *   Runs in the transaction that revokes a membership.
 * @property {(ctx: Context, demo: import('./demo/seed.js').Demo) => Promise<unknown>} [demo] Runs at each start of the demo.
 * @property {(ctx: Context) => Promise<unknown>} [started] Runs once the server listens.
 * @property {(ctx: Context) => Promise<unknown>} [stopping] Runs after the last request, while the database is open.
 */

/** @returns {Promise<Feature[]>} */
export function loadFeatures() {
  const folder = new URL('./features/', import.meta.url);
  const names = readdirSync(folder).filter((name) => !name.startsWith('.'));
  return Promise.all(
    names.map(async (name) => (await import(new URL(`${name}/index.js`, folder).href)).default),
  );
}
