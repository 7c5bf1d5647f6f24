import { Refusal } from '@shared-compliance/contract/errors';
import { cutOff } from '@shared-compliance/contract/evidence';
import { membershipIn } from '../../db/database.js';
import { selectCites } from '../citations/queries.js';
import { ensureKey } from '../signing/service.js';
import { selectSentVersions } from '../versions/guest-queries.js';
import { openingOf, pdfsOf, recordsOf } from './bundle/contents.js';
import { streamZip } from './bundle/zip.js';
import { holdingAt } from './holding.js';
import * as queries from './queries.js';

/**
 * @import { Language } from '@shared-compliance/contract/fields'
 * @import { Context } from '../../context.js'
 * @import { CallerTx } from '../../db/database.js'
 * @import { StoredHolding } from './holding.js'
 * @typedef {{ asOf: string, until: string, companyId: string, parties: queries.Parties, createdAt: Date }} Occasion
 * @typedef {Occasion & { items: StoredHolding[], takenBack: number }} Evidence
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

/** @param {CallerTx} tx @param {Occasion} occasion @param {{ id: string }[]} documents */
async function readHoldings(tx, { companyId, parties, until }, documents) {
  const ids = documents.map(({ id }) => id);
  const standings = await queries.selectStandings(tx, ids);
  const sent = byDocument(await selectSentVersions(tx, parties.membershipId, ids));
  const cites = byDocument(await selectCites(tx, companyId, ids, until));
  return standings.flatMap((document) => {
    const versions = sent.get(document.id);
    return versions ? [holdingAt(document, versions, cites.get(document.id) ?? [], until)] : [];
  });
}

/** @param {CallerTx} tx @param {string} companyId @param {string} [asOf] @returns {Promise<Occasion>} */
async function occasionOf(tx, companyId, asOf) {
  const parties = await queries.findParties(tx, membershipIn(tx.caller, companyId));
  const moment = cutOff(asOf, parties.timeZone, tx.now);
  if (!moment) throw new Refusal('invalid_request', 'asOf must not be in the future', 'asOf');
  return { ...moment, companyId, parties, createdAt: tx.now };
}

/** A cursor is the first page's moment in milliseconds, a dot, and a place in the list. @param {string} cursor */
function readCursor(cursor) {
  const [, ms, place] = /^(\d{1,13})\.(.+)$/.exec(cursor) ?? [];
  if (!place) throw new Refusal('invalid_request', 'cursor must be the cursor of an earlier page', 'cursor');
  return { moment: new Date(Number(ms)).toISOString(), place };
}

/** @param {AsCaller} asCaller @param {string} companyId @param {{ asOf?: string, cursor?: string, limit: number }} query */
export const holdingsOf = (asCaller, companyId, { asOf, cursor, limit }) =>
  asCaller(async (tx) => {
    const from = cursor === undefined ? undefined : readCursor(cursor);
    const occasion = await occasionOf(tx, companyId, from?.moment ?? asOf);
    const { parties, until } = occasion;
    const page = await queries.selectHeldPage(tx, parties.membershipId, until, {
      cursor: from?.place,
      limit,
    });
    return {
      asOf: occasion.asOf,
      until,
      ...(await queries.countHeld(tx, parties.membershipId, until)),
      items: await readHoldings(tx, occasion, page.items),
      cursor: page.cursor && `${Date.parse(until)}.${page.cursor}`,
      hasMore: page.hasMore,
    };
  });

/**
 * Each batch's PDFs are sent as soon as it is read, and the records that vouch for them last. The download
 * therefore starts at once and keeps moving, however many documents there are.
 * @param {Context} ctx @param {AsCaller} asCaller @param {string} companyId @param {{ asOf?: string, language?: Language }} query
 */
export async function bundleOf({ db, config, storage, report }, asCaller, companyId, { asOf, language }) {
  const { occasion, addressed } = await asCaller(async (tx) => {
    const occasion = await occasionOf(tx, companyId, asOf);
    return {
      occasion,
      addressed: await queries.selectAddressed(tx, occasion.parties.membershipId, occasion.until),
    };
  });
  const key = await db.system(ensureKey);

  async function* parts() {
    yield { records: openingOf(key) };
    /** @type {StoredHolding[]} */
    const items = [];
    for (let start = 0; start < addressed.length; start += BATCH_SIZE) {
      const batch = await asCaller((tx) =>
        readHoldings(tx, occasion, addressed.slice(start, start + BATCH_SIZE)),
      );
      yield { pdfs: pdfsOf(batch, items.length) };
      items.push(...batch);
    }
    const evidence = { ...occasion, items, takenBack: addressed.length - items.length };
    const issuer = { key, server: config.publicUrl, language: language ?? occasion.parties.language ?? 'en' };
    yield { records: recordsOf(evidence, issuer) };
  }
  const zip = streamZip(storage, parts(), occasion.createdAt, (error) => report(error, 'evidence bundle'));
  return { asOf: occasion.asOf, zip };
}
