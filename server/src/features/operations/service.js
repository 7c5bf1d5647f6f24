import { createHash } from 'node:crypto';
import { Refusal } from '@shared-compliance/contract/errors';
import { Gauge, Registry } from 'prom-client';
import { audit } from '../../db/audit.js';
import { requireCompany } from '../operator/service.js';
import * as queries from './queries.js';

/**
 * @import { Context } from '../../context.js'
 * @import { Tx } from '../../db/database.js'
 */

const DOCUMENTS_PER_CHECK = 20;

/** The queue is the same for every worker, so it is read once. In an outage it is left out. @param {Context} ctx */
export async function queueMetrics({ db }) {
  const registry = new Registry();
  const jobs = new Gauge({
    name: 'jobs',
    help: 'Jobs that are waiting or have given up',
    labelNames: ['state'],
    registers: [registry],
  });
  for (const { state, count } of await db.system(queries.countJobs).catch(() => []))
    jobs.set({ state }, count);
  return registry.metrics();
}

/** @param {Tx} tx @param {string} companyId @param {number} [quotaBytes] */
export async function quotaOf(tx, companyId, quotaBytes) {
  await requireCompany(tx, companyId);
  return queries.upsertQuota(tx, companyId, quotaBytes);
}

/** @param {Tx} tx @param {string} companyId @param {number} megabytes */
export async function changeQuota(tx, companyId, megabytes) {
  const quota = await quotaOf(tx, companyId, megabytes * 2 ** 20);
  await audit(tx, companyId, 'company.quota_changed', companyId, { megabytes });
  return quota;
}

/** @param {Context} ctx @param {string} fileKey */
async function hashOf({ storage }, fileKey) {
  const hash = createHash('sha256');
  for await (const chunk of await storage.read(fileKey)) hash.update(chunk);
  return hash.digest('hex');
}

/** @param {Context} ctx @param {string | null} [after] */
export async function checkFiles(ctx, after) {
  const files = await ctx.db.system((tx) => queries.filesAfter(tx, after, DOCUMENTS_PER_CHECK));
  const faults = [];
  for (const { sha256, ...file } of files) {
    const found = await hashOf(ctx, file.fileKey).catch(() => undefined);
    if (found !== sha256)
      faults.push({
        ...file,
        fault: found ? /** @type {const} */ ('altered') : /** @type {const} */ ('unreadable'),
      });
  }
  return { checked: files.length, faults, after: files.at(-1)?.documentId ?? null };
}

/**
 * Access ends first and the company's own row goes last, so a close that is interrupted can be repeated.
 * @param {Context} ctx @param {string} companyId @param {string} name
 */
export async function close(ctx, companyId, name) {
  await ctx.db.system(async (tx) => {
    if ((await requireCompany(tx, companyId)).name !== name) {
      throw new Refusal('invalid_request', "name must be the company's name, exactly", 'name');
    }
    ctx.live.revoked(tx, companyId, await queries.revokeEveryone(tx, companyId));
    ctx.live.sessionsEnded(tx, await queries.deleteKeys(tx, companyId));
  });
  await ctx.storage.removeCompany(companyId);
  await ctx.db.system((tx) => queries.deleteCompany(tx, companyId));
}
