import * as host from '@shared-compliance/contract/host/versions';
import { PDF_MAX_BYTES } from '@shared-compliance/contract/limits';
import { withUpload } from '../../http/upload.js';
import { requirePublished } from '../documents/host-service.js';
import * as hosted from './host-service.js';

/** @param {import('../../http/router.js').Router} router @param {import('../../context.js').Context} ctx */
export function versionRoutes({ handle }, ctx) {
  handle(host.publishVersion, async ({ request, params, asCaller }) => {
    // Nobody but a host of this document gets to send 100 MB.
    const document = await asCaller((tx) => requirePublished(tx, params.id));
    const expected = { form: host.Correction, maxBytes: PDF_MAX_BYTES };
    return withUpload(ctx.config, request, expected, (correction, upload) =>
      hosted.correct(ctx, asCaller, document, correction, upload),
    );
  });
}
