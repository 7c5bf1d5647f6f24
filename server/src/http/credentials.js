import { CONSOLE_HEADER } from '@shared-compliance/contract/auth';
import { Refusal } from '@shared-compliance/contract/errors';
import { hashToken } from '../secrets.js';

/**
 * @import { FastifyRequest } from 'fastify'
 * @import { Credential } from '../db/database.js'
 */

export const CONSOLE_COOKIE = 'console_session';

/** @param {FastifyRequest} request */
export const bearerOf = (request) => /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/** @param {FastifyRequest} request @returns {string | undefined} */
export const cookieOf = (request) => request.server.parseCookie(request.headers.cookie ?? '')[CONSOLE_COOKIE];

/** Another site can neither set this header nor, with SameSite, send the cookie. @param {FastifyRequest} request */
export function assertFromConsole(request) {
  if (request.method === 'GET' || request.method === 'HEAD' || request.headers[CONSOLE_HEADER]) return;
  throw new Refusal(
    'forbidden',
    `A call that uses the console's cookie must send the ${CONSOLE_HEADER} header.`,
  );
}

/**
 * @param {FastifyRequest} request
 * @param {'guest' | 'host' | 'session'} access
 * @returns {Credential}
 */
export function credentialOf(request, access) {
  const bearer = bearerOf(request);
  if (bearer) return { tokenHash: hashToken(bearer), scope: access === 'session' ? null : access };

  const cookie = access !== 'guest' && cookieOf(request);
  if (!cookie) throw new Refusal('unauthenticated', 'Sign in first.');
  assertFromConsole(request);
  return { tokenHash: hashToken(cookie), scope: 'host' };
}
