import { createContext, use } from 'react';
import { clockIn } from './format.js';

/**
 * @import { User } from '@shared-compliance/contract/auth'
 * @import { Company } from '@shared-compliance/contract/companies'
 */

/**
 * @param {Company} company
 * @param {User} user
 */
export const workingFor = (company, user) => ({
  company,
  user,
  /** For routes under `/host/companies/:id`. */
  params: { id: company.id },
  /** The address of one of this company's pages, such as `to('/documents')`. @param {string} path */
  to: (path) => `/${company.id}${path}`,
  /** Formats timestamps in the company's time zone. */
  clock: clockIn(company.timeZone),
});

export const CompanyContext = createContext(/** @type {ReturnType<typeof workingFor> | null} */ (null));

/** The company whose pages are open. */
export function useCompany() {
  const open = use(CompanyContext);
  if (!open) throw new Error('No company is open');
  return open;
}
