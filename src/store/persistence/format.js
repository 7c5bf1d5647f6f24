/** @import { Storage } from '../services/storage' */

const FORMAT_KEY = 'format';

/**
 * Entry n turns format n + 1 into format n + 2. One may be cut short and run again, so it must be repeatable.
 *
 * @type {((storage: Storage) => Promise<void>)[]}
 */
const MIGRATIONS = [];

/**
 * Brings the stored rows to this app's format. Rows written by a newer app cannot be read safely, so they
 * are removed and the user signs in again.
 *
 * @param {Storage} storage
 */
export async function migrate(storage, migrations = MIGRATIONS) {
  const current = migrations.length + 1;
  const [stored] = await storage.read([FORMAT_KEY]);
  /** @param {number} version */
  const record = (version) => storage.write([[FORMAT_KEY, String(version)]]);

  if (stored === null) return record(current);
  if (Number(stored) > current) {
    await storage.remove((await storage.keys()).filter((key) => key !== FORMAT_KEY));
    return record(current);
  }
  for (let version = Number(stored); version < current; version += 1) {
    await migrations[version - 1](storage);
    await record(version + 1);
  }
}
