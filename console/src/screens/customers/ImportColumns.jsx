import { Fieldset, NativeSelect, SimpleGrid, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { GUEST_LIST_ENCODINGS } from '@shared-compliance/contract/host/imports';
import { NAME_MAX_LENGTH } from '@shared-compliance/contract/limits';
import { LanguageSelect } from '../../components/LanguageSelect.jsx';
import { SEARCH_DELAY_MS } from '../../components/SearchField.jsx';
import { Sheet } from '../../components/Sheet.jsx';

/** @import { ColumnMapping, GuestListLayout, GuestListOptions } from '@shared-compliance/contract/host/imports' */

/** @type {[keyof ColumnMapping, string][]} */
const FACTS = [
  ['email', 'E-mail column'],
  ['displayName', 'Name column'],
  ['firstName', 'First name column'],
  ['lastName', 'Last name column'],
  ['organisation', 'Organisation column'],
];

/**
 * @param {object} props
 * @param {GuestListLayout} props.layout
 * @param {GuestListOptions} props.options
 * @param {(options: GuestListOptions) => void} props.onChange
 * @param {string} props.language
 * @param {(language: string) => void} props.onLanguage
 * @param {boolean} props.disabled
 */
export function ImportColumns({ layout, options, onChange, language, onLanguage, disabled }) {
  const mapping = options.columns ?? layout.mapping;
  const columns = layout.columns.map(({ label }, index) => ({ value: String(index), label }));
  const facts = FACTS.filter(
    ([fact]) => mapping.displayName === undefined || !['firstName', 'lastName'].includes(fact),
  );
  const setOrganisation = useDebouncedCallback(
    (/** @type {string} */ name) => onChange({ ...options, organisation: name.trim() || undefined }),
    SEARCH_DELAY_MS,
  );

  /** @type {(fact: keyof ColumnMapping, column: string) => void} */
  function choose(fact, column) {
    const next = { ...mapping, [fact]: column === '' ? undefined : Number(column) };
    const whole = next.displayName !== undefined;
    onChange({ ...options, columns: whole ? { ...next, firstName: undefined, lastName: undefined } : next });
  }

  return (
    <Sheet title="Columns">
      <Fieldset variant="unstyled" disabled={disabled}>
        <SimpleGrid cols={{ base: 1, xs: 2, sm: 3 }}>
          {layout.sheets.length > 1 && (
            <NativeSelect
              label="Sheet"
              data={[{ value: '', label: 'Choose a sheet', disabled: true }, ...layout.sheets]}
              value={options.sheet ?? (layout.problem ? '' : (layout.sheet ?? ''))}
              onChange={(event) =>
                onChange({ ...options, sheet: event.currentTarget.value, columns: undefined })
              }
            />
          )}
          {facts.map(([fact, label]) => (
            <NativeSelect
              key={fact}
              label={label}
              data={[{ value: '', label: 'None' }, ...columns]}
              value={String(mapping[fact] ?? '')}
              description={layout.columns[mapping[fact] ?? -1]?.samples.slice(0, 2).join(', ')}
              descriptionProps={{
                style: { overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap' },
              }}
              onChange={(event) => choose(fact, event.currentTarget.value)}
            />
          ))}
          <TextInput
            label="Organisation for rows without one"
            maxLength={NAME_MAX_LENGTH}
            defaultValue={options.organisation}
            onChange={(event) => setOrganisation(event.currentTarget.value)}
          />
          <LanguageSelect value={language} onChange={(event) => onLanguage(event.currentTarget.value)} />
          {layout.sheets.length === 0 && (
            <NativeSelect
              label="Letters look wrong?"
              data={[
                { value: '', label: 'Detect the encoding' },
                ...Object.entries(GUEST_LIST_ENCODINGS).map(([value, label]) => ({ value, label })),
              ]}
              value={options.encoding ?? ''}
              onChange={(event) => onChange({ ...options, encoding: event.currentTarget.value || undefined })}
            />
          )}
        </SimpleGrid>
      </Fieldset>
    </Sheet>
  );
}
