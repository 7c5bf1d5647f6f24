import Bugsnag from '@bugsnag/node';
import { bugsnagOptions, describeError, reporterFor } from '@shared-compliance/contract/error-report';
import { pino } from 'pino';
import { VERSION } from './version.js';

/** @import { Config } from './config.js' */

/** @param {Config} config */
function bugsnagClient({ bugsnag }) {
  if (!bugsnag) return undefined;
  // Uncaught errors reach report() as the server shuts down, so Bugsnag's own handlers would send them twice.
  return Bugsnag.default.createClient({
    ...bugsnagOptions({ ...bugsnag, appVersion: VERSION }),
    autoDetectErrors: false,
  });
}

/** Under load, one write for many lines. pino flushes what is left when the process exits. */
const bufferedStdout = () => pino.destination({ sync: false, minLength: 4096, periodicFlush: 200 });

/**
 * An error's message can quote an address, a token or a guest's text, so the log and Bugsnag get only
 * what the shared allow-list lets through.
 * @param {Config} config
 * @param {import('./adapters/metrics.js').Metrics} metrics
 * @param {import('pino').DestinationStream} [destination]
 */
export function createLogging(config, metrics, destination = bufferedStdout()) {
  const log = pino({ level: config.logLevel, base: undefined }, destination);
  const reporter = reporterFor(bugsnagClient(config));
  return {
    log,
    /** @param {unknown} error @param {string} where */
    report(error, where) {
      log.error({ where, error: describeError(error) });
      metrics.errors.inc({ where });
      reporter.report(error);
    },
  };
}
