import { createContext, useContext } from 'react';

/** @import { GuestMembership } from '@shared-compliance/contract/companies' */

export const CompanyContext = createContext(/** @type {GuestMembership | null} */ (null));

/** The guest's membership of the company on screen. A screen is remounted rather than given another. */
export function useMembership() {
  const membership = useContext(CompanyContext);
  if (!membership) throw new Error('useMembership needs an open company');
  return membership;
}

/** @param {import('@shared-compliance/contract/companies').GuestMembership} membership */
export const hasUnread = ({ unreadDocuments, unreadMessages }) => unreadDocuments + unreadMessages > 0;
