import { Button } from '@mantine/core';
import { MessageSquare } from 'lucide-react';
import { Link } from 'react-router';
import { AttentionRow } from '../../components/AttentionRow.jsx';
import { useCompany } from '../../store/company.js';
import { useUnanswered } from '../../store/messages.js';
import { Inbox } from './Inbox.jsx';

function Unanswered() {
  const { to, clock } = useCompany();
  const { count, waitingSince } = useUnanswered() ?? {};
  return (
    <AttentionRow
      count={count}
      what={['customer is waiting for a reply', 'customers are waiting for a reply']}
      detail={waitingSince ? `Since ${clock.dateTime(waitingSince)}` : undefined}
      to={to('/inbox')}
    />
  );
}

/** @param {import('../shell/Slot.jsx').Slots['customerActions']} props */
function MessageCustomer({ customer }) {
  const { to } = useCompany();
  if (!customer.invitedEmail) return null;
  return (
    <Button
      component={Link}
      to={to(`/inbox/${customer.id}`)}
      variant="default"
      leftSection={<MessageSquare size={16} />}
    >
      Messages
    </Button>
  );
}

/** @type {import('../shell/Slot.jsx').Feature} */
export default {
  order: 60,
  nav: { label: 'Inbox', path: '/inbox', icon: MessageSquare, useCount: () => useUnanswered()?.count },
  routes: [{ path: 'inbox/:threadId?', element: <Inbox /> }],
  slots: { attention: Unanswered, customerActions: MessageCustomer },
};
