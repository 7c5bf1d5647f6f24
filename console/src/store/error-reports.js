import { bugsnagOptions, reporterFor } from '@shared-compliance/contract/error-report';
import { version } from '../../package.json';

/** The server fills this in when it has a key. Until then the library is not even fetched. */
const apiKey = document.querySelector('meta[name="bugsnag-api-key"]')?.getAttribute('content') ?? '';

const reporter = /^[0-9a-f]{32}$/i.test(apiKey)
  ? import('@bugsnag/js').then(({ default: Bugsnag }) =>
      reporterFor(Bugsnag.createClient(bugsnagOptions({ apiKey, appVersion: version }))),
    )
  : undefined;

/** @param {unknown} error */
export function reportError(error) {
  console.error(error);
  void reporter?.then(({ report }) => report(error));
}
