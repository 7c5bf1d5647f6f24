import { completeSetup, getSetup } from '@shared-compliance/contract/host/setup';
import { setConsoleCookie } from '../auth/routes.js';
import { isEmpty, setUp } from './service.js';

/** @param {import('../../http/router.js').Router} router @param {import('../../context.js').Context} ctx */
export function setupRoutes({ handle }, ctx) {
  handle(getSetup, async () => ({ needed: await ctx.db.system(isEmpty) }));

  handle(completeSetup, async ({ reply, body }) => {
    const { token, user, company } = await ctx.db.system((tx) => setUp(ctx, tx, body));
    setConsoleCookie(ctx, reply, token);
    return { user, company };
  });
}
