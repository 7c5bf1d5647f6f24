import { fcmOf } from './fcm.js';
import { keepFlushing } from './flush.js';
import { sendDigestMail } from './mail.js';
import { sendPush, sendPushSoon } from './push.js';
import { addNotices } from './queries.js';
import { noticeRoutes } from './routes.js';

/** @type {WeakMap<import('../../context.js').Context, () => Promise<void>>} */
const stops = new WeakMap();

/** @type {import('../../context.js').Feature} */
export default {
  routes: noticeRoutes,
  jobs: [sendPush, sendPushSoon, sendDigestMail],
  onRevoke: (_ctx, tx, { id, companyId }) =>
    addNotices(tx, { companyId, kind: 'revoked', subjectId: id }, [id]),
  async started(ctx) {
    await fcmOf(ctx);
    stops.set(ctx, keepFlushing(ctx));
  },
  stopping: async (ctx) => stops.get(ctx)?.(),
};
