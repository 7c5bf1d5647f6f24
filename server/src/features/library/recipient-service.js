import { stringify } from 'csv-stringify/sync';
import { audit } from '../../db/audit.js';
import { batchesOf } from '../../db/batches.js';
import { hostedFile, requirePublished, resolveRecipients } from '../documents/host-service.js';
import { sendReminderMail } from './jobs.js';
import * as queries from './recipient-queries.js';

/**
 * @import { Addressee } from '@shared-compliance/contract/host/library'
 * @import { Context } from '../../context.js'
 * @import { Tx } from '../../db/database.js'
 * @import { Transact } from '../documents/delivery-service.js'
 * @import { Addressing } from '../documents/host-service.js'
 */

const { compare } = new Intl.Collator('en');

/**
 * Looks people up in short transactions, and sorts them by organisation, then name.
 * @template {Addressee} T
 * @param {Transact} transact @param {string[]} membershipIds @param {(tx: Tx, batch: string[]) => Promise<T[]>} select
 */
async function peopleOf(transact, membershipIds, select) {
  /** @type {T[]} */
  const people = [];
  for (const batch of batchesOf(membershipIds)) people.push(...(await transact((tx) => select(tx, batch))));
  return people.sort(
    (a, b) => compare(a.organisation, b.organisation) || compare(a.displayName, b.displayName),
  );
}

/** Resolves the addressing as publishing does, except that nobody chosen is an empty list. @param {Transact} transact @param {string} companyId @param {Addressing} addressing */
export async function preview(transact, companyId, addressing) {
  const nobody = addressing.membershipIds.length + addressing.organisationIds.length === 0;
  const ids = await transact(async (tx) => (nobody ? [] : resolveRecipients(tx, companyId, addressing)));
  return { items: await peopleOf(transact, ids, queries.selectAddressees) };
}

/** @param {Tx} tx @param {string} documentId @param {queries.RecipientQuery} query */
export async function list(tx, documentId, query) {
  await hostedFile(tx, documentId);
  const counts = { opened: 0, opened_earlier: 0, unopened: 0 };
  for (const { state, count } of await queries.countByState(tx, documentId, query.search))
    counts[state] = count;
  const total = query.state ? counts[query.state] : counts.opened + counts.opened_earlier + counts.unopened;
  return { ...(await queries.selectRecipients(tx, documentId, query)), counts, total };
}

const STATE_NAMES = {
  opened: 'Opened',
  opened_earlier: 'Opened only an earlier version',
  unopened: 'Not opened',
};
const CSV_COLUMNS = {
  title: 'Document',
  version: 'Version',
  organisation: 'Organisation',
  displayName: 'Name',
  email: 'E-mail',
  state: 'State',
  sentAt: 'Sent (UTC)',
  openedAt: 'Opened (UTC)',
  openedVersion: 'Newest version opened',
  remindedAt: 'Reminded (UTC)',
  access: 'Access',
};

/** @param {Transact} transact @param {string} documentId */
export async function exportCsv(transact, documentId) {
  const { title, ids } = await transact(async (tx) => {
    const document = await hostedFile(tx, documentId);
    await audit(tx, document.companyId, 'document.recipients_exported', documentId);
    return {
      title: document.title,
      ids: (await queries.recipientIds(tx, documentId)).map((row) => row.membershipId),
    };
  });
  const people = await peopleOf(transact, ids, (tx, batch) => queries.recipientsAmong(tx, documentId, batch));
  const rows = people.map((person) => ({
    ...person,
    title,
    state: STATE_NAMES[person.state],
    access: person.revoked ? 'Revoked' : person.joined ? 'Joined' : 'Invited',
  }));
  // Excel reads UTF-8 only after a byte-order mark.
  const format = { bom: true, quoted_string: true, escape_formulas: true, record_delimiter: '\r\n' };
  return { title, csv: stringify(rows, { ...format, header: true, columns: CSV_COLUMNS }) };
}

/** @param {Context} ctx @param {Transact} transact @param {string} documentId @param {string[]} [membershipIds] */
export async function remind({ jobs, live }, transact, documentId, membershipIds) {
  const named = membershipIds && new Set(membershipIds);
  const { document, unread } = await transact(async (tx) => ({
    document: await requirePublished(tx, documentId),
    unread: await queries.unreadRecipients(tx, documentId),
  }));
  const dueIds = unread
    .filter(({ membershipId, due }) => due && (named?.has(membershipId) ?? true))
    .map((row) => row.membershipId);

  const batches = batchesOf(dueIds);
  let reminded = 0;
  for (const [index, batch] of batches.entries()) {
    reminded += await transact(async (tx) => {
      const mails = await queries.recordReminders(tx, document, batch);
      await jobs.enqueue(tx, sendReminderMail, mails);
      if (index === 0)
        await audit(tx, document.companyId, 'document.reminded', documentId, { recipients: dueIds.length });
      if (index === batches.length - 1) live.changed(tx, document.companyId, 'documents');
      return mails.length;
    });
  }
  return { reminded, skipped: (named?.size ?? unread.length) - reminded };
}
