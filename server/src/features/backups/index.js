import { exportCompany, getBackup } from '@shared-compliance/contract/operations';
import { streamArchive } from '../../backup/archive.js';
import { requireCompany } from '../operator/service.js';

/** @type {import('../../context.js').Feature} */
export default {
  routes({ handle }, ctx) {
    handle(getBackup, async ({ reply }) => reply.type('application/zip').send(await streamArchive(ctx)));
    handle(exportCompany, async ({ reply, params }) => {
      await ctx.db.system((tx) => requireCompany(tx, params.id));
      return reply.type('application/zip').send(await streamArchive(ctx, params.id));
    });
  },
};
