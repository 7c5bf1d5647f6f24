import * as host from '@shared-compliance/contract/host/versions';
import { PDF_MAX_BYTES } from '@shared-compliance/contract/limits';
import * as guest from '@shared-compliance/contract/versions';
import { withUpload } from '../../http/upload.js';
import { requirePublished } from '../documents/host-service.js';
import * as held from './guest-service.js';
import * as hosted from './host-service.js';

/** @param {import('../../http/router.js').Router} router @param {import('../../context.js').Context} ctx */
export function versionRoutes({ handle, transact }, ctx) {
  transact(guest.listVersions, (tx, { params }) => held.versionsOf(tx, params.id));
  transact(guest.acknowledgeCorrection, (tx, { params, body }) =>
    held.acknowledge(ctx, tx, params.id, body.version),
  );
  transact(guest.checkFile, (tx, { params, query }) => held.checkFile(tx, params.id, query.sha256));

  handle(host.publishVersion, async ({ request, params, asCaller }) => {
    // Nobody but a host of this document gets to send 100 MB.
    const document = await asCaller((tx) => requirePublished(tx, params.id));
    const expected = { form: host.Correction, maxBytes: PDF_MAX_BYTES };
    return withUpload(ctx.config, request, expected, (correction, upload) =>
      hosted.correct(ctx, asCaller, document, correction, upload),
    );
  });
  transact(host.listHostedVersions, (tx, { params }) => hosted.versionsOf(tx, params.id));
  transact(host.listAcknowledgements, (tx, { params, query }) =>
    hosted.acknowledgementsOf(tx, params.id, query),
  );
}
