import { Button } from '@mantine/core';
import { Id } from '@shared-compliance/contract/fields';
import { Activity } from 'react';
import { Navigate, useLocation } from 'react-router';
import { Doorway } from '../../components/Doorway.jsx';
import { Failed, Loading } from '../../components/States.jsx';
import { recall } from '../../store/remembered.js';
import { useSession, useSignOut } from '../../store/session.js';
import { SignIn } from '../sign-in/SignIn.jsx';
import { Shell } from './Shell.jsx';

/** Opens the company that the address names. An address that names none opens in the one last used. */
export function SignedIn() {
  const session = useSession();
  const signOut = useSignOut();
  const { pathname, search } = useLocation();

  if (session.data === null) return <SignIn />;
  if (!session.data)
    return (
      <Doorway title="Opening the console">
        {session.error ? <Failed error={session.error} onRetry={session.refetch} /> : <Loading />}
      </Doorway>
    );

  const { user, companies, ended } = session.data;
  const named = pathname.split('/')[1];
  const company = companies.find(({ id }) => id === named);
  if (company)
    return (
      <>
        {/* The key gives each person and company a tree of its own, so no state crosses to the next. */}
        <Activity key={`${user.id} ${company.id}`} mode={ended ? 'hidden' : 'visible'}>
          <Shell company={company} companies={companies} user={user} />
        </Activity>
        {ended && (
          <div data-page-kept>
            <SignIn pageKept />
          </div>
        )}
      </>
    );
  if (ended) return <SignIn />;

  const usual = companies.find(({ id }) => id === recall().companyId) ?? companies.at(0);
  const page = Id.safeParse(named).success ? '' : pathname.replace(/\/$/, '') + search;
  if (usual) return <Navigate to={`/${usual.id}${page}`} replace />;
  return (
    <Doorway title="You are on no team" lead={`Ask a colleague to invite ${user.email} again.`}>
      <Button loading={signOut.isPending} onClick={() => signOut.mutate()}>
        Sign out
      </Button>
    </Doorway>
  );
}
