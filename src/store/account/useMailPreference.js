import { getMailPreference, setMailPreference } from '@shared-compliance/contract/notices';
import { useEffect, useState } from 'react';
import { selectIsOffline } from '../connection/selectors';
import { useAppDispatch, useAppSelector } from '../hooks';
import { request } from '../request';

/**
 * Whether a company's news is mailed: undefined until the server has said. A link in any mail can change it,
 * so it is asked for each time it comes into sight.
 * @param {string} companyId @param {boolean} inSight
 */
export function useMailPreference(companyId, inSight) {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const [enabled, setEnabled] = useState(/** @type {boolean | undefined} */ (undefined));

  useEffect(() => {
    if (!inSight || isOffline) return;
    void dispatch(request(getMailPreference, { companyId, params: { id: companyId } })).then(
      (outcome) => outcome.ok && setEnabled(outcome.data.enabled),
    );
  }, [dispatch, companyId, inSight, isOffline]);

  /** @param {boolean} wanted */
  async function choose(wanted) {
    setEnabled(wanted);
    const outcome = await dispatch(
      request(setMailPreference, { companyId, params: { id: companyId }, body: { enabled: wanted } }),
    );
    if (!outcome.ok) setEnabled(!wanted);
    return outcome;
  }

  return { enabled, choose };
}
