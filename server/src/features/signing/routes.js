import { listSigningKeys, rotateSigningKey } from '@shared-compliance/contract/signing';
import { publishedKeys, rotate } from './service.js';

/** @param {import('../../http/router.js').Router} router @param {import('../../context.js').Context} ctx */
export function signingRoutes({ handle }, { db }) {
  handle(listSigningKeys, async () => ({ items: await db.system(publishedKeys) }));
  handle(rotateSigningKey, () => db.system(rotate));
}
