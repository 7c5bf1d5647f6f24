import { seedEvidence } from './demo.js';
import { evidenceRoutes } from './routes.js';

/** @type {import('../../context.js').Feature} */
export default { routes: evidenceRoutes, demo: seedEvidence };
