import { Text } from '@mantine/core';
import { listHostedVisits } from '@shared-compliance/contract/host/visits';
import { DataTable, RowTitle, ShowMore } from '../../components/DataTable.jsx';
import { Sheet } from '../../components/Sheet.jsx';
import { Loaded } from '../../components/States.jsx';
import { useCompany } from '../../store/company.js';
import { usePagedRoute } from '../../store/queries.js';
import { arrivalsOf, expectedGuests, guestName, VISIT_UPDATES } from '../../store/visits.js';
import { Arrival } from './Arrival.jsx';

/** Today's guests and their arrivals, live. It is absent on a day without visits. */
export function TodaysVisits() {
  const { params, to } = useCompany();
  const today = usePagedRoute(listHostedVisits, { params, query: { when: 'today' } }, VISIT_UPDATES);
  if (today.isPending || today.data?.total === 0) return null;
  return (
    <Sheet
      flush
      title="Today’s visits"
      lead={today.data && <span role="status">{arrivalsOf(today.data.items)}</span>}
    >
      <Loaded query={today}>
        {({ items }) => (
          <DataTable
            label="Today’s guests"
            rows={items.flatMap((visit) => expectedGuests(visit).map((guest) => ({ visit, guest })))}
            rowKey={({ visit, guest }) => visit.id + guest.membershipId}
            edge={({ guest }) => (guest.arrivedAt ? 'success' : undefined)}
            columns={[
              {
                header: 'Guest',
                cell: ({ visit, guest }) => (
                  <RowTitle to={to(`/visits/${visit.id}`)} detail={guest.organisation}>
                    {guestName(guest)}
                  </RowTitle>
                ),
              },
              {
                header: 'Site',
                width: '34%',
                cell: ({ visit: { siteName, stops } }) => (
                  <>
                    {siteName}
                    {stops[0] && (
                      <Text size="sm" c="dimmed">
                        From {stops[0].time}
                      </Text>
                    )}
                  </>
                ),
              },
              { header: 'Arrival', width: 160, cell: (line) => <Arrival {...line} /> },
            ]}
          />
        )}
      </Loaded>
      <ShowMore query={today} />
    </Sheet>
  );
}
