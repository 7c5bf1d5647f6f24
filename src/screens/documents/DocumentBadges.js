import { validityOf } from '@shared-compliance/contract/validity';
import { Badge, Badges, useFormat, useT } from '../../components';

/**
 * @param {{
 *   document: import('@shared-compliance/contract/documents').Document,
 *   today: string,
 *   saved?: 'none' | 'saved' | 'outdated',
 *   style?: import('react-native').ViewProps['style'],
 * }} props
 */
export function DocumentBadges({ document: { version, validUntil }, today, saved = 'none', style }) {
  const t = useT();
  const format = useFormat();
  const validity = validityOf(validUntil, today);
  if (validity === 'valid' && version === 1 && saved === 'none') return null;
  const date = validUntil ? format.calendarDate(validUntil) : '';
  return (
    <Badges style={style}>
      {validity === 'expired' && (
        <Badge tone="danger" icon="alert-circle" label={t('documents.badge.expired', { date })} />
      )}
      {validity === 'expiring' && (
        <Badge tone="warning" icon="clock" label={t('documents.badge.expiring', { date })} />
      )}
      {version > 1 && (
        <Badge tone="accent" icon="edit-3" label={t('documents.badge.corrected', { version })} />
      )}
      {saved === 'saved' && <Badge tone="success" icon="check" label={t('documents.badge.saved')} />}
      {saved === 'outdated' && <Badge icon="rotate-ccw" label={t('documents.badge.outdated')} />}
    </Badges>
  );
}
