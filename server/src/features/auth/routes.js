import {
  getMe,
  openConsoleSession,
  requestLink,
  setLanguage,
  signOut,
  verify,
} from '@shared-compliance/contract/auth';
import { Refusal } from '@shared-compliance/contract/errors';
import { SESSION_IDLE_DAYS } from '@shared-compliance/contract/limits';
import { assertFromConsole, bearerOf, CONSOLE_COOKIE, cookieOf } from '../../http/credentials.js';
import { chooseLanguage, currentUser, endSession, queueSignInMail, signIn } from './service.js';

/**
 * @import { FastifyReply, FastifyRequest } from 'fastify'
 * @import { Context } from '../../context.js'
 */

// Wide enough for a whole office behind one address.
const PER_IP = { points: 600, seconds: 60, shared: true };

/** @param {Context} ctx @param {FastifyReply} reply @param {string} token A host session's. */
export function setConsoleCookie({ config }, reply, token) {
  reply.setCookie(CONSOLE_COOKIE, token, {
    path: '/',
    httpOnly: true,
    sameSite: 'strict',
    secure: config.publicUrl.startsWith('https:'),
    maxAge: SESSION_IDLE_DAYS * 24 * 3600,
  });
}

/** @param {import('../../http/router.js').Router} router @param {Context} ctx */
export function authRoutes({ handle, transact }, ctx) {
  const mayRequest = ctx.createLimiter({ name: 'link', ...PER_IP });
  const mayVerify = ctx.createLimiter({ name: 'verify', ...PER_IP });

  /** @param {FastifyRequest} request @param {Parameters<typeof signIn>[1]} proof */
  async function limitedSignIn(request, proof) {
    if (await mayVerify(request.ip)) return signIn(ctx, proof);
    throw new Refusal('rate_limited', 'Too many sign-in attempts from this network. Wait a minute.');
  }

  handle(requestLink, async ({ request, body }) => {
    if (await mayRequest(request.ip)) queueSignInMail(ctx, body);
    return { message: 'If that address has an invitation, a sign-in link is on its way.' };
  });

  handle(verify, ({ request, body }) => limitedSignIn(request, body));

  handle(openConsoleSession, async ({ request, reply, body }) => {
    assertFromConsole(request);
    const { token, user } = await limitedSignIn(request, { ...body, scope: 'host' });
    setConsoleCookie(ctx, reply, token);
    return { user };
  });

  transact(signOut, async (tx, { request, reply }) => {
    await endSession(ctx, tx);
    if (!bearerOf(request)) reply.clearCookie(CONSOLE_COOKIE, { path: '/' });
  });

  transact(getMe, (tx, { request, reply }) => {
    // The console asks at every start, which keeps its cookie sliding along with the session.
    if (!bearerOf(request)) setConsoleCookie(ctx, reply, /** @type {string} */ (cookieOf(request)));
    return currentUser(tx);
  });
  transact(setLanguage, (tx, { body }) => chooseLanguage(tx, body.language));
}
