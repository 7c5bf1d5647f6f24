import { isPassLive } from '@shared-compliance/contract/pass-rules';
import { dayPhase, visitStatus } from '@shared-compliance/contract/visit-day';
import { Badge, Badges, useT } from '../../components';
import { useAppSelector } from '../../store/hooks';
import { selectPass } from '../../store/passes/selectors';

const TONES = /** @type {const} */ ({ scheduled: 'accent', cancelled: 'danger', completed: 'neutral' });

/** @param {{ visit: import('@shared-compliance/contract/visits').Visit, now: number } & import('react-native').ViewProps} props */
export function VisitBadges({ visit, now, ...rest }) {
  const t = useT();
  const pass = useAppSelector((state) => selectPass(state, visit));
  const status = visitStatus(visit, now);
  return (
    <Badges {...rest}>
      <Badge tone={TONES[status]} label={t(`visits.status.${status}`)} />
      {status === 'scheduled' && dayPhase(visit, now) === 'today' && (
        <Badge tone="warning" icon="sun" label={t('visits.today')} />
      )}
      {pass && isPassLive(pass, now) && (
        <Badge tone="success" icon="check" label={t(`pass.state.${pass.state}`)} />
      )}
    </Badges>
  );
}
