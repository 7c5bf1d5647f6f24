import { resendInvitation } from '@shared-compliance/contract/host/customers';
import { listEarlierDocuments } from '@shared-compliance/contract/host/library';
import { revokeMembership } from '@shared-compliance/contract/host/memberships';
import { useState } from 'react';
import { Confirm } from '../../components/Dialog.jsx';
import { useAction, useRoute } from '../../store/queries.js';
import { EditCustomer, InviteCustomer } from './CustomerForms.jsx';
import { EarlierDocuments } from './EarlierDocuments.jsx';

/** @import { HostedMembership } from '@shared-compliance/contract/host/memberships' */

/**
 * What can be done to a customer, for the list and the customer's page alike. Render `dialog`.
 * @param {(invited: HostedMembership) => void} [onInvited] Replaces the offer of earlier documents.
 */
export function useCustomerActions(onInvited) {
  const [dialog, setDialog] = useState(/** @type {import('react').ReactNode} */ (null));
  const close = () => setDialog(null);
  const resend = useAction(resendInvitation, { done: 'Invitation sent again.' });

  /** @param {HostedMembership} [again] */
  const invite = (again) =>
    setDialog(
      <InviteCustomer
        again={again}
        onClose={close}
        onInvited={(invited) => {
          setDialog(onInvited ? null : <OfferEarlier customer={invited} onClose={close} />);
          onInvited?.(invited);
        }}
      />,
    );

  return {
    dialog,
    invite: () => invite(),
    /** @param {HostedMembership} customer */
    for: (customer) =>
      customer.status === 'revoked'
        ? [{ label: 'Invite again', onClick: () => invite(customer) }]
        : [
            { label: 'Edit', onClick: () => setDialog(<EditCustomer customer={customer} onClose={close} />) },
            { label: 'Resend invitation', onClick: () => resend.mutate({ params: { id: customer.id } }) },
            {
              label: 'Revoke access',
              danger: true,
              onClick: () => setDialog(<Revoke customer={customer} onClose={close} />),
            },
          ],
  };
}

/** Appears only when the new customer's colleagues hold documents. @param {{ customer: HostedMembership, onClose: () => void }} props */
function OfferEarlier({ customer, onClose }) {
  const earlier = useRoute(
    listEarlierDocuments,
    { params: { id: customer.id }, query: { limit: 1 } },
    { topics: [] },
  );
  return earlier.data?.total ? <EarlierDocuments customer={customer} onClose={onClose} /> : null;
}

/** @param {{ customer: HostedMembership, onClose: () => void }} props */
function Revoke({ customer, onClose }) {
  const revoke = useAction(revokeMembership, {
    inline: true,
    done: `${customer.displayName} no longer has access.`,
    onDone: onClose,
  });
  return (
    <Confirm
      title={`Revoke ${customer.displayName}?`}
      confirmLabel="Revoke access"
      danger
      action={revoke}
      onConfirm={() => revoke.mutate({ params: { id: customer.id } })}
      onClose={onClose}
    >
      {customer.invitedEmail} loses access at once. Their app deletes your documents the next time it
      connects. If you invite them again, they start with nothing.
    </Confirm>
  );
}
