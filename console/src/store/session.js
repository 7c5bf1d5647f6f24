import { getMe, signOut } from '@shared-compliance/contract/auth';
import { listHostedCompanies } from '@shared-compliance/contract/host/company';
import { useQuery } from '@tanstack/react-query';
import { call } from './api.js';
import { useAction } from './queries.js';
import { failedWith, forgetSession, queryClient, SESSION_KEY } from './query-client.js';

async function readSession() {
  try {
    const user = await call(getMe);
    return { user, companies: (await call(listHostedCompanies)).items };
  } catch (error) {
    if (failedWith(error, 'unauthenticated')) return null;
    throw error;
  }
}

/** The signed-in host and their companies, or null. Scripts cannot see the cookie, so the server is asked. */
export const useSession = () =>
  useQuery({ queryKey: SESSION_KEY, queryFn: readSession, meta: { topics: ['company'] } });

/** Call once the server has set a new cookie. Nothing read under the one before is kept. */
export const startSession = () => void queryClient.resetQueries();

export const useSignOut = () => useAction(signOut, { onDone: forgetSession });
