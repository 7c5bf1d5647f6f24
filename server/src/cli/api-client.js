import { ErrorReply } from '@shared-compliance/contract/errors';
import { pathOf } from '@shared-compliance/contract/route';
import { localUrl, readConfig } from '../config.js';
import { OperatorError } from '../operator-error.js';
import { findOperatorToken } from '../operator-token.js';

/** @import { Parsed, Route } from '@shared-compliance/contract/route' */

/**
 * Calls the server that runs with the same settings, as the operator unless a token is given.
 * @template {Route} R
 * @param {R} route
 * @param {{ params?: Record<string, string>, body?: object, token?: string }} [request] `body` may be FormData.
 * @returns {Promise<Parsed<R, 'reply'>>}
 */
export async function callServer(route, { params, body, token } = {}) {
  const config = readConfig(process.env);
  const bearer = token ?? findOperatorToken(config);
  if (!bearer)
    throw new OperatorError(
      `No operator token in ${config.dataDir}. Start the server, or set OPERATOR_TOKEN.`,
    );

  const url = localUrl(config.host, config.port);
  const isJson = body && !(body instanceof FormData);
  const response = await fetch(url + pathOf(route, params), {
    method: route.method,
    headers: { authorization: `Bearer ${bearer}`, ...(isJson && { 'content-type': 'application/json' }) },
    body: isJson ? JSON.stringify(body) : body,
  }).catch(() => {
    throw new OperatorError(
      `No server answers at ${url}. Start it, or set PORT and HOST as they are set for it.`,
    );
  });
  const reply = await response.json().catch(() => undefined);
  if (response.ok) return /** @type {Parsed<R, 'reply'>} */ (reply);
  throw new OperatorError(
    ErrorReply.safeParse(reply).data?.error.message ?? `${url} answered ${response.status}.`,
  );
}
