import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { ApiError } from './api.js';

/**
 * @import { User } from '@shared-compliance/contract/auth'
 * @import { Company } from '@shared-compliance/contract/companies'
 * @import { Query } from '@tanstack/react-query'
 * @typedef {{ user: User, companies: Company[], ended: boolean }} Session
 */

export const SESSION_KEY = ['session'];

/** @type {(error: unknown, ...codes: string[]) => boolean} */
export const failedWith = (error, ...codes) => error instanceof ApiError && codes.includes(error.code);

/** Drops everything the last person saw. */
export const forgetReads = () =>
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== SESSION_KEY[0] });

/** @returns {Session | null} */
export const lastSession = () => queryClient.getQueryData(SESSION_KEY) ?? null;

/** The last session, marked as ended. What its page has read is kept for as long as signing in takes. */
export function endedSession() {
  for (const query of queryClient.getQueryCache().findAll({ type: 'active' }))
    query.setOptions({ ...query.options, gcTime: Infinity });
  const last = lastSession();
  return last && { ...last, ended: true };
}

/** @param {Error} error */
function onError(error) {
  if (failedWith(error, 'unauthenticated')) queryClient.setQueryData(SESSION_KEY, endedSession());
  if (failedWith(error, 'company_not_found')) void queryClient.invalidateQueries({ queryKey: SESSION_KEY });
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError }),
  mutationCache: new MutationCache({ onError }),
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failures, error) => failures < 1 && failedWith(error, 'offline', 'unavailable', 'internal'),
    },
    // A save made offline fails at once. Held back, it would be sent after its author had moved on.
    mutations: { networkMode: 'always' },
  },
});

/**
 * Fetches again whatever is on screen. A read already under way may predate the change, so it restarts.
 * @param {(query: Query) => boolean} [isStale]
 */
export async function refresh(isStale = () => true) {
  // A static query is never fetched again, so cancelling one would leave it loading for ever.
  const filters = { predicate: (/** @type {Query} */ query) => !query.isStatic() && isStale(query) };
  // Cancelling a further page would swallow the click that asked for it.
  const paging = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' })
    .filter(({ state }) => state.fetchMeta?.fetchMore);
  await Promise.allSettled(paging.map(({ promise }) => promise));
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
