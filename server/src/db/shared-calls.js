import { SESSION_IDLE_DAYS } from '@shared-compliance/contract/limits';
import DataLoader from 'dataloader';
import { run } from './run.js';

/**
 * @import { Connections } from './connections.js'
 * @import { Credential } from './database.js'
 */

// Small enough that a burst still spreads over several connections.
const CALLS_PER_STATEMENT = 8;

// A statement that holds several guests' locks could deadlock with a delivery. It gives way long before
// PostgreSQL would pick a victim.
const SHARED_LOCK_TIMEOUT = '50ms';

/**
 * Describes an SQL function that is safe to repeat, and that begins by authenticating a guest. That
 * replaces the whole identity, so several callers' calls can follow each other in one statement.
 * @param {string} name
 * @param {string[]} types Of its arguments after the first three.
 */
export const guestFunction = (name, types) => `
  select result.* from json_array_elements(
    case when set_config('lock_timeout', $1, true) is not null then $2::json end
  ) with ordinality as call (args, n),
  lateral ${name}(decode(args ->> 0, 'hex'), $3, ${SESSION_IDLE_DAYS},
    ${types.map((type, index) => `(args ->> ${index + 1})::${type}`)}) result
  order by n`;

/**
 * Calls that arrive in the same turn of the event loop share one round trip and one commit, so load
 * makes each cheaper, and a lone call waits for nothing.
 * @param {Connections} connections
 * @param {{ now(): Date }} clock
 */
export function sharedCaller(connections, clock) {
  /** @param {string} text @param {readonly unknown[][]} calls @returns {Promise<unknown[]>} A row or an error for each. */
  async function send(text, calls) {
    const alone = calls.length === 1;
    const values = [alone ? '0' : SHARED_LOCK_TIMEOUT, JSON.stringify(calls), clock.now().toISOString()];
    try {
      return await connections.use('request', (client) => run(client, { text, values }, true));
    } catch (error) {
      // One caller's refusal has rolled back the others too, so each goes again by itself.
      return alone ? [error] : (await Promise.all(calls.map((call) => send(text, [call])))).flat();
    }
  }

  /** @type {Map<string, DataLoader<unknown[], unknown>>} */
  const loaders = new Map();
  const options = {
    cache: false,
    maxBatchSize: CALLS_PER_STATEMENT,
    batchScheduleFn: (/** @type {() => void} */ dispatch) => void setImmediate(dispatch),
  };

  /**
   * @param {string} statement From `guestFunction`.
   * @param {Credential} credential
   * @param {unknown[]} args
   * @returns {Promise<any>} The function's one row.
   */
  return (statement, { tokenHash }, args) => {
    let loader = loaders.get(statement);
    if (!loader)
      loaders.set(statement, (loader = new DataLoader((calls) => send(statement, calls), options)));
    return loader.load([tokenHash.toString('hex'), ...args]);
  };
}
