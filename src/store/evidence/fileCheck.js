import { checkFile } from '@shared-compliance/contract/versions';
import { failure, success } from '../outcome';
import { request } from '../request';

/** @import { FileCheck } from '@shared-compliance/contract/versions' */
/** @import { Outcome, Thunk } from '../types' */

/** @typedef {FileCheck & { name: string, sha256: string }} CheckedFile */

/**
 * Lets the guest pick a PDF, and asks about it by its hash. The file and its name never leave the device.
 *
 * @param {string} companyId
 * @returns {Thunk<Promise<Outcome<CheckedFile>>>} `dropped` if nothing was picked, or `file_unreadable`.
 */
export const checkPickedFile =
  (companyId) =>
  async (dispatch, _getState, { files, picker, tasks }) => {
    let hashed = /** @type {Outcome<{ name: string, sha256: string }>} */ (failure('file_unreadable'));
    await tasks.attempt(async () => {
      const picked = await picker.pickPdf();
      if (!picked) return (hashed = failure('dropped'));
      const sha256 = await files.sha256(picked.uri).finally(() => files.close(picked.uri));
      return (hashed = success({ name: picked.name, sha256 }));
    });
    if (!hashed.ok) return hashed;

    const query = { sha256: hashed.data.sha256 };
    const outcome = await dispatch(request(checkFile, { companyId, params: { id: companyId }, query }));
    return outcome.ok ? success({ ...hashed.data, ...outcome.data }) : outcome;
  };
