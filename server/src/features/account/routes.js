import { cancelDeletion, getDeletion, requestDeletion } from '@shared-compliance/contract/account';
import { confirmDeletion, listDeletionRequests } from '@shared-compliance/contract/host/deletions';
import { currentUser } from '../auth/service.js';
import * as service from './service.js';

/** @param {import('../../http/router.js').Router} router @param {import('../../context.js').Context} ctx */
export function accountRoutes({ handle, transact }, ctx) {
  // An account spans companies and both roles, which no caller's policies reach.
  handle(requestDeletion, async ({ asCaller }) => {
    const user = await asCaller(currentUser);
    return ctx.db.system((tx) => service.request(ctx, tx, user));
  });
  handle(cancelDeletion, async ({ asCaller }) => {
    const user = await asCaller(currentUser);
    return ctx.db.system((tx) => service.cancel(ctx, tx, user.id));
  });
  transact(getDeletion, async (tx) => ({ deletion: await service.ownDeletion(tx) }));
  transact(listDeletionRequests, async (tx, { params }) => ({
    items: await service.requestsTo(tx, params.id),
  }));
  transact(confirmDeletion, (tx, { params }) => service.confirm(ctx, tx, params.id));
}
