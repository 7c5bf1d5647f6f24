import { Switch } from '@mantine/core';
import { getMailPreference, setMailPreference } from '@shared-compliance/contract/notices';
import { Sheet } from '../../components/Sheet.jsx';
import { Loaded } from '../../components/States.jsx';
import { useCompany } from '../../store/company.js';
import { useAction, useRoute } from '../../store/queries.js';

export function MailPreference() {
  const { params, user } = useCompany();
  const preference = useRoute(getMailPreference, { params }, { topics: [] });
  const change = useAction(setMailPreference, {
    done: ({ enabled }) => `Your e-mails are ${enabled ? 'on' : 'off'}.`,
  });
  return (
    <Sheet title="Your e-mails" lead="This applies to you alone. Each colleague chooses for themselves.">
      <Loaded query={preference}>
        {({ enabled }) => (
          <Switch
            label="Tell me what needs attention"
            description={`One e-mail to ${user.email} gathers unanswered messages, requests, arrivals, expiring documents and deletion requests.`}
            checked={enabled}
            onChange={() => change.mutate({ params, body: { enabled: !enabled } })}
          />
        )}
      </Loaded>
    </Sheet>
  );
}
