import { ERROR_STATUS, Refusal } from '@shared-compliance/contract/errors';
import { JSON_BODY_MAX_BYTES } from '@shared-compliance/contract/limits';

// Lost or refused connections, and PostgreSQL's classes for connection, resource and operator trouble.
const OUTAGE_CODES = /^(ECONN|EPIPE|ETIMEDOUT|EHOST|ENETUNREACH|ENOTFOUND|EAI_AGAIN|08|53|57)/;
const OUTAGE_MESSAGES =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered)/;

/**
 * What to tell the caller about an error. Nothing unexpected may become a 401, 403 or 404, because
 * those make a phone delete its data.
 * @param {unknown} error
 */
function refusalFor(error) {
  if (error instanceof Refusal) return error;
  const {
    code = '',
    message = '',
    statusCode,
  } = /** @type {Partial<import('fastify').FastifyError>} */ (error);
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new Refusal(
      'too_large',
      `The body is over the limit of ${JSON_BODY_MAX_BYTES / 2 ** 20} MB.`,
      'body',
    );
  }
  if (statusCode === 415)
    return new Refusal('unsupported_media_type', 'This call does not take that Content-Type.');
  if (statusCode && statusCode >= 400 && statusCode < 500)
    return new Refusal('invalid_request', message, 'body');
  // The last is a read-only database, which is what the embedded one and most managed ones become when full.
  if (['ENOSPC', 'EDQUOT', '53100', '25006'].includes(code)) {
    return new Refusal('storage_full', 'The server is out of disk space. Nothing was saved.');
  }
  if (OUTAGE_CODES.test(code) || OUTAGE_MESSAGES.test(message)) {
    return new Refusal('unavailable', 'The server cannot reach its database or storage. Try again shortly.');
  }
  return new Refusal('internal', 'Something went wrong on the server.');
}

/**
 * Turns any error into the contract's status and body, and reports those that are the server's fault.
 * @param {unknown} error
 * @param {(error: unknown) => void} report
 */
export function describeFailure(error, report) {
  const { code, message, field } = refusalFor(error);
  const status = ERROR_STATUS[code];
  if (status >= 500) report(error instanceof Refusal ? (error.cause ?? error) : error);
  return { status, body: { error: { code, message, field } } };
}
