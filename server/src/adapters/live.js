import { CHANGED, MEMBERSHIP_REVOKED } from '@shared-compliance/contract/live';
import { Server } from 'socket.io';
import { hashToken } from '../secrets.js';

/**
 * @import { Topic } from '@shared-compliance/contract/live'
 * @import { Scope } from '@shared-compliance/contract/auth'
 * @import { Tx } from '../db/database.js'
 */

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

/** Tells connected clients what changed. Everything is sent only once its transaction has committed. */
export function createLive() {
  const io = new Server({ serveClient: false, maxHttpBufferSize: MAX_EVENT_BYTES });

  return {
    io,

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
      tx.afterCommit(() => {
        for (const { id, invitedEmail } of memberships) {
          const sockets = io.in(rooms.person(role, invitedEmail));
          sockets.socketsJoin([rooms.membership(id), ...(role === 'host' ? [rooms.hosts(companyId)] : [])]);
          sockets.emit(CHANGED, { companyId, topic: 'company' });
        }
      });
    },

    /** @param {Tx} tx @param {{ id: string, companyId: string }} membership */
    revoked(tx, { id, companyId }) {
      tx.afterCommit(() => {
        io.to(rooms.membership(id)).emit(MEMBERSHIP_REVOKED, { companyId });
        io.in(rooms.membership(id)).disconnectSockets();
      });
    },

    /** @param {Tx} tx @param {string[]} sessionIds */
    sessionsEnded(tx, sessionIds) {
      // With no room named, Socket.IO would disconnect everyone.
      if (sessionIds.length > 0)
        tx.afterCommit(() => io.in(sessionIds.map(rooms.session)).disconnectSockets());
    },
  };
}

/** @typedef {ReturnType<typeof createLive>} Live */
