import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { Search } from 'lucide-react';

export const SEARCH_DELAY_MS = 200;

/** Reports its text once typing pauses. @param {{ label: string, defaultValue?: string, onSearch: (text: string) => void }} props */
export function SearchField({ label, defaultValue, onSearch }) {
  const search = useDebouncedCallback(onSearch, SEARCH_DELAY_MS);
  return (
    <TextInput
      type="search"
      flex="1 1 14rem"
      aria-label={label}
      placeholder={label}
      maxLength={100}
      leftSection={<Search size={16} />}
      leftSectionPointerEvents="none"
      defaultValue={defaultValue}
      onChange={(event) => search(event.currentTarget.value.trim())}
    />
  );
}
