import { pino } from 'pino';

/** @import { Config } from './config.js' */

/**
 * An error's message can quote an address, a token or a guest's text, so only its kind and place are logged.
 * @param {unknown} error
 */
function describe(error) {
  const {
    name,
    code,
    stack = '',
  } = /** @type {NodeJS.ErrnoException} */ (error instanceof Error ? error : {});
  return { type: name, code, frames: stack.split('\n').filter((line) => /^ +at .+:\d+:\d+\)?$/.test(line)) };
}

/** @param {Config} config @param {import('pino').DestinationStream} [destination] */
export function createLogging(config, destination) {
  const log = pino({ level: config.logLevel, base: undefined }, destination);
  return {
    log,
    /** @param {unknown} error @param {string} where */
    report: (error, where) => log.error({ where, error: describe(error) }),
  };
}
