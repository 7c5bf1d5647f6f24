import { NativeSelect, SimpleGrid, TextInput } from '@mantine/core';
import { DETAIL_LABELS, TYPE_LABELS } from '../../store/documents.js';

/** @import { NativeSelectProps, TextInputProps } from '@mantine/core' */

/** @param {NativeSelectProps & { blank?: string }} props `blank` names the choice of no type. */
export const TypeSelect = ({ blank = 'Choose…', ...props }) => (
  <NativeSelect
    data={[
      { value: '', label: blank },
      ...Object.entries(TYPE_LABELS).map(([value, label]) => ({ value, label })),
    ]}
    {...props}
  />
);

/** The optional compliance details, for a form that starts from `detailValues`. @param {{ field: (name: string) => TextInputProps }} props */
export const DetailFields = ({ field }) => (
  <SimpleGrid cols={{ base: 1, xs: 2 }}>
    {DETAIL_LABELS.map(([name, label]) => (
      <TextInput
        key={name}
        label={label}
        type={name === 'validUntil' ? 'date' : 'text'}
        autoComplete="off"
        {...field(name)}
      />
    ))}
  </SimpleGrid>
);
