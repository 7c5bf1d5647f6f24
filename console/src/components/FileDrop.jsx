import { Group, Text, UnstyledButton } from '@mantine/core';
import { Dropzone } from '@mantine/dropzone';
import { FileUp } from 'lucide-react';
import classes from './FileDrop.module.css';

/**
 * Takes dropped or chosen files. None is turned away here, so the caller can say what is wrong with each.
 * @param {object} props
 * @param {string} props.label
 * @param {string} props.hint
 * @param {string} props.accept Extensions that the file chooser offers.
 * @param {boolean} [props.multiple]
 * @param {boolean} [props.compact]
 * @param {(files: File[]) => void} props.onFiles
 */
export function FileDrop({ label, hint, accept, multiple = false, compact, onFiles }) {
  return (
    <Dropzone
      className={classes.drop}
      activateOnKeyboard={false}
      useFsAccessApi={false}
      onDrop={(files) => files.length > 0 && onFiles(files)}
      inputProps={{ accept, multiple, style: { display: 'none' } }}
    >
      <Group justify="center" wrap="nowrap" py={compact ? 0 : 56}>
        <FileUp size={compact ? 24 : 32} strokeWidth={1.5} color="var(--accent)" />
        <div>
          {/* Its click reaches the zone, which opens the file chooser. */}
          <UnstyledButton fw={600} fz={compact ? 'sm' : 'md'}>
            {label}
          </UnstyledButton>
          <Text size="sm" c="dimmed">
            {hint}
          </Text>
        </div>
      </Group>
    </Dropzone>
  );
}
