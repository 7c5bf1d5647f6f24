import { listInbox } from '@shared-compliance/contract/host/inbox';
import { Inbox, Search } from 'lucide-react';
import { NavLink, useLocation } from 'react-router';
import { ShowMore } from '../../components/DataTable.jsx';
import { SearchField } from '../../components/SearchField.jsx';
import { Toolbar } from '../../components/Sheet.jsx';
import { Empty, Loaded } from '../../components/States.jsx';
import { Tag } from '../../components/Tag.jsx';
import { useCompany } from '../../store/company.js';
import { useFilters } from '../../store/filters.js';
import { formatNumber } from '../../store/format.js';
import { usePagedRoute } from '../../store/queries.js';
import classes from './Inbox.module.css';

/** @param {{ thread: import('@shared-compliance/contract/host/inbox').InboxThread }} props */
function ThreadRow({ thread: { id, displayName, organisation, lastMessage, unread, waitingSince } }) {
  const { to, clock } = useCompany();
  const { search } = useLocation();
  if (!lastMessage) return null;
  const { sentAt, senderRole, excerpt } = lastMessage;
  const day = clock.date(sentAt);
  return (
    <li>
      <NavLink to={to(`/inbox/${id}${search}`)} className={classes.thread} data-unread={unread || undefined}>
        <b>{displayName}</b>{' '}
        <time dateTime={sentAt} className="figures">
          {day === clock.date(Date.now()) ? clock.time(sentAt) : day}
        </time>{' '}
        <span>{organisation}</span>{' '}
        <div>
          {waitingSince &&
            (unread ? (
              <Tag tone="accent">{formatNumber(unread)} new</Tag>
            ) : (
              <Tag tone="warning">Unanswered</Tag>
            ))}
        </div>{' '}
        <p>
          {senderRole === 'host' && 'Your team: '}
          {excerpt}
        </p>
      </NavLink>
    </li>
  );
}

export function ThreadList() {
  const { params } = useCompany();
  const [{ search }, filter] = useFilters({ search: '' });
  const threads = usePagedRoute(
    listInbox,
    { params, query: { search } },
    { topics: ['messages', 'customers'] },
  );
  const nothing = search ? (
    <Empty icon={Search} title="No conversation matches">
      Search by a customer&apos;s name, organisation or address.
    </Empty>
  ) : (
    <Empty icon={Inbox} title="No messages yet">
      What customers write in the app appears here at once.
    </Empty>
  );
  return (
    <div className={classes.list}>
      <Toolbar>
        <SearchField
          label="Search by customer"
          value={search}
          onSearch={(text) => filter({ search: text })}
        />
      </Toolbar>
      <div className={classes.threads}>
        <Loaded query={threads}>
          {({ items }) =>
            items.length === 0 ? (
              nothing
            ) : (
              <ul aria-label="Conversations">
                {items.map((thread) => (
                  <ThreadRow key={thread.id} thread={thread} />
                ))}
              </ul>
            )
          }
        </Loaded>
        <ShowMore query={threads} />
      </div>
    </div>
  );
}
