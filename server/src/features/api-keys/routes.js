import { createApiKey, listApiKeys, revokeApiKey } from '@shared-compliance/contract/host/api-keys';
import { create, keysOf, revoke } from './service.js';

/** @param {import('../../http/router.js').Router} router @param {import('../../context.js').Context} ctx */
export function apiKeyRoutes({ transact }, ctx) {
  transact(listApiKeys, async (tx, { params }) => ({ items: await keysOf(tx, params.id) }));
  transact(createApiKey, (tx, { params, body }) => create(ctx, tx, params.id, body.name));
  transact(revokeApiKey, (tx, { params }) => revoke(ctx, tx, params.id));
}
