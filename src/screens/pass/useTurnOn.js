import { useConfirm, useT } from '../../components';
import { useAppDispatch } from '../../store/hooks';
import { turnOnPass } from '../../store/passes/thunks';
import { useGo } from '../shared';

/**
 * Gives a function that shows the pass and turns it on, once the guest has acknowledged any site rules.
 * @param {import('@shared-compliance/contract/visits').Visit} visit
 */
export function useTurnOn(visit) {
  const t = useT();
  const go = useGo();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  return async () => {
    const rules = {
      title: t('visits.rules.title'),
      message: visit.siteRules,
      confirmLabel: t('pass.acknowledge'),
    };
    if (visit.siteRules && !visit.rulesAcknowledgedAt && !(await confirm(rules))) return;
    void dispatch(turnOnPass(visit));
    go('Pass', { visitId: visit.id });
  };
}
