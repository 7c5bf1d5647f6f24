import { listHoldings } from '@shared-compliance/contract/evidence';
import { listSigningKeys } from '@shared-compliance/contract/signing';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../hooks';
import { request } from '../request';
import { loadHistory } from './history';
import { refreshing } from './refreshing';
import { selectEvidence } from './slice';

/** @import { Outcome, Thunk } from '../types' */
/** @import { EvidenceState } from './slice' */

/**
 * @template {keyof EvidenceState} Field
 * @param {string} companyId
 * @param {Field} field
 */
export const useEvidence = (companyId, field) =>
  useAppSelector((state) => selectEvidence(state, companyId)[field]);

/**
 * Asks now and after each sync. An answer stays through a failed refresh, but never outlives its question.
 *
 * @template T
 * @param {string} companyId
 * @param {Thunk<Promise<Outcome<T>>>} question Must keep its identity between renders, and answer in the order asked.
 */
function useAnswer(companyId, question) {
  const dispatch = useAppDispatch();
  const syncs = useEvidence(companyId, 'syncs');
  const [attempt, setAttempt] = useState(0);
  const [answer, setAnswer] = useState(
    /** @type {{ question?: unknown, data?: T, failure?: string }} */ ({}),
  );

  const answered = useEffectEvent((/** @type {unknown} */ asked, /** @type {Outcome<T>} */ outcome) => {
    if (asked !== question) return;
    setAnswer((last) => {
      const kept = last.question === question ? last.data : undefined;
      return outcome.ok ? { question, data: outcome.data } : { question, data: kept, failure: outcome.code };
    });
  });
  useEffect(() => {
    void dispatch(question).then((outcome) => answered(question, outcome));
  }, [dispatch, question, syncs, attempt]);

  const { data, failure } = answer.question === question ? answer : {};
  function retry() {
    setAnswer(({ failure: _, ...last }) => last);
    setAttempt((count) => count + 1);
  }
  return { data, failure, retry };
}

/** @param {string} companyId @param {string} documentId */
export function useHistory(companyId, documentId) {
  const { failure, retry } = useAnswer(
    companyId,
    useMemo(() => loadHistory(companyId, documentId), [companyId, documentId]),
  );
  const history = useAppSelector((state) => selectEvidence(state, companyId).histories[documentId]);
  return { history, failure, retry };
}

/** @param {string} companyId @param {string} [asOf] Now by default. */
export const useHoldings = (companyId, asOf) =>
  useAnswer(
    companyId,
    useMemo(
      () =>
        refreshing(companyId, `holdings/${asOf}`, (dispatch) =>
          dispatch(request(listHoldings, { companyId, params: { id: companyId }, query: { asOf } })),
        ),
      [companyId, asOf],
    ),
  );

const askForKeys = request(listSigningKeys);

/** The key that the server signs bundles with now. @param {string} companyId */
export const useSigningKey = (companyId) => useAnswer(companyId, askForKeys).data?.items[0];
