import { selectUnreadBadge } from '../../store/messages/selectors';
import { AskAboutDocument } from './AskAboutDocument';
import { MessagesTab } from './MessagesTab';

/** @type {import('../navigation/feature').Feature} */
export const messages = {
  tab: {
    name: 'Messages',
    path: 'messages',
    title: 'messages.title',
    icon: 'message-square',
    component: MessagesTab,
    selectBadge: selectUnreadBadge,
  },
  slots: { viewerActions: AskAboutDocument },
};
