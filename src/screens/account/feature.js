import { DeleteAccount } from './DeleteAccount';
import { DeletionOffer, DeletionRequested } from './DeletionNotices';
import { Notifications } from './Notifications';

/** @type {import('../navigation/feature').Feature} */
export const account = {
  slots: {
    settings: Notifications,
    settingsAccount: DeleteAccount,
    signedIn: DeletionOffer,
    signIn: DeletionRequested,
  },
};
