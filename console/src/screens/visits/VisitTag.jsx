import { dayPhase } from '@shared-compliance/contract/visit-day';
import { Tag } from '../../components/Tag.jsx';

/** @param {{ visit: import('@shared-compliance/contract/host/visits').HostedVisit }} props */
export function VisitTag({ visit }) {
  if (visit.status === 'cancelled') return <Tag tone="danger">Cancelled</Tag>;
  if (visit.status === 'completed') return <Tag>Completed</Tag>;
  return dayPhase(visit, Date.now()) === 'today' ? (
    <Tag tone="warning">Today</Tag>
  ) : (
    <Tag tone="accent">Scheduled</Tag>
  );
}
