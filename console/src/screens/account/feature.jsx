import { DeletionRequests, UnconfirmedDeletions } from './DeletionRequests.jsx';
import { MailPreference } from './MailPreference.jsx';

/** @type {import('../shell/Slot.jsx').Feature} */
export default {
  order: 65,
  companyTab: { value: 'deletions', label: 'Deletion requests', Panel: DeletionRequests },
  slots: { attention: UnconfirmedDeletions, companyPanels: MailPreference },
};
