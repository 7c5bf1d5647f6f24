import { passRoutes } from './routes.js';
import { endExpiredPasses, endPasses } from './service.js';

/** @type {import('../../context.js').Feature} */
export default {
  routes: passRoutes,
  jobs: [endExpiredPasses],
  onRevoke: (ctx, tx, { id }) => endPasses(ctx, tx, { membershipIds: [id] }, 'revoked'),
};
