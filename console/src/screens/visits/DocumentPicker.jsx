import { MultiSelect } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { listHostedDocuments } from '@shared-compliance/contract/host/library';
import { useState } from 'react';
import { SEARCH_DELAY_MS } from '../../components/SearchField.jsx';
import { useCompany } from '../../store/company.js';
import { usePagedRoute } from '../../store/queries.js';

/** @typedef {{ id: string, title: string }} Picked */

const SUGGESTIONS = 12;

/**
 * Picks published documents, the newest or those that the server finds.
 * @param {Omit<import('@mantine/core').MultiSelectProps, 'value' | 'onChange'> & {
 *   value?: Picked[], onChange: (picked: Picked[]) => void }} props
 */
export function DocumentPicker({ value = [], onChange, ...input }) {
  const { params } = useCompany();
  const [typed, setTyped] = useState('');
  const [search] = useDebouncedValue(typed.trim(), SEARCH_DELAY_MS);
  const found = usePagedRoute(
    listHostedDocuments,
    { params, query: { status: 'published', search, limit: SUGGESTIONS } },
    { topics: ['documents'] },
  );
  const matches = found.data?.items ?? [];
  const known = new Map([...matches, ...value].map(({ id, title }) => [id, { id, title }]));
  return (
    <MultiSelect
      placeholder={value.length > 0 ? undefined : 'Search documents'}
      {...input}
      searchable
      hidePickedOptions
      openOnFocus={false}
      data={[...known.values()].map(({ id, title }) => ({ value: id, label: title }))}
      // The server has searched more than the titles.
      filter={({ options }) => options}
      value={value.map(({ id }) => id)}
      onChange={(ids) => onChange(ids.flatMap((id) => known.get(id) ?? []))}
      searchValue={typed}
      onSearchChange={setTyped}
      nothingFoundMessage={
        found.error?.message ?? (found.isFetching ? 'Searching…' : 'No other document matches.')
      }
    />
  );
}
