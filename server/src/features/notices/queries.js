import sql from 'sql-template-tag';

/**
 * Notes that people should hear of something by push or mail.
 * @param {import('../../db/database.js').Tx} tx
 * @param {{ companyId: string, kind: string, subjectId: string }} notice
 * @param {(string | null)[]} membershipIds Null stands for the host team.
 */
export const addNotices = (tx, { companyId, kind, subjectId }, membershipIds) =>
  tx.rows(sql`
    insert into notices (company_id, membership_id, kind, subject_id, created_at)
    select ${companyId}, unnest(${membershipIds}::uuid[]), ${kind}, ${subjectId}, ${tx.now}`);
