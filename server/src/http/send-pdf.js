import { Refusal } from '@shared-compliance/contract/errors';
import contentDisposition from 'content-disposition';
import parseRange from 'range-parser';
import sanitize from 'sanitize-filename';

/**
 * @import { FastifyReply, FastifyRequest } from 'fastify'
 * @import { Storage } from '../adapters/storage.js'
 * @typedef {{ title: string, fileKey: string, fileSizeBytes: number, sha256: string }} StoredPdf
 */

/**
 * The one range asked for. Several ranges, a malformed header or a stale If-Range get the whole file.
 * @param {FastifyRequest['headers']} headers
 * @param {number} size
 * @param {string} etag
 */
function rangeOf({ range, 'if-range': ifRange }, size, etag) {
  if (!range || (ifRange && ifRange !== etag)) return undefined;
  const ranges = parseRange(size, range, { combine: true });
  if (ranges === -1) return 'unsatisfiable';
  return ranges !== -2 && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

/**
 * Streams a stored PDF that the caller has already been allowed to read.
 * @param {Storage} storage
 * @param {{ request: FastifyRequest, reply: FastifyReply }} call
 * @param {StoredPdf} file
 */
export async function sendPdf(storage, { request, reply }, { title, fileKey, fileSizeBytes, sha256 }) {
  const etag = `"${sha256}"`;
  if (request.headers['if-none-match']?.includes(etag)) return reply.code(304).header('etag', etag).send();

  const range = rangeOf(request.headers, fileSizeBytes, etag);
  if (range === 'unsatisfiable') {
    reply.header('content-range', `bytes */${fileSizeBytes}`);
    throw new Refusal(
      'range_not_satisfiable',
      `Range must lie within the file's ${fileSizeBytes} bytes.`,
      'Range',
    );
  }
  const stream = await storage.read(fileKey, range).catch((cause) => {
    throw Object.assign(new Refusal('unavailable', 'The file cannot be read just now. Try again shortly.'), {
      cause,
    });
  });
  if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${fileSizeBytes}`);
  return reply
    .headers({
      etag,
      'accept-ranges': 'bytes',
      'content-type': 'application/pdf',
      'content-length': range ? range.end - range.start + 1 : fileSizeBytes,
      'content-disposition': contentDisposition(
        `${sanitize(title, { replacement: '-' }) || 'document'}.pdf`,
        {
          type: 'inline',
        },
      ),
    })
    .send(stream);
}
