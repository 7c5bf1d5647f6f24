import { gateRoutes } from './routes.js';

/** @type {import('../../context.js').Feature} */
export default { routes: gateRoutes };
