import { TextInput } from '@mantine/core';
import { useDebouncedCallback, useDidUpdate } from '@mantine/hooks';
import { Search } from 'lucide-react';
import { useRef } from 'react';

export const SEARCH_DELAY_MS = 200;

/**
 * Reports its text once typing pauses.
 * @param {{ label: string, value?: string, defaultValue?: string, onSearch: (text: string) => void }} props
 *   Give `value` when links or Back can change the search.
 */
export function SearchField({ label, value, defaultValue = value, onSearch }) {
  const input = useRef(/** @type {HTMLInputElement | null} */ (null));
  const search = useDebouncedCallback(onSearch, SEARCH_DELAY_MS);
  useDidUpdate(() => {
    if (input.current && input.current !== document.activeElement) input.current.value = value ?? '';
  }, [value]);
  return (
    <TextInput
      ref={input}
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
