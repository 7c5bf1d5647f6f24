import {
  GuestListOptions,
  importGuestList,
  inspectGuestList,
} from '@shared-compliance/contract/host/imports';
import { GUEST_LIST_MAX_BYTES } from '@shared-compliance/contract/limits';
import { withUpload } from '../../http/upload.js';
import { readOffThread } from './reader.js';
import { importList } from './service.js';

/** @param {import('../../http/router.js').Router} router @param {import('../../context.js').Context} ctx */
export function importRoutes({ handle }, ctx) {
  /** @param {Pick<import('../../http/router.js').Call<typeof inspectGuestList>, 'request' | 'asCaller'>} call */
  async function receive({ request, asCaller }) {
    await asCaller(async () => {});
    const expected = { form: GuestListOptions, maxBytes: GUEST_LIST_MAX_BYTES };
    return withUpload(ctx.config, request, expected, async (options, { path }) => ({
      list: await readOffThread(path, options),
      language: options.language,
    }));
  }

  handle(inspectGuestList, async (call) => (await receive(call)).list.layout);

  handle(importGuestList, async (call) => {
    const { list, language } = await receive(call);
    const result = await importList(ctx, call.asCaller, call.params.id, list, { ...call.query, language });
    // Rendered here, because checking 50,000 rows against the reply's schema would hold up other requests.
    return JSON.stringify(result);
  });
}
