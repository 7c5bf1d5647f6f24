import { fileURLToPath } from 'node:url';
import Postgrator from 'postgrator';
import { OperatorError } from '../operator-error.js';
import { inTransaction } from './connections.js';

/** @import { Connections } from './connections.js' */

const PATTERN = `${fileURLToPath(new URL('../../migrations', import.meta.url)).replaceAll('\\', '/')}/*.sql`;

/**
 * Applies what is missing of migrations/ in one transaction. Servers that start together take turns.
 * @param {Connections} connections
 * @param {number} [target] The format of a backup about to be loaded. This release's by default.
 */
export const migrate = (connections, target) =>
  connections.use('owner', (client) =>
    inTransaction(client, async () => {
      await client.query("select pg_advisory_xact_lock(hashtext('migrations'))");
      const postgrator = new Postgrator({
        driver: 'pg',
        migrationPattern: PATTERN,
        newline: 'LF',
        execQuery: (text) => client.query(text),
      });
      const [stored, known] = [await postgrator.getDatabaseVersion(), await postgrator.getMaxVersion()];
      if (stored > known) {
        throw new OperatorError(
          `The database is at format ${stored}, and this server knows only up to ${known}. Run a newer release.`,
        );
      }
      if (target && target > known) throw new OperatorError('That backup was made by a newer release.');
      if (target && stored > target) {
        throw new OperatorError(
          'That backup is older than this database. Use one that no server has opened.',
        );
      }
      await postgrator.migrate(String(target ?? known));
    }),
  );
