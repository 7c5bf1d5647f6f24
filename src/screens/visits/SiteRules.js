import { useState } from 'react';
import { Badge, Button, Sheet, Text, useFormat, useT, useToast } from '../../components';
import { useAppDispatch } from '../../store/hooks';
import { acknowledgeSiteRules } from '../../store/visits/thunks';
import { useOutcomeToast } from '../shared';

/** @param {{ visit: import('@shared-compliance/contract/visits').Visit, canAcknowledge: boolean }} props */
export function SiteRules({ visit, canAcknowledge }) {
  const t = useT();
  const toast = useToast();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const showOutcome = useOutcomeToast();
  const [isSending, setSending] = useState(false);
  const { siteRules, rulesAcknowledgedAt } = visit;
  if (!siteRules) return null;

  async function acknowledge() {
    setSending(true);
    const outcome = await dispatch(acknowledgeSiteRules(visit));
    setSending(false);
    if (!outcome.ok && outcome.code === 'conflict') toast(t('visits.rules.changed'), 'danger');
    else showOutcome(outcome);
  }

  const isDue = canAcknowledge && !rulesAcknowledgedAt;
  return (
    <Sheet title={t('visits.rules.title')} note={isDue ? t('visits.rules.note') : undefined} padded>
      <Text selectable>{siteRules}</Text>
      {rulesAcknowledgedAt && (
        <Badge
          tone="success"
          icon="check"
          label={t('visits.rules.done', { date: format.date(rulesAcknowledgedAt) })}
        />
      )}
      {isDue && (
        <Button
          variant="secondary"
          label={t('visits.rules.acknowledge')}
          busy={isSending}
          onPress={acknowledge}
        />
      )}
    </Sheet>
  );
}
