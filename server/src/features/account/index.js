import { eraseAccount, eraseOverdue, sendDeletionMail, sendFarewell } from './jobs.js';
import { accountRoutes } from './routes.js';

/** @type {import('../../context.js').Feature} */
export default { routes: accountRoutes, jobs: [eraseAccount, eraseOverdue, sendDeletionMail, sendFarewell] };
