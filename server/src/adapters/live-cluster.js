import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';

/**
 * Carries Socket.IO's events between servers, through PostgreSQL.
 * @param {import('socket.io').Server} io
 * @param {string} databaseUrl
 * @param {(error: unknown) => void} report
 * @returns {Promise<() => Promise<void>>} What stops it.
 */
export async function joinCluster(io, databaseUrl, report) {
  const settings = { connectionString: databaseUrl, keepAlive: true, connectionTimeoutMillis: 5000 };
  // One connection keeps events in order: a revocation is announced before its sockets are cut.
  const publisher = new pg.Pool({ ...settings, max: 1 }).on('error', report);
  /** @type {pg.Client} */
  let listener;
  let onListening = () => {};

  // The adapter never gives back a listener that died, so it gets its own connection, not one from a pool.
  async function connect() {
    listener = new pg.Client(settings).on('error', report);
    await listener.connect();
    listener.once('drain', onListening);
    return Object.assign(listener, { release() {} });
  }

  await new Promise((resolve) => {
    onListening = () => {
      // Events sent while nothing listened are lost, revocations among them. Reconnecting checks each
      // socket's session again, and makes its client sync.
      for (const socket of io.sockets.sockets.values()) socket.conn.close();
      resolve(undefined);
    };
    const pool = /** @type {pg.Pool} */ (
      /** @type {unknown} */ ({ connect, query: publisher.query.bind(publisher) })
    );
    io.adapter(createAdapter(pool, { errorHandler: report }));
  });

  return async () => {
    // The adapter's last word tells the others that this server has left, so the publisher ends after it.
    await io.sockets.adapter.close();
    await publisher.query('select').catch(() => {});
    await Promise.all([listener.end(), publisher.end()]);
  };
}
