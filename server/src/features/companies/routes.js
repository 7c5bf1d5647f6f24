import { listCompanies } from '@shared-compliance/contract/companies';
import { guestMemberships } from './service.js';

/** @param {import('../../http/router.js').Router} router */
export function companyRoutes({ transact }) {
  transact(listCompanies, async (tx) => ({ items: await guestMemberships(tx) }));
}
