import { listHostedRequests } from '@shared-compliance/contract/host/requests';
import { FileQuestionMark } from 'lucide-react';
import { AttentionRow } from '../../components/AttentionRow.jsx';
import { useCompany } from '../../store/company.js';
import { useRoute } from '../../store/queries.js';
import { Requests } from './Requests.jsx';

function useWaiting() {
  const { params } = useCompany();
  return useRoute(
    listHostedRequests,
    { params, query: { status: 'open', limit: 3 } },
    { topics: ['requests'] },
  ).data;
}

function WaitingAttention() {
  const { to } = useCompany();
  const waiting = useWaiting();
  return (
    <AttentionRow
      count={waiting?.total}
      what={['request is waiting for an answer', 'requests are waiting for an answer']}
      detail={waiting?.items.map(({ title }) => title).join(' · ')}
      to={to('/requests')}
    />
  );
}

/** @type {import('../shell/Slot.jsx').Feature} */
export default {
  order: 22,
  nav: {
    label: 'Requests',
    path: '/requests',
    icon: FileQuestionMark,
    useCount: () => useWaiting()?.total,
  },
  routes: [{ path: 'requests', element: <Requests /> }],
  slots: { attention: WaitingAttention },
};
