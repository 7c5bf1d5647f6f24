import { Button, TextInput } from '@mantine/core';
import { completeSetup, getSetup } from '@shared-compliance/contract/host/setup';
import { Link, useNavigate } from 'react-router';
import { Doorway } from '../../components/Doorway.jsx';
import { Form } from '../../components/Form.jsx';
import { TimeZoneSelect } from '../../components/TimeZoneSelect.jsx';
import { useRouteForm } from '../../store/forms.js';
import { useRoute } from '../../store/queries.js';
import { startSession } from '../../store/session.js';
import { useLinkToken } from './link-token.js';

export function Setup() {
  const token = useLinkToken();
  const navigate = useNavigate();
  const setup = useRoute(getSetup);
  const create = useRouteForm(completeSetup, {
    initialValues: {
      name: '',
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      hostName: '',
      hostEmail: '',
    },
    toInput: (values) => ({ ...values, token }),
    onDone({ company }) {
      startSession();
      void navigate(`/${company.id}`, { replace: true });
    },
  });

  if (setup.data?.needed === false)
    return (
      <Doorway
        title="This server is set up"
        lead="Its operator adds further companies, and each team invites its own colleagues."
      >
        <Button component={Link} to="/" replace>
          Sign in
        </Button>
      </Doorway>
    );
  if (!token)
    return (
      <Doorway
        title="Open the setup link"
        lead="The server printed it when it started. It ends in a long one-time token."
      />
    );
  return (
    <Doorway
      title="Set up your company"
      lead="You become its first team member. All of this can be changed later, except your address."
    >
      <Form form={create} submitLabel="Create company" wide>
        <TextInput
          label="Company name"
          description="Customers see it on every document."
          autoComplete="organization"
          autoFocus
          {...create.field('name')}
        />
        <TimeZoneSelect {...create.field('timeZone')} />
        <TextInput label="Your name" autoComplete="name" {...create.field('hostName')} />
        <TextInput
          label="Your e-mail"
          description="Sign-in links go here, so check the spelling."
          type="email"
          autoComplete="email"
          {...create.field('hostEmail')}
        />
      </Form>
    </Doorway>
  );
}
