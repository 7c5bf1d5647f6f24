import { useCallback } from 'react';
import { useT, useToast } from '../../components';

/** @type {Record<string, string | undefined>} */
const REASONS = {
  offline: 'common.needsConnection',
  device_storage: 'common.storageFull',
  damaged: 'common.damaged',
  rate_limited: 'common.rateLimited',
};

/** The catalogue key that explains a failed outcome's code. @param {string} code */
export const reasonFor = (code) => REASONS[code] ?? 'common.failed';

/**
 * Gives a function that shows why an outcome failed, or the `done` message if it did not.
 * @returns {(outcome: import('../../store/types').Outcome<unknown>, done?: string) => void}
 */
export function useOutcomeToast() {
  const t = useT();
  const toast = useToast();
  return useCallback(
    (outcome, done) => {
      if (outcome.ok && done) toast(done);
      if (!outcome.ok && outcome.code !== 'dropped') toast(t(reasonFor(outcome.code)), 'danger');
    },
    [t, toast],
  );
}
