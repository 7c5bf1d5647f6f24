import { planDemoVisits } from './demo.js';
import { completeVisits } from './jobs.js';
import { visitRoutes } from './routes.js';

/** @type {import('../../context.js').Feature} */
export default { routes: visitRoutes, jobs: [completeVisits], demo: planDemoVisits };
