import { bugsnagOptions, reporterFor } from '@shared-compliance/contract/error-report';
import { version } from '../../package.json';

/** The server fills these in. Without a key, the library is not even fetched. */
const [apiKey, endpoint] = ['api-key', 'endpoint'].map(
  (name) => document.querySelector(`meta[name="bugsnag-${name}"]`)?.getAttribute('content') ?? '',
);

const reporter = /^[0-9a-f]{32}$/i.test(apiKey)
  ? import('@bugsnag/js').then(({ default: Bugsnag }) =>
      reporterFor(Bugsnag.createClient(bugsnagOptions({ apiKey, endpoint, appVersion: version }))),
    )
  : undefined;

/** @param {unknown} error */
export function reportError(error) {
  console.error(error);
  void reporter?.then(({ report }) => report(error));
}
