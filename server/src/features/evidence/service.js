import { Refusal } from '@shared-compliance/contract/errors';
import { cutOff } from '@shared-compliance/contract/evidence';
import { membershipIn } from '../../db/database.js';
import { selectCites } from '../citations/queries.js';
import { ensureKey } from '../signing/service.js';
import { selectSentVersions } from '../versions/guest-queries.js';
import { contentsOf } from './bundle/contents.js';
import { streamZip } from './bundle/zip.js';
import { holdingAt, latestSentFirst } from './holding.js';
import * as queries from './queries.js';

/**
 * @import { Language } from '@shared-compliance/contract/fields'
 * @import { Context } from '../../context.js'
 * @import { CallerTx } from '../../db/database.js'
 * @typedef {<T>(work: (tx: CallerTx) => Promise<T>) => Promise<T>} AsCaller
 */

// History is append-only, so a fixed moment reads the same from each of these short transactions.
const BATCH_SIZE = 250;

/** @template {{ documentId: string }} Row @param {Row[]} rows */
function byDocument(rows) {
  /** @type {Map<string, Row[]>} */
  const groups = new Map();
  for (const row of rows) groups.set(row.documentId, [...(groups.get(row.documentId) ?? []), row]);
  return groups;
}

/** @param {CallerTx} tx @param {string} companyId @param {string} membershipId @param {string[]} ids @param {string} until */
async function readBatch(tx, companyId, membershipId, ids, until) {
  const addressed = await queries.selectAddressedAt(tx, membershipId, ids, until);
  const sent = byDocument(await selectSentVersions(tx, membershipId, ids));
  const cites = byDocument(await selectCites(tx, companyId, ids, until));
  return addressed.map((document) => {
    if (document.id === null) return null;
    const versions = sent.get(document.id);
    return versions ? holdingAt(document, versions, cites.get(document.id) ?? [], until) : null;
  });
}

/** @param {AsCaller} asCaller @param {string} companyId @param {string} [asOf] */
export async function holdingsOf(asCaller, companyId, asOf) {
  const { parties, everSent, now } = await asCaller(async (tx) => {
    const parties = await queries.findParties(tx, membershipIn(tx.caller, companyId));
    return { parties, everSent: await queries.selectEverSent(tx, parties.membershipId), now: tx.now };
  });
  const moment = cutOff(asOf, parties.timeZone, now);
  if (!moment) throw new Refusal('invalid_request', 'asOf must not be in the future', 'asOf');

  const found = [];
  for (let start = 0; start < everSent.length; start += BATCH_SIZE) {
    const ids = everSent.slice(start, start + BATCH_SIZE).map(({ id }) => id);
    found.push(
      ...(await asCaller((tx) => readBatch(tx, companyId, parties.membershipId, ids, moment.until))),
    );
  }
  const items = found.filter((holding) => holding !== null).sort(latestSentFirst);
  return { ...moment, companyId, parties, createdAt: now, items, takenBack: found.length - items.length };
}

/** @typedef {Awaited<ReturnType<typeof holdingsOf>>} Evidence */

/**
 * Everything is read from the database before the first byte is sent.
 * @param {Context} ctx @param {AsCaller} asCaller @param {string} companyId @param {{ asOf?: string, language?: Language }} query
 */
export async function bundleOf({ db, config, storage, report }, asCaller, companyId, { asOf, language }) {
  const evidence = await holdingsOf(asCaller, companyId, asOf);
  const contents = contentsOf(evidence, {
    key: await db.system(ensureKey),
    server: config.publicUrl,
    language: language ?? evidence.parties.language ?? 'en',
  });
  const zip = streamZip(storage, contents, evidence.createdAt, (error) => report(error, 'evidence bundle'));
  return { asOf: evidence.asOf, zip };
}
