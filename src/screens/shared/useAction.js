import { useState } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { useOutcomeToast } from './failures';

/** @import { Outcome, Thunk } from '../../store/types' */

/**
 * The props of a button that runs a thunk: busy meanwhile, then a toast with the failure or with `done`.
 * @param {() => Thunk<Promise<Outcome<unknown>>>} makeThunk
 * @param {string} [done]
 */
export function useAction(makeThunk, done) {
  const dispatch = useAppDispatch();
  const showOutcome = useOutcomeToast();
  const [busy, setBusy] = useState(false);
  async function onPress() {
    if (busy) return;
    setBusy(true);
    showOutcome(await dispatch(makeThunk()), done);
    setBusy(false);
  }
  return { busy, onPress };
}
