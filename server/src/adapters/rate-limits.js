import { RateLimiterMemory, RateLimiterPostgres } from 'rate-limiter-flexible';
import { hashToken } from '../secrets.js';

/**
 * @typedef {object} Limit
 * @property {string} name
 * @property {number} points How many uses are allowed…
 * @property {number} seconds …in this long.
 * @property {boolean} [shared] Counted across all servers, at the cost of a query for each use.
 */

/**
 * @param {import('../config.js').Config} config
 * @param {import('../db/connections.js').Connections} connections
 * @returns {(limit: Limit) => (key: string) => Promise<boolean>} Makes a function that counts one use and
 *   says whether it is within the limit.
 */
export const limiterFactory =
  ({ databaseUrl }, connections) =>
  ({ name, points, seconds, shared }) => {
    const options = { keyPrefix: name, points, duration: seconds };
    const local = new RateLimiterMemory(options);
    const limiter =
      shared && databaseUrl
        ? new RateLimiterPostgres({
            ...options,
            tableName: 'rate_limits',
            tableCreated: true,
            storeType: 'pool',
            storeClient: {
              query: (/** @type {import('pg').QueryConfig} */ query) =>
                connections.use('owner', (client) => client.query(query)),
            },
            inMemoryBlockOnConsumed: points + 1,
            insuranceLimiter: local,
          })
        : local;
    return (key) =>
      limiter.consume(hashToken(key).toString('base64url')).then(
        () => true,
        () => false,
      );
  };
