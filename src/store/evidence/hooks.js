import { listSigningKeys } from '@shared-compliance/contract/signing';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../hooks';
import { request } from '../request';
import { loadHistory } from './history';
import { holdingsReader } from './holdings';
import { selectEvidence } from './slice';

/** @import { Holdings } from '@shared-compliance/contract/evidence' */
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
export function useHoldings(companyId, asOf) {
  const dispatch = useAppDispatch();
  const reader = useMemo(() => holdingsReader(companyId, asOf), [companyId, asOf]);
  const { data, failure, retry } = useAnswer(companyId, reader.read);
  // Later pages belong to the answer that they continue, and go when a refresh replaces it.
  const [later, setLater] = useState(
    /** @type {{ base?: Holdings, holdings?: Holdings, failure?: string }} */ ({}),
  );
  const [wanted, setWanted] = useState({ reader, count: 0 });
  const { holdings = data, failure: moreFailure } = later.base === data ? later : {};
  const isShort = Boolean(
    holdings?.hasMore && wanted.reader === reader && holdings.items.length < wanted.count,
  );

  useEffect(() => {
    if (!holdings || !isShort || moreFailure) return;
    let isCurrent = true;
    void dispatch(reader.more(holdings)).then((outcome) => {
      if (!isCurrent) return;
      setLater(
        outcome.ok ? { base: data, holdings: outcome.data } : { base: data, holdings, failure: outcome.code },
      );
    });
    return () => void (isCurrent = false);
  }, [dispatch, reader, data, holdings, isShort, moreFailure]);

  return {
    holdings,
    failure,
    retry,
    moreFailure,
    isLoadingMore: isShort,
    loadMore: () => setWanted({ reader, count: (holdings?.items.length ?? 0) + 1 }),
    retryMore: () => setLater(({ failure: _, ...last }) => last),
  };
}

const askForKeys = request(listSigningKeys);

/** The key that the server signs bundles with now. @param {string} companyId */
export const useSigningKey = (companyId) => useAnswer(companyId, askForKeys).data?.items[0];
