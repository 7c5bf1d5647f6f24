import { bugsnagOptions, reporterFor } from '@shared-compliance/contract/error-report';
import Constants from 'expo-constants';

function startBugsnag() {
  // Metro leaves the library out of a build that has no key.
  if (process.env.EXPO_PUBLIC_BUGSNAG_API_KEY) {
    const Bugsnag = require('@bugsnag/js').default;
    return Bugsnag.createClient(
      bugsnagOptions({
        apiKey: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY,
        endpoint: process.env.EXPO_PUBLIC_BUGSNAG_ENDPOINT,
        appVersion: Constants.expoConfig?.version,
      }),
    );
  }
}

/** The web has no Crashlytics, so Bugsnag takes uncaught errors too. */
export const createErrorReports = () => reporterFor(startBugsnag());
