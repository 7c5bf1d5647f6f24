import { Input } from '@mantine/core';
import { PDF_MAX_BYTES } from '@shared-compliance/contract/limits';
import { FileDrop } from '../../components/FileDrop.jsx';
import { formatBytes } from '../../store/format.js';

export const NO_FILE = /** @type {File | null} */ (null);

/** For the `check` of a form with a `PdfField`. @param {{ file: File | null }} values */
export function checkPdf({ file }) {
  if (!file) return { file: 'Choose a PDF.' };
  return { file: file.size > PDF_MAX_BYTES ? `A PDF can be at most ${formatBytes(PDF_MAX_BYTES)}.` : null };
}

/** @param {{ value?: File | null, error?: import('react').ReactNode, onChange: (file: File) => void }} props From `field('file')`. */
export const PdfField = ({ value, error, onChange }) => (
  <Input.Wrapper error={error} errorProps={{ role: 'alert', mt: 6 }}>
    <FileDrop
      compact
      accept=".pdf"
      label={value?.name ?? 'Drop a PDF here, or choose one'}
      hint={
        value
          ? `${formatBytes(value.size)}. Choose again to replace it.`
          : `Up to ${formatBytes(PDF_MAX_BYTES)}`
      }
      onFiles={([file]) => onChange(file)}
    />
  </Input.Wrapper>
);
