import { OPERATOR_LABEL, selectEntries } from './queries.js';

/** @import { AuditEntry } from '@shared-compliance/contract/host/audit' */

/**
 * @param {{ actorMembershipId: string | null, actorName: string | null, actorLabel: string | null }} row
 * @returns {AuditEntry['actor']}
 */
function actorOf({ actorMembershipId, actorName, actorLabel }) {
  if (actorMembershipId) return { kind: 'host', id: actorMembershipId, name: actorName };
  return { kind: actorLabel === OPERATOR_LABEL ? 'operator' : 'api_key', id: null, name: actorLabel };
}

/** @param {import('../../db/database.js').Tx} tx @param {string} companyId @param {import('./queries.js').AuditQuery} query */
export async function readLog(tx, companyId, query) {
  const page = await selectEntries(tx, companyId, query);
  /** @type {AuditEntry[]} */
  const items = page.items.map((row) => ({
    id: String(row.id),
    at: row.at,
    action: row.action,
    actor: actorOf(row),
    subject: { id: row.subjectId, name: row.subjectName },
    details: { ...row.detail, membershipName: row.membershipName ?? undefined },
  }));
  return { ...page, items };
}
