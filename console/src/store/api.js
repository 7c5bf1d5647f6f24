import { CONSOLE_HEADER } from '@shared-compliance/contract/auth';
import { ErrorReply } from '@shared-compliance/contract/errors';
import { pathOf } from '@shared-compliance/contract/route';
import axios from 'axios';
import { reportError } from './error-reports.js';
import { sentence } from './format.js';

/** @import { Parsed, Route, Sent } from '@shared-compliance/contract/route' */

const READ_TIMEOUT_MS = 30_000;
const WRITE_TIMEOUT_MS = 120_000;

/** A failed call. `code` is the server's, or `offline` when the API did not answer. */
export class ApiError extends Error {
  /** @param {{ code: string, message: string, field?: string }} failure */
  constructor({ code, message, field }) {
    // The sign-in page covers this failure, so it is read only once the person is back.
    super(code === 'unauthenticated' ? 'Your session had ended. Try again.' : sentence(message));
    this.name = 'ApiError';
    this.code = code;
    this.field = field;
  }
}

/**
 * @template {Route} R
 * @typedef {object} Request
 * @property {Record<string, string>} [params]
 * @property {Partial<Sent<R, 'query'>>} [query] Blank values are left out.
 * @property {Sent<R, 'body'>} [body]
 * @property {Record<string, unknown>} [form] Multipart fields. Whatever is not text is sent as JSON.
 * @property {File} [file]
 * @property {(fraction: number) => void} [onProgress] How much of the file has been sent.
 * @property {AbortSignal} [signal]
 */

/**
 * The address of a call, for links that download or show a file.
 * @template {Route} R
 * @param {R} route
 * @param {Pick<Request<R>, 'params' | 'query'>} [request]
 */
export function urlOf(route, { params, query } = {}) {
  const given = Object.entries(query ?? {}).filter(([, value]) => value != null && value !== '');
  return axios.getUri({ url: pathOf(route, params), params: Object.fromEntries(given) });
}

/** Multipart fields as the server reads them. @param {Record<string, unknown>} fields */
export const encodeFields = (fields) =>
  Object.fromEntries(
    Object.entries(fields)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, typeof value === 'string' ? value : JSON.stringify(value)]),
  );

/**
 * @param {Record<string, unknown>} fields
 * @param {File} file
 */
function multipart(fields, file) {
  const data = new FormData();
  for (const [name, value] of Object.entries(encodeFields(fields))) data.append(name, value);
  // The server streams the file, so it has to come last.
  data.append('file', file);
  return data;
}

/** @param {unknown} error */
function explain(error) {
  if (!axios.isAxiosError(error) || axios.isCancel(error)) return error;
  return new ApiError(
    ErrorReply.safeParse(/** @type {import('axios').AxiosError} */ (error).response?.data).data?.error ?? {
      code: 'offline',
      message: 'The server cannot be reached. Check your connection and try again.',
    },
  );
}

/**
 * Makes one call of the contract, and parses its reply.
 * @template {Route} R
 * @param {R} route
 * @param {Request<R>} [request]
 * @returns {Promise<Parsed<R, 'reply'>>}
 */
export async function call(route, request = {}) {
  const { body, form = {}, file, onProgress, signal } = request;
  const { data } = await axios
    .request({
      method: route.method,
      url: urlOf(route, request),
      headers: { [CONSOLE_HEADER]: '1' },
      data: file ? multipart(form, file) : body,
      timeout: file ? 0 : route.method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS,
      onUploadProgress: onProgress && ((event) => onProgress(event.progress ?? 0)),
      signal,
    })
    .catch((error) => Promise.reject(explain(error)));
  const reply = route.reply?.safeParse(data);
  if (reply?.error) {
    reportError(reply.error);
    throw new ApiError({ code: 'bad_reply', message: 'The reply was not understood. Reload the page.' });
  }
  return /** @type {Parsed<R, 'reply'>} */ (reply?.data);
}
