import { forgetExpired, sendSignInMail } from './jobs.js';
import { authRoutes } from './routes.js';
import { linkRequestsSettled } from './service.js';

/** @type {import('../../context.js').Feature} */
export default { routes: authRoutes, jobs: [sendSignInMail, forgetExpired], stopping: linkRequestsSettled };
