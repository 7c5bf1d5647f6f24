import { Text } from '@mantine/core';
import { DataTable, RowTitle } from '../../components/DataTable.jsx';
import { Tag } from '../../components/Tag.jsx';
import { useCompany } from '../../store/company.js';
import { guestName } from '../../store/visits.js';
import { Arrival } from './Arrival.jsx';

/** @import { HostedVisit, VisitGuest } from '@shared-compliance/contract/host/visits' */
/** @typedef {import('../../components/DataTable.jsx').Column<VisitGuest>} Column */

/** @type {Column} */
const RULES = {
  header: 'Site rules',
  width: 140,
  cell: ({ rulesAcknowledgedAt }) =>
    rulesAcknowledgedAt ? <Tag tone="success">Acknowledged</Tag> : <Tag tone="warning">Not yet</Tag>,
};

/** @param {{ visit: HostedVisit }} props */
export function GuestTable({ visit }) {
  const { to } = useCompany();
  return (
    <DataTable
      label={`Guests at ${visit.siteName}`}
      rows={visit.guests}
      rowKey={({ membershipId }) => membershipId}
      columns={[
        {
          header: 'Guest',
          cell: (guest) => (
            <RowTitle to={to(`/customers/${guest.membershipId}`)} detail={guest.organisation}>
              {guestName(guest)}
            </RowTitle>
          ),
        },
        ...(visit.siteRules ? [RULES] : []),
        {
          header: 'Pass code',
          width: 110,
          cell: ({ passCode, passState }) => (
            <Text
              span
              size="sm"
              fw={passCode ? 700 : undefined}
              c={passCode ? undefined : 'dimmed'}
              className="figures"
            >
              {passCode ?? (passState === 'ended' ? 'Ended' : 'Off')}
            </Text>
          ),
        },
        { header: 'Arrival', width: 150, cell: (guest) => <Arrival visit={visit} guest={guest} /> },
      ]}
    />
  );
}
