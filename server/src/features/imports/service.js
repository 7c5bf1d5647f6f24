import { Refusal } from '@shared-compliance/contract/errors';
import { audit } from '../../db/audit.js';
import { batchesOf } from '../../db/batches.js';
import { organisationKey } from '../memberships/queries.js';
import { invite } from '../memberships/service.js';
import { knownGuests } from './queries.js';

/**
 * @import { Language } from '@shared-compliance/contract/fields'
 * @import { ImportedRow, ImportResult } from '@shared-compliance/contract/host/imports'
 * @import { Context } from '../../context.js'
 * @import { Transact } from '../documents/delivery-service.js'
 */

/** @param {import('./guest-list/entries.js').Entry[]} entries @returns {ImportedRow[]} */
function judgeWithinFile(entries) {
  /** @type {Map<string, number>} */
  const firstLines = new Map();
  return entries.map(({ line, email, displayName, organisation, fault }) => {
    const firstLine = fault ? undefined : firstLines.get(email);
    if (!fault && !firstLine) firstLines.set(email, line);
    const outcome = fault ? 'error' : firstLine ? 'duplicate' : 'invite';
    const message = firstLine ? `Line ${firstLine} has the same address, and is used instead.` : fault;
    return { line, email, displayName, organisation, outcome, message };
  });
}

/** @param {ImportedRow} row @param {import('./queries.js').Known} known */
function whyLeftAlone(row, { revoked, displayName, organisation }) {
  if (revoked) return 'Their access was revoked. To restore it, invite them again from the customer list.';
  const same =
    displayName === row.displayName && organisationKey(organisation) === organisationKey(row.organisation);
  return same
    ? 'Already a customer.'
    : `Already a customer, as ${displayName} of ${organisation}. That is kept.`;
}

/**
 * Each batch commits by itself, so an interrupted import is finished by importing the file again.
 * @param {Context} ctx @param {Transact} transact @param {string} companyId
 * @param {import('./guest-list/read.js').GuestList} list
 * @param {{ dryRun: boolean, language?: Language }} options
 * @returns {Promise<ImportResult>}
 */
export async function importList(ctx, transact, companyId, { layout, entries }, { dryRun, language }) {
  if (layout.problem) throw new Refusal('file_unreadable', layout.problem, 'file');
  const items = judgeWithinFile(entries);
  const toInvite = () => items.filter((row) => row.outcome === 'invite');

  for (const batch of batchesOf(toInvite())) {
    const known = await transact((tx) =>
      knownGuests(
        tx,
        companyId,
        batch.map((row) => row.email),
      ),
    );
    for (const row of batch) {
      const guest = known.get(row.email);
      if (guest)
        Object.assign(row, { outcome: 'exists', message: whyLeftAlone(row, guest), membershipId: guest.id });
    }
  }

  const newcomers = dryRun ? [] : toInvite();
  for (const [index, batch] of batchesOf(newcomers).entries()) {
    const people = batch.map(({ email, displayName, organisation }) => ({
      email,
      displayName,
      organisation,
      language,
    }));
    const created = await transact(async (tx) => {
      if (index === 0) await audit(tx, companyId, 'guest.imported', null, { customers: newcomers.length });
      return invite(ctx, tx, companyId, 'guest', people);
    });
    const ids = new Map(created.map(({ id, invitedEmail }) => [invitedEmail, id]));
    for (const row of batch) {
      row.membershipId = ids.get(row.email);
      if (!row.membershipId)
        Object.assign(row, { outcome: 'exists', message: 'Invited by someone else just now.' });
    }
  }

  const counts = { invite: 0, exists: 0, duplicate: 0, error: 0 };
  for (const { outcome } of items) counts[outcome] += 1;
  return { items, counts, layout };
}
