import { ActionIcon, Anchor, Button, Text, Title } from '@mantine/core';
import { getInboxThread, markAnswered } from '@shared-compliance/contract/host/inbox';
import { ArrowLeft, Check } from 'lucide-react';
import { Link, useLocation } from 'react-router';
import { Loaded, Notice } from '../../components/States.jsx';
import { useCompany } from '../../store/company.js';
import { ERASED } from '../../store/format.js';
import { useConversation } from '../../store/messages.js';
import { useAction, useRoute } from '../../store/queries.js';
import { NotFound } from '../shell/Mishaps.jsx';
import classes from './Inbox.module.css';
import { MessageLog } from './MessageLog.jsx';
import { Reply } from './Reply.jsx';

/** @param {{ thread: import('@shared-compliance/contract/host/inbox').InboxThread }} props */
function OpenThread({ thread: { id, displayName, organisation, invitedEmail, status, waitingSince } }) {
  const { to } = useCompany();
  const { search } = useLocation();
  const conversation = useConversation(id);
  const answered = useAction(markAnswered, { done: 'Marked as answered.' });
  const lastSeq = conversation.data?.items.at(-1)?.seq;
  const name = displayName || ERASED;
  return (
    <>
      <div className={classes.head}>
        <ActionIcon
          component={Link}
          to={to(`/inbox${search}`)}
          variant="subtle"
          size="var(--control)"
          aria-label="All conversations"
          className={classes.back}
        >
          <ArrowLeft size={20} />
        </ActionIcon>
        <div className={classes.who}>
          <Title order={2}>
            <Anchor component={Link} to={to(`/customers/${id}`)} inherit c="inherit">
              {name}
            </Anchor>
          </Title>
          <Text size="sm" c="dimmed">
            {[organisation, invitedEmail].filter(Boolean).join(' · ')}
          </Text>
        </div>
        {waitingSince && lastSeq && (
          <Button
            variant="default"
            leftSection={<Check size={16} />}
            loading={answered.isPending}
            onClick={() => answered.mutate({ params: { id }, body: { seq: lastSeq } })}
          >
            No reply needed
          </Button>
        )}
      </div>
      <MessageLog name={name} conversation={conversation} />
      <div className={classes.foot}>
        {status === 'revoked' ? (
          <Notice>This customer no longer has access, and cannot be sent messages.</Notice>
        ) : (
          <Reply id={id} name={name} />
        )}
      </div>
    </>
  );
}

/** @param {{ id: string }} props */
export function Conversation({ id }) {
  const { company } = useCompany();
  const thread = useRoute(getInboxThread, { params: { id } }, { topics: ['messages', 'customers'] });
  // A host of several companies could otherwise answer for one under another's name.
  return (
    <Loaded query={thread}>
      {(data) => (data.companyId === company.id ? <OpenThread thread={data} /> : <NotFound />)}
    </Loaded>
  );
}
