import { setupRoutes } from './routes.js';
import { offerSetup } from './service.js';

/** @type {import('../../context.js').Feature} */
export default { routes: setupRoutes, started: offerSetup };
