import { NativeSelect } from '@mantine/core';

/** @type {Record<import('@shared-compliance/contract/fields').Language, string>} */
const NAMES = { en: 'English', de: 'German', zh: 'Simplified Chinese' };

/** @param {import('@mantine/core').NativeSelectProps} props */
export const LanguageSelect = (props) => (
  <NativeSelect
    label="Language of the invitation"
    data={Object.entries(NAMES).map(([value, label]) => ({ value, label }))}
    {...props}
  />
);
