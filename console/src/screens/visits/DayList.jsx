import { Button, TextInput } from '@mantine/core';
import { CalendarDate } from '@shared-compliance/contract/fields';
import { listHostedVisits } from '@shared-compliance/contract/host/visits';
import { PAGE_MAX_ITEMS } from '@shared-compliance/contract/limits';
import { dateIn } from '@shared-compliance/contract/time-zone';
import { CalendarDays, Printer } from 'lucide-react';
import { ShowMore } from '../../components/DataTable.jsx';
import { Page } from '../../components/Page.jsx';
import { Sheet } from '../../components/Sheet.jsx';
import { Empty, Loaded } from '../../components/States.jsx';
import { useCompany } from '../../store/company.js';
import { useFilters } from '../../store/filters.js';
import { usePagedRoute } from '../../store/queries.js';
import { arrivalsOf, formatLongDay, VISIT_UPDATES } from '../../store/visits.js';
import { GuestTable } from './GuestTable.jsx';

/** Everyone expected on one day, made to be printed. */
export function DayList() {
  const { company, params, to } = useCompany();
  const today = dateIn(company.timeZone, Date.now());
  const [filters, filter] = useFilters({ date: today });
  const date = CalendarDate.safeParse(filters.date).data ?? today;
  const visits = usePagedRoute(
    listHostedVisits,
    { params, query: { date, limit: PAGE_MAX_ITEMS } },
    VISIT_UPDATES,
  );
  // Another day's rows must never be printed under this day's heading.
  const query = {
    data: visits.isPlaceholderData ? undefined : visits.data,
    error: visits.error,
    refetch: visits.refetch,
  };
  return (
    <Page
      title="Day list"
      lead={`${company.name} · ${formatLongDay(date)}`}
      back={{ to: to('/visits'), label: 'Visits' }}
      actions={
        <>
          <TextInput
            type="date"
            aria-label="Day"
            defaultValue={date}
            onChange={({ currentTarget: { value } }) =>
              CalendarDate.safeParse(value).success && filter({ date: value })
            }
          />
          <Button leftSection={<Printer size={16} />} onClick={() => window.print()}>
            Print
          </Button>
        </>
      }
    >
      <Loaded query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <Sheet flush>
              <Empty icon={CalendarDays} title="No visits on this day">
                Choose another day, or plan a visit.
              </Empty>
            </Sheet>
          ) : (
            items.map((visit) => (
              <Sheet
                flush
                key={visit.id}
                title={visit.siteName}
                lead={[
                  visit.stops[0] && `From ${visit.stops[0].time}`,
                  ...visit.contacts.map(({ name, phone }) => `${name} ${phone}`.trim()),
                  arrivalsOf([visit]),
                ]
                  .filter(Boolean)
                  .join(' · ')}
              >
                <GuestTable visit={visit} />
              </Sheet>
            ))
          )
        }
      </Loaded>
      <ShowMore query={visits} />
    </Page>
  );
}
