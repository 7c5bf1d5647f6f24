import { sendInvitationMail } from './jobs.js';
import { membershipRoutes } from './routes.js';

/** @type {import('../../context.js').Feature} */
export default { routes: membershipRoutes, jobs: [sendInvitationMail] };
