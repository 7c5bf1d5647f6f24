import { sendReminderMail } from './jobs.js';
import { libraryRoutes } from './routes.js';

/** @type {import('../../context.js').Feature} */
export default { routes: libraryRoutes, jobs: [sendReminderMail] };
