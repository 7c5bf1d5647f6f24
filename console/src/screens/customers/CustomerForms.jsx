import { Autocomplete, TextInput } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { listOrganisations, updateCustomer } from '@shared-compliance/contract/host/customers';
import { inviteGuest } from '@shared-compliance/contract/host/memberships';
import { FormDialog } from '../../components/Form.jsx';
import { LanguageSelect } from '../../components/LanguageSelect.jsx';
import { SEARCH_DELAY_MS } from '../../components/SearchField.jsx';
import { useCompany } from '../../store/company.js';
import { useRouteForm } from '../../store/forms.js';
import { usePagedRoute } from '../../store/queries.js';

/** @import { HostedMembership } from '@shared-compliance/contract/host/memberships' */

/** Suggests the organisations on file, so that colleagues land in the same one. @param {import('@mantine/core').AutocompleteProps} props */
function OrganisationInput(props) {
  const { params } = useCompany();
  const [search] = useDebouncedValue(props.value ?? '', SEARCH_DELAY_MS);
  const known = usePagedRoute(
    listOrganisations,
    { params, query: { search, limit: 5 } },
    { topics: ['customers'], enabled: search !== '' },
  );
  const names = (search && known.data?.items.map(({ name }) => name)) || [];
  return (
    <Autocomplete
      label="Organisation"
      data={names.filter((name) => name !== props.value)}
      openOnFocus={false}
      {...props}
    />
  );
}

/** @param {{ again?: HostedMembership, onInvited: (invited: HostedMembership) => void, onClose: () => void }} props */
export function InviteCustomer({ again, onInvited, onClose }) {
  const { params } = useCompany();
  const invite = useRouteForm(inviteGuest, {
    params,
    initialValues: {
      email: again?.invitedEmail ?? '',
      displayName: again?.displayName ?? '',
      organisation: again?.organisation ?? '',
      language: 'en',
    },
    // An address that was already invited comes back unchanged, so the reply is what gets announced.
    done: ({ displayName, organisation, status }) =>
      `${displayName} of ${organisation} ${status === 'active' ? 'has already joined' : 'is invited'}.`,
    onDone: onInvited,
  });
  return (
    <FormDialog
      title={again ? 'Invite again' : 'Invite a customer'}
      form={invite}
      submitLabel="Send invitation"
      onClose={onClose}
    >
      <TextInput label="E-mail" type="email" autoComplete="off" data-autofocus {...invite.field('email')} />
      <TextInput label="Name" autoComplete="off" {...invite.field('displayName')} />
      <OrganisationInput description="Documents are issued to this name." {...invite.field('organisation')} />
      <LanguageSelect {...invite.field('language')} />
    </FormDialog>
  );
}

/** @param {{ customer: HostedMembership, onClose: () => void }} props */
export function EditCustomer({ customer: { id, displayName, organisation }, onClose }) {
  const edit = useRouteForm(updateCustomer, {
    params: { id },
    initialValues: { displayName, organisation },
    changesOnly: true,
    done: 'Customer saved.',
    onDone: onClose,
  });
  return (
    <FormDialog title="Edit customer" form={edit} submitLabel="Save" onClose={onClose}>
      <TextInput label="Name" autoComplete="off" data-autofocus {...edit.field('displayName')} />
      <OrganisationInput
        description="Documents already sent keep the organisation that they were issued to."
        {...edit.field('organisation')}
      />
    </FormDialog>
  );
}
