import { listAuditLog } from '@shared-compliance/contract/host/audit';
import { readLog } from './service.js';

/** @param {import('../../http/router.js').Router} router */
export function auditRoutes({ transact }) {
  transact(listAuditLog, (tx, { params, query }) => readLog(tx, params.id, query));
}
