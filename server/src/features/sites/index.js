import { siteRoutes } from './routes.js';

/** @type {import('../../context.js').Feature} */
export default { routes: siteRoutes };
