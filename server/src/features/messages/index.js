import { seedMessages } from './demo.js';
import { inboxRoutes } from './inbox-routes.js';
import { stopWaiting } from './inbox-queries.js';
import { messageRoutes } from './routes.js';
import { serveMessages } from './socket.js';

/** @type {import('../../context.js').Feature} */
export default {
  routes(router, ctx) {
    messageRoutes(router, ctx);
    inboxRoutes(router, ctx);
  },
  socket: serveMessages,
  async onRevoke({ live }, tx, { id, companyId }) {
    if (await stopWaiting(tx, id)) live.changed(tx, companyId, 'messages');
  },
  demo: seedMessages,
};
