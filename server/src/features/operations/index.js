import { vacuumWhereDue } from '../../db/upkeep.js';
import { appLinkRoutes } from './app-link-routes.js';
import { operationsRoutes } from './routes.js';

/** @type {import('../../context.js').Feature} */
export default {
  routes(router, ctx) {
    operationsRoutes(router, ctx);
    appLinkRoutes(router, ctx);
  },
  jobs: [
    {
      name: 'embedded-upkeep',
      everySeconds: 20,
      run: async ({ config, db }) => config.databaseUrl || vacuumWhereDue(db.connections),
    },
  ],
};
