import { citationRoutes } from './routes.js';

/** @type {import('../../context.js').Feature} */
export default { routes: citationRoutes };
