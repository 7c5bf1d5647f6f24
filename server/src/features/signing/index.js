import { signingRoutes } from './routes.js';
import { ensureKey } from './service.js';

/** @type {import('../../context.js').Feature} */
export default { routes: signingRoutes, started: ({ db }) => db.system(ensureKey) };
