/**
 * npm's `prepare` hook, the only one that runs both for `npm pack` and for an install from a git URL.
 * It puts the built pages in the package. An install inside a checkout runs it too, and needs nothing.
 */
import { existsSync, lstatSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './steps.mjs';

const { env } = process;

/** @param {string} path */
const isRoot = (path) => existsSync(path) && realpathSync(path) === realpathSync(ROOT);

/**
 * Under `npm install -g git+…`, npm's install inside its temporary clone inherits `-g`. It links the
 * clone where the package is about to be unpacked, and the package would be deleted with the clone.
 */
function unlinkTemporaryClone() {
  const isTemporary = realpathSync(ROOT).includes(join('_cacache', 'tmp'));
  if (env.npm_config_global !== 'true' || !isTemporary) return;
  const modules = process.platform === 'win32' ? 'node_modules' : 'lib/node_modules';
  const destination = join(String(env.npm_config_global_prefix), modules, String(env.npm_package_name));
  if (!isRoot(destination) || !lstatSync(destination).isSymbolicLink()) return;
  unlinkSync(destination);
  mkdirSync(destination);
}

if (env.npm_command === 'pack' || !isRoot(env.npm_config_local_prefix ?? '')) {
  unlinkTemporaryClone();
  await import('./build.mjs');
}
