import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { newToken } from './secrets.js';

/** @import { Config } from './config.js' */

/** @param {Config} config */
const pathOf = (config) => join(config.dataDir, 'operator-token');

/** The setting, or else the token kept in the data folder, if there is one. @param {Config} config */
export const findOperatorToken = (config) =>
  config.operatorToken ??
  (existsSync(pathOf(config)) ? readFileSync(pathOf(config), 'utf8').trim() : undefined);

/** @param {Config} config */
export function ensureOperatorToken(config) {
  const found = findOperatorToken(config);
  if (found) return found;
  const token = newToken();
  writeFileSync(pathOf(config), `${token}\n`, { mode: 0o600, flush: true });
  return token;
}
