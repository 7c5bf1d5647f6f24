import { Button } from '@mantine/core';
import { MessageSquare } from 'lucide-react';
import { Fragment, useEffect, useRef } from 'react';
import { Empty, Loaded } from '../../components/States.jsx';
import { useCompany } from '../../store/company.js';
import classes from './Inbox.module.css';

/** @param {{ name: string, conversation: ReturnType<typeof import('../../store/messages.js').useConversation> }} props */
export function MessageLog({ name, conversation }) {
  const { clock, user } = useCompany();
  const log = useRef(/** @type {HTMLDivElement | null} */ (null));
  const last = conversation.data?.items.at(-1);
  const justSent = last?.senderId === user.id && last.id;
  useEffect(() => {
    if (justSent) log.current?.scrollTo({ top: 0 });
  }, [justSent]);

  return (
    <div ref={log} role="log" aria-label={`Messages with ${name}`} tabIndex={0} className={classes.log}>
      <div>
        {conversation.hasNextPage && (
          <Button
            variant="subtle"
            loading={conversation.isFetchingNextPage}
            onClick={() => conversation.fetchNextPage()}
          >
            Show earlier messages
          </Button>
        )}
        <Loaded query={conversation}>
          {({ items }) =>
            items.length === 0 ? (
              <Empty icon={MessageSquare} title="No messages yet">
                {name} is told of what you write by notification or e-mail.
              </Empty>
            ) : (
              items.map(({ id, senderName, senderRole, body, sentAt }, index) => (
                <Fragment key={id}>
                  {(index === 0 || clock.date(items[index - 1].sentAt) !== clock.date(sentAt)) && (
                    <h3 className={`label ${classes.day}`}>{clock.longDate(sentAt)}</h3>
                  )}
                  <article className={classes.message} data-from={senderRole}>
                    <header>
                      <b>{senderName}</b>{' '}
                      <time dateTime={sentAt} className="figures">
                        {clock.time(sentAt)}
                      </time>
                    </header>
                    <p dir="auto">{body}</p>
                  </article>
                </Fragment>
              ))
            )
          }
        </Loaded>
      </div>
    </div>
  );
}
