import { CHANGED, MEMBERSHIP_REVOKED } from '@shared-compliance/contract/live';
import { Server } from 'socket.io';
import { hashToken } from '../secrets.js';
import { joinCluster } from './live-cluster.js';

/**
 * @import { Topic } from '@shared-compliance/contract/live'
 * @import { Scope } from '@shared-compliance/contract/auth'
 * @import { Tx } from '../db/database.js'
 */

const INVITED = 'invited';
const NUDGE_DELAY_MS = 1000;
const MAX_EVENT_BYTES = 64 * 1024;

export const rooms = {
  /** @param {string} id */
  session: (id) => `session:${id}`,
  /** @param {string} id */
  membership: (id) => `membership:${id}`,
  /** @param {string} companyId */
  hosts: (companyId) => `hosts:${companyId}`,
  /** Hashed, since room names travel between servers. @param {Scope} scope @param {string} email */
  person: (scope, email) => `${scope}:${hashToken(email).toString('base64url')}`,
};

/**
 * Tells connected clients what changed. Everything is sent only once its transaction has committed.
 * @param {import('../config.js').Config} config
 * @param {(error: unknown) => void} report
 */
export async function openLive({ databaseUrl }, report) {
  const io = new Server({ serveClient: false, maxHttpBufferSize: MAX_EVENT_BYTES });

  const leaveCluster = databaseUrl ? await joinCluster(io, databaseUrl, report) : undefined;

  /** Each server does this for its own sockets, so a whole import's batch is one event between servers.
   * @param {string} companyId @param {Scope} role @param {string[][]} people Each person's room and membership. */
  function admit(companyId, role, people) {
    for (const [person, id] of people) {
      const sockets = io.local.in(person);
      sockets.socketsJoin([rooms.membership(id), ...(role === 'host' ? [rooms.hosts(companyId)] : [])]);
      sockets.emit(CHANGED, { companyId, topic: 'company' });
    }
  }
  io.on(INVITED, admit);

  /** @type {Map<string, NodeJS.Timeout>} */
  const nudges = new Map();

  return {
    io,
    async close() {
      nudges.forEach(clearTimeout);
      await leaveCluster?.();
    },

    /**
     * Asks a company's hosts to sync soon. A busy company's many read marks become one event a second.
     * @param {string} companyId @param {Topic} topic
     */
    nudgeHosts(companyId, topic) {
      const key = topic + companyId;
      if (nudges.has(key)) return;
      const send = () =>
        nudges.delete(key) && io.to(rooms.hosts(companyId)).emit(CHANGED, { companyId, topic });
      nudges.set(key, setTimeout(send, NUDGE_DELAY_MS));
    },

    /**
     * Asks the company's hosts, and the guests named, to sync.
     * @param {Tx} tx
     * @param {string} companyId
     * @param {Topic} topic
     * @param {string[]} [membershipIds]
     */
    changed(tx, companyId, topic, membershipIds = []) {
      const audience = [rooms.hosts(companyId), ...membershipIds.map(rooms.membership)];
      tx.afterCommit(() => io.to(audience).emit(CHANGED, { companyId, topic }));
    },

    /**
     * Shows a new invitation to someone who is already signed in.
     * @param {Tx} tx
     * @param {string} companyId
     * @param {Scope} role
     * @param {{ id: string, invitedEmail: string }[]} memberships
     */
    invited(tx, companyId, role, memberships) {
      const people = memberships.map(({ id, invitedEmail }) => [rooms.person(role, invitedEmail), id]);
      tx.afterCommit(() => {
        admit(companyId, role, people);
        if (leaveCluster) io.serverSideEmit(INVITED, companyId, role, people);
      });
    },

    /** @param {Tx} tx @param {string} companyId @param {string[]} membershipIds */
    revoked(tx, companyId, membershipIds) {
      // With no room named, Socket.IO would address everyone.
      if (membershipIds.length === 0) return;
      tx.afterCommit(() => {
        const sockets = io.in(membershipIds.map(rooms.membership));
        sockets.emit(MEMBERSHIP_REVOKED, { companyId });
        sockets.disconnectSockets();
      });
    },

    /** @param {Tx} tx @param {string[]} sessionIds */
    sessionsEnded(tx, sessionIds) {
      if (sessionIds.length > 0)
        tx.afterCommit(() => io.in(sessionIds.map(rooms.session)).disconnectSockets());
    },
  };
}

/** @typedef {Awaited<ReturnType<typeof openLive>>} Live */
