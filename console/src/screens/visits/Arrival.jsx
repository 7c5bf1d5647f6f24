import { Text } from '@mantine/core';
import { clockTimeIn } from '@shared-compliance/contract/visit-day';
import { Tag } from '../../components/Tag.jsx';

const METHODS = { geofence: 'By location', beacon: 'At the gate’s beacon' };

/**
 * How far a guest has come. Times are the site's.
 * @param {{ visit: import('@shared-compliance/contract/host/visits').HostedVisit,
 *   guest: import('@shared-compliance/contract/host/visits').VisitGuest }} props
 */
export function Arrival({ visit, guest: { arrivedAt, arrivalMethod, passState, revoked } }) {
  if (arrivedAt) {
    const how = [
      arrivalMethod ? METHODS[arrivalMethod] : 'By their own word',
      revoked && 'access since revoked',
    ];
    return (
      <>
        <Tag tone="success">Arrived {clockTimeIn(visit.timeZone, arrivedAt)}</Tag>
        <Text size="xs" c="dimmed">
          {how.filter(Boolean).join(', ')}
        </Text>
      </>
    );
  }
  if (revoked) return <Tag tone="danger">Access revoked</Tag>;
  if (visit.status !== 'scheduled') return <Tag>None recorded</Tag>;
  return passState === 'armed' ? <Tag tone="accent">Pass on</Tag> : <Tag>Expected</Tag>;
}
