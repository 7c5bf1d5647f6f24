import { getMe, signOut } from '@shared-compliance/contract/auth';
import { listHostedCompanies } from '@shared-compliance/contract/host/company';
import { useMutation, useQuery } from '@tanstack/react-query';
import { call } from './api.js';
import { announce } from './queries.js';
import {
  endedSession,
  failedWith,
  forgetReads,
  lastSession,
  queryClient,
  SESSION_KEY,
} from './query-client.js';

async function readSession() {
  try {
    const user = await call(getMe);
    const { items: companies } = await call(listHostedCompanies);
    // Someone else may have signed in, here or in another tab.
    if (user.id !== lastSession()?.user.id) forgetReads();
    return { user, companies, ended: false };
  } catch (error) {
    if (failedWith(error, 'unauthenticated')) return endedSession();
    throw error;
  }
}

/** The signed-in host and their companies, or null. Scripts cannot see the cookie, so the server is asked. */
export const useSession = () =>
  useQuery({ queryKey: SESSION_KEY, queryFn: readSession, meta: { topics: ['company'] } });

/** Call once the server has set a new cookie. Nothing read under the one before is kept. */
export const startSession = () => void queryClient.resetQueries();

/** Like `startSession`, but whoever was signed in last gets their page back as they left it. */
export const resumeSession = () => void queryClient.invalidateQueries({ queryKey: SESSION_KEY });

/** Unlike a session that ends by itself, this keeps nothing of the open page. */
export const useSignOut = () =>
  useMutation({
    mutationFn: () =>
      call(signOut).catch((error) => failedWith(error, 'unauthenticated') || Promise.reject(error)),
    onSuccess() {
      void queryClient.cancelQueries();
      queryClient.setQueryData(SESSION_KEY, null);
      forgetReads();
    },
    onError: (error) => announce(error.message, 'danger'),
  });
