import { remindOfExpiry } from './jobs.js';
import { versionRoutes } from './routes.js';

/** @type {import('../../context.js').Feature} */
export default { routes: versionRoutes, jobs: [remindOfExpiry] };
