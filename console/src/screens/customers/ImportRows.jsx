import { Text } from '@mantine/core';
import { Rows3 } from 'lucide-react';
import { useState } from 'react';
import { DataTable, RowTitle, ShowMore } from '../../components/DataTable.jsx';
import { IndexTabs } from '../../components/IndexTabs.jsx';
import { Sheet } from '../../components/Sheet.jsx';
import { Empty } from '../../components/States.jsx';
import { Tag } from '../../components/Tag.jsx';
import { useReveal } from '../../components/use-reveal.js';
import { formatNumber } from '../../store/format.js';

/** @import { ImportResult } from '@shared-compliance/contract/host/imports' */

const TONES = /** @type {const} */ ({
  invite: 'success',
  error: 'danger',
  exists: 'neutral',
  duplicate: 'warning',
});
const OUTCOMES = /** @type {(keyof typeof TONES)[]} */ (Object.keys(TONES));
const FIRST_ROWS = 50;

/** What happens, or happened, to each row. @param {{ result: ImportResult, done?: boolean }} props */
export function ImportRows({ result: { items, counts }, done }) {
  const labels = {
    invite: done ? 'Invited' : 'To invite',
    error: 'Cannot be used',
    exists: 'Already listed',
    duplicate: 'Repeated',
  };
  const [chosen, setChosen] = useState(done && counts.error > 0 ? 'error' : 'all');
  const tabs = OUTCOMES.filter((outcome) => counts[outcome] > 0);
  const show = tabs.find((outcome) => outcome === chosen);
  const { shown, more } = useReveal(
    show ? items.filter(({ outcome }) => outcome === show) : items,
    FIRST_ROWS,
  );

  return (
    <Sheet
      flush
      tabs={
        <IndexTabs
          label="Rows"
          value={show ?? 'all'}
          onChange={setChosen}
          tabs={[
            { value: 'all', label: 'All rows', count: formatNumber(items.length) },
            ...tabs.map((value) => ({
              value,
              label: labels[value],
              count: formatNumber(counts[value]),
              tone: TONES[value],
            })),
          ]}
        />
      }
    >
      <DataTable
        label="Rows of the file"
        rows={shown}
        rowKey={(row) => `${row.line} ${row.email}`}
        edge={({ outcome }) => (outcome === 'error' ? 'danger' : undefined)}
        columns={[
          {
            header: 'Customer',
            cell: ({ displayName, email }) => <RowTitle detail={email}>{displayName}</RowTitle>,
          },
          { header: 'Organisation', width: '24%', cell: ({ organisation }) => organisation },
          { header: 'Row', width: 72, cell: ({ line }) => line },
          {
            header: 'Outcome',
            width: '32%',
            cell: ({ outcome, message }) => (
              <>
                <Tag tone={TONES[outcome]}>{labels[outcome]}</Tag>
                {message && (
                  <Text size="sm" c="dimmed">
                    {message}
                  </Text>
                )}
              </>
            ),
          },
        ]}
        empty={
          <Empty icon={Rows3} title="The file has no customers">
            Choose a file with one customer on each row.
          </Empty>
        }
      />
      <ShowMore query={more} />
    </Sheet>
  );
}
