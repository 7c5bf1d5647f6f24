import { Refusal } from '@shared-compliance/contract/errors';
import sql from 'sql-template-tag';
import { rooms } from '../adapters/live.js';
import { hashToken } from '../secrets.js';
import { CONSOLE_COOKIE } from './credentials.js';
import { describeFailure } from './failures.js';

/**
 * @import { FastifyInstance } from 'fastify'
 * @import { Socket } from 'socket.io'
 * @import { Context } from '../context.js'
 * @import { Caller, Credential } from '../db/database.js'
 */

const HOST_RECHECK_MS = 60_000;

/**
 * Browsers send cookies with any site's WebSocket, so the console's counts only from its own origin.
 * @param {FastifyInstance} app
 * @param {Context} ctx
 * @param {Socket['handshake']} handshake
 * @returns {Credential}
 */
function credentialOf(app, { config }, { auth, headers }) {
  if (typeof auth.token === 'string') return { tokenHash: hashToken(auth.token), scope: null };
  const ownOrigin = [config.publicUrl, `http://${headers.host}`].includes(headers.origin ?? '');
  const cookie = auth.console && ownOrigin && app.parseCookie(headers.cookie ?? '')[CONSOLE_COOKIE];
  if (!cookie) throw new Refusal('unauthenticated', 'Sign in first.');
  return { tokenHash: hashToken(cookie), scope: 'host' };
}

/** @param {Context} ctx @param {Credential} credential */
const identify = (ctx, credential) =>
  ctx.db.as(credential, async (tx) => {
    const { caller } = tx;
    const user = await tx.row(sql`select email from users where id = ${caller.userId}`);
    const own = [
      rooms.session(caller.sessionId),
      ...(user ? [rooms.person(caller.scope, user.email)] : []),
      ...caller.membershipIds.map(rooms.membership),
      ...(caller.scope === 'host' ? caller.companyIds.map(rooms.hosts) : []),
    ];
    return { caller, own };
  });

/**
 * Admits sockets that have a session, and puts each in its caller's rooms.
 * @param {FastifyInstance} app
 * @param {Context} ctx
 */
export function serveSockets(app, ctx) {
  const { io } = ctx.live;
  io.attach(app.server);

  io.use(async (socket, next) => {
    try {
      const credential = credentialOf(app, ctx, socket.handshake);
      socket.data = { credential, ...(await identify(ctx, credential)) };
      next();
    } catch (error) {
      const { body } = describeFailure(error, (cause) => ctx.report(cause, 'socket'));
      next(Object.assign(new Error(body.error.message), { data: body.error }));
    }
  });

  io.on('connection', (socket) => {
    /** @type {{ credential: Credential, caller: Caller, own: string[] }} */
    const { credential, caller, own } = socket.data;
    socket.join(own);
    ctx.metrics.sockets.inc();
    socket.on('disconnect', () => ctx.metrics.sockets.dec());
    for (const feature of ctx.features) feature.socket?.(socket, { credential, caller }, ctx);

    async function recheck() {
      const now = await identify(ctx, credential).catch(() => undefined);
      const entitled = new Set([socket.id, ...(now?.own ?? [])]);
      if (!socket.connected) return;
      if (now && [...socket.rooms].every((room) => entitled.has(room))) socket.join(now.own);
      else socket.conn.close();
    }
    // A revocation between admitting the socket and joining its rooms would have missed it.
    void recheck();
    // Hosts hear every thread, so theirs end even if the server that revoked them died before saying so.
    if (caller.scope !== 'host') return;
    const timer = setInterval(recheck, HOST_RECHECK_MS);
    socket.on('disconnect', () => clearInterval(timer));
  });

  // Closing the transport, unlike a server-side disconnect, lets clients reconnect by themselves.
  app.addHook('preClose', async () => void io.engine.close());
}
