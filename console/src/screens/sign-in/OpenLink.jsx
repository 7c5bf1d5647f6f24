import { Button } from '@mantine/core';
import { openConsoleSession } from '@shared-compliance/contract/auth';
import { SIGN_IN_VALID_MINUTES } from '@shared-compliance/contract/limits';
import { useEffect, useEffectEvent, useState } from 'react';
import { Link, Navigate, useNavigate } from 'react-router';
import { Doorway } from '../../components/Doorway.jsx';
import { Notice } from '../../components/States.jsx';
import { useAction } from '../../store/queries.js';
import { failedWith } from '../../store/query-client.js';
import { recall, remember } from '../../store/remembered.js';
import { startSession } from '../../store/session.js';
import { useLinkToken } from './link-token.js';

export function OpenLink() {
  const token = useLinkToken();
  return token ? <SpendLink key={token} token={token} /> : <Navigate to="/" replace />;
}

function askedFrom() {
  const asked = recall().askedForLink;
  return asked && Date.now() - asked.at < SIGN_IN_VALID_MINUTES * 60_000 ? asked.from : undefined;
}

/** Mail scanners open links, so only the browser that asked spends one without a click. @param {{ token: string }} props */
function SpendLink({ token }) {
  const navigate = useNavigate();
  const [returnTo] = useState(askedFrom);
  const open = useAction(openConsoleSession, {
    inline: true,
    onDone() {
      startSession();
      void navigate(returnTo ?? '/', { replace: true });
    },
  });
  const spend = () => open.mutate({ body: { token, scope: 'host' } });

  const spendIfAsked = useEffectEvent(() => {
    if (!askedFrom()) return;
    remember({ askedForLink: undefined });
    spend();
  });
  useEffect(() => spendIfAsked(), []);

  if (failedWith(open.error, 'sign_in_invalid', 'invalid_request'))
    return (
      <Doorway
        title="This link no longer works"
        lead={`A sign-in link works once, for ${SIGN_IN_VALID_MINUTES} minutes.`}
      >
        <Button component={Link} to="/" replace>
          Ask for a new link
        </Button>
      </Doorway>
    );
  return (
    <Doorway title="Sign in on this browser" lead="Continue only if you asked for this link yourself.">
      {open.error && <Notice tone="danger">{open.error.message}</Notice>}
      <Button loading={open.isPending} onClick={spend}>
        Continue
      </Button>
    </Doorway>
  );
}
