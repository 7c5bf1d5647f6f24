import { companyRoutes } from './routes.js';

/** @type {import('../../context.js').Feature} */
export default { routes: companyRoutes };
