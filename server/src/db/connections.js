import pg from 'pg';
import { OperatorError } from '../operator-error.js';

/** @import { Config } from '../config.js' */
/** @typedef {'request' | 'owner'} Role */

const { builtins, getTypeParser } = pg.types;
const parseTimestamp = getTypeParser(builtins.TIMESTAMPTZ);

/** Rows arrive as the API spells them: timestamps in ISO 8601, dates as text, counts as numbers. */
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.TIMESTAMPTZ, (/** @type {string} */ text) => parseTimestamp(text).toISOString());
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(builtins.INT8, Number);

// Policies inflate a plan's estimated cost, so compiling would start on queries that it only slows.
const TAKE_ROLE = {
  request: "select set_config('role', request_role(), false), set_config('jit', 'off', false)",
  owner: 'reset role',
};

/** @param {Config} config */
async function openPools({ databaseUrl, dataDir }) {
  if (databaseUrl) {
    const settings = { connectionString: databaseUrl, types, connectionTimeoutMillis: 5000, keepAlive: true };
    const request = new pg.Pool({ ...settings, max: 10, statement_timeout: 30_000 });
    await request.query('select').catch((error) => {
      throw new OperatorError(`DATABASE_URL cannot be opened: ${error.message || error.code}`);
    });
    return { request, owner: new pg.Pool({ ...settings, max: 5 }), embedded: undefined };
  }
  const { openEmbedded } = await import('./embedded.js');
  const embedded = await openEmbedded(dataDir);
  const pool = new pg.Pool({ ...embedded.poolConfig, types });
  return { request: pool, owner: pool, embedded };
}

/**
 * Lends connections, each already in the role asked for. PostgreSQL has a pool for each role; the
 * embedded database's one connection changes role when it must.
 * @param {Config} config
 * @param {(error: Error) => void} onIdleError
 */
export async function openConnections(config, onIdleError) {
  const { embedded, ...pools } = await openPools(config);
  const distinctPools = [...new Set(Object.values(pools))];
  for (const pool of distinctPools) {
    pool.on('error', onIdleError);
    // A connection lost while lent also fails its next query, which is where that is handled.
    pool.on('connect', (client) => client.on('error', () => {}));
  }
  /** @type {WeakMap<pg.PoolClient, Role>} */
  const roles = new WeakMap();

  return {
    /**
     * @template T
     * @param {Role} role
     * @param {(client: pg.PoolClient) => Promise<T>} work
     */
    async use(role, work) {
      const client = await pools[role].connect();
      try {
        if (embedded) await embedded.prepare(client);
        if (roles.get(client) !== role) {
          await client.query(TAKE_ROLE[role]);
          roles.set(client, role);
        }
        return await work(client);
      } finally {
        client.release();
      }
    },

    async close() {
      await Promise.all(distinctPools.map((pool) => pool.end()));
      await embedded?.close();
    },
  };
}

/** @typedef {Awaited<ReturnType<typeof openConnections>>} Connections */

/**
 * @template T
 * @param {pg.PoolClient} client
 * @param {() => Promise<T>} work
 */
export async function inTransaction(client, work) {
  await client.query('begin');
  try {
    const result = await work();
    await client.query('commit');
    return result;
  } catch (error) {
    // This fails only if the connection is gone, and the first error says more.
    await client.query('rollback').catch(() => {});
    throw error;
  }
}
