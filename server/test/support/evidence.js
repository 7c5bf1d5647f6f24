import { buffer } from 'node:stream/consumers';
import { fromBufferPromise } from 'yauzl';

/** Publishes the next version, and resolves to the Document with its bytes as `file`. */
export async function correct(
  world,
  company,
  document,
  { reason = 'Wrong lot number', file, ...fields } = {},
) {
  file ??= await world.makePdf({ text: `${document.title}, corrected` });
  const form = { reason, ...fields, file };
  return {
    ...(await world.call('POST', `/host/documents/${document.id}/versions`, {
      token: company.hostToken,
      form,
    })),
    file,
  };
}

export const cite = (world, company, document, cited) =>
  world.asHost(company, 'POST', `/host/documents/${document.id}/citations`, {
    citedId: cited.id,
    citedVersion: cited.version,
  });

/** Resolves to a Map from each path in a ZIP to its bytes. */
export async function unzip(bytes) {
  const files = new Map();
  const zip = await fromBufferPromise(bytes);
  for await (const entry of zip.eachEntry())
    files.set(entry.fileName, await buffer(await zip.openReadStreamPromise(entry)));
  return files;
}
