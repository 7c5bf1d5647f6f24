import { listCompanies } from '@shared-compliance/contract/companies';
import { failure } from '../outcome';
import { selectOwner, watchOwner } from '../owner';
import { request } from '../request';
import { forgetCompany } from './forget';
import { companiesListed } from './slice';

/** @import { Outcome, Thunk } from '../types' */

/**
 * Fetches the memberships and their unread counts. A company that is no longer listed is forgotten, and so
 * is one listed under a new membership, which then starts afresh.
 *
 * @returns {Thunk<Promise<Outcome<unknown>>>}
 */
export const refreshCompanies =
  () =>
  (dispatch, getState, { api, tasks }) =>
    tasks.refresh(`companies/${selectOwner(getState())}`, async () => {
      const isOwned = watchOwner(getState);
      const outcome = await dispatch(request(listCompanies));
      if (!outcome.ok) return outcome;

      const { items } = outcome.data;
      const { memberships, forgettingIds } = getState().companies;
      const ended = memberships.filter((held) => !items.some(({ id }) => id === held.id));
      const goneIds = [...forgettingIds, ...ended.map(({ companyId }) => companyId)];
      await Promise.all(goneIds.map((companyId) => dispatch(forgetCompany(companyId))));
      if (!isOwned()) return failure('dropped');

      const listed = items.map(({ company, ...membership }) => ({
        ...membership,
        company: { ...company, logoUrl: company.logoUrl && api.absoluteUrl(company.logoUrl) },
      }));
      dispatch(companiesListed(listed.sort((a, b) => a.company.name.localeCompare(b.company.name))));
      return outcome;
    });
