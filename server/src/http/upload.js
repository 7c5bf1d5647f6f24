import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';

import { pipeline } from 'node:stream/promises';
import { Refusal } from '@shared-compliance/contract/errors';
import { JSON_BODY_MAX_BYTES } from '@shared-compliance/contract/limits';
import { scratchPath } from '../scratch.js';
import { parseInput } from './parse.js';

/**
 * @import { FastifyRequest } from 'fastify'
 * @import * as z from 'zod/mini'
 * @import { Config } from '../config.js'
 * @typedef {{ path: string, name: string, sizeBytes: number, sha256: string }} Upload
 */

/** @param {number} maxBytes */
const tooLarge = (maxBytes) =>
  new Refusal('too_large', `The file is over the limit of ${maxBytes / 2 ** 20} MB.`, 'file');

/**
 * @param {import('@fastify/multipart').MultipartFile} part
 * @param {string} path
 * @param {number} maxBytes
 * @returns {Promise<Upload>}
 */
async function save(part, path, maxBytes) {
  const hash = createHash('sha256');
  let sizeBytes = 0;
  await pipeline(
    part.file,
    async function* (/** @type {AsyncIterable<Buffer>} */ chunks) {
      for await (const chunk of chunks) {
        sizeBytes += chunk.length;
        if (sizeBytes > maxBytes) throw tooLarge(maxBytes);
        hash.update(chunk);
        yield chunk;
      }
    },
    createWriteStream(path, { mode: 0o600 }),
  );
  return { path, name: part.filename, sizeBytes, sha256: hash.digest('hex') };
}

/** @param {FastifyRequest} request @param {string} path @param {number} maxBytes */
async function readParts(request, path, maxBytes) {
  /** @type {Map<string, unknown>} */
  const fields = new Map();
  /** @type {Upload | undefined} */
  let file;
  const limits = { files: 1, fields: 30, fieldSize: JSON_BODY_MAX_BYTES, fileSize: maxBytes + 1 };
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'file') file = await save(part, path, maxBytes);
      else if (part.valueTruncated)
        throw new Refusal('too_large', `${part.fieldname} is too long`, part.fieldname);
      // A form sends an empty string for what was left out. A field labelled as JSON arrives parsed.
      else if (part.value !== '')
        fields.set(part.fieldname, typeof part.value === 'string' ? part.value : JSON.stringify(part.value));
    }
  } catch (error) {
    // Unread, the rest of the body would block the connection's next request, and a browser would miss the refusal.
    request.raw.unpipe().resume();
    if (error instanceof Refusal || 'syscall' in /** @type {Error} */ (error)) throw error;
    throw new Refusal('invalid_request', 'body must be a complete multipart form with one file', 'body');
  }
  if (!file) throw new Refusal('invalid_request', 'file is required', 'file');
  return { fields: Object.fromEntries(fields), file };
}

/**
 * Streams a multipart request's file to a temporary path, hands it to `use` with the parsed fields, and
 * then deletes it. Authorise the caller first.
 * @template {z.ZodMiniType} Form
 * @template T
 * @param {Config} config
 * @param {FastifyRequest} request
 * @param {{ form: Form, maxBytes: number }} expected
 * @param {(fields: z.output<Form>, file: Upload) => Promise<T>} use
 */
export async function withUpload(config, request, { form, maxBytes }, use) {
  if (!request.isMultipart())
    throw new Refusal('unsupported_media_type', 'Send this call as multipart/form-data.');
  if (Number(request.headers['content-length']) > maxBytes + JSON_BODY_MAX_BYTES) throw tooLarge(maxBytes);
  const path = scratchPath(config);
  try {
    const { fields, file } = await readParts(request, path, maxBytes);
    return await use(parseInput(form, fields, 'body'), file);
  } finally {
    await rm(path, { force: true });
  }
}
