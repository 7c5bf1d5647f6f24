import * as z from 'zod/mini';

/** The HTTP status of each error code. Codes are stable; messages are for people and may change. */
export const ERROR_STATUS = /** @type {const} */ ({
  invalid_request: 400,
  sign_in_invalid: 400,
  unauthenticated: 401,
  forbidden: 403,
  company_not_found: 404,
  not_found: 404,
  conflict: 409,
  pass_refused: 409,
  document_withdrawn: 410,
  too_large: 413,
  unsupported_media_type: 415,
  range_not_satisfiable: 416,
  not_a_pdf: 422,
  pdf_truncated: 422,
  pdf_password: 422,
  pdf_unreadable: 422,
  file_unreadable: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  storage_full: 507,
});

/** @typedef {keyof typeof ERROR_STATUS} ErrorCode */

/** `code` is an open string so that an installed app still parses a newer server's errors. */
export const ErrorReply = z.object({
  error: z.object({ code: z.string(), message: z.string(), field: z.optional(z.string()) }),
});

/** An expected failure whose message is safe to show to the caller. */
export class Refusal extends Error {
  /**
   * @param {ErrorCode} code
   * @param {string} message
   * @param {string} [field] The input at fault, as a dotted path.
   */
  constructor(code, message, field) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
    this.field = field;
  }
}
