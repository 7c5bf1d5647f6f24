import { MessageSquare } from 'lucide-react';
import { useParams } from 'react-router';
import { Page } from '../../components/Page.jsx';
import { Sheet } from '../../components/Sheet.jsx';
import { Empty } from '../../components/States.jsx';
import { Conversation } from './Conversation.jsx';
import classes from './Inbox.module.css';
import { ThreadList } from './ThreadList.jsx';

export function Inbox() {
  const { threadId } = useParams();
  return (
    <Page title="Inbox" lead="One private conversation with each customer, shared by your whole team.">
      <Sheet flush>
        <div className={classes.panes} data-open={threadId}>
          <ThreadList />
          <div className={classes.conversation}>
            {threadId ? (
              <Conversation key={threadId} id={threadId} />
            ) : (
              <div className={classes.centred}>
                <Empty icon={MessageSquare} title="No conversation is open">
                  Choose one from the list. To write first, open a customer and choose Messages.
                </Empty>
              </div>
            )}
          </div>
        </div>
      </Sheet>
    </Page>
  );
}
