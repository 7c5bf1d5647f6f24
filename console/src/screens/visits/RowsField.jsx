import { ActionIcon, Button, Group, Stack } from '@mantine/core';
import { Plus, Trash2 } from 'lucide-react';
import { useRef } from 'react';

/**
 * A list of inputs that the host can add to and remove from.
 * @param {object} props
 * @param {string} props.noun Such as "stop".
 * @param {{ key: string }[]} props.rows
 * @param {number} props.max
 * @param {() => void} props.onAdd
 * @param {(index: number) => void} props.onRemove
 * @param {(index: number) => import('react').ReactNode} props.children One row's inputs.
 */
export function RowsField({ noun, rows, max, onAdd, onRemove, children }) {
  const addButton = useRef(/** @type {HTMLButtonElement | null} */ (null));
  const focusNew = useRef(false);

  /** @param {HTMLElement | null} row */
  function takeFocus(row) {
    if (!row || !focusNew.current) return;
    focusNew.current = false;
    row.querySelector('input')?.focus();
  }

  return (
    <Stack gap="md">
      {rows.map(({ key }, index) => (
        <Group
          key={key}
          ref={index === rows.length - 1 ? takeFocus : undefined}
          gap="xs"
          align="flex-start"
          wrap="nowrap"
        >
          <Group gap="xs" align="flex-start" flex={1} miw={0}>
            {children(index)}
          </Group>
          <ActionIcon
            aria-label={`Remove ${noun} ${index + 1}`}
            onClick={() => {
              onRemove(index);
              addButton.current?.focus();
            }}
          >
            <Trash2 size={18} />
          </ActionIcon>
        </Group>
      ))}
      <div>
        <Button
          ref={addButton}
          variant="default"
          leftSection={<Plus size={16} />}
          disabled={rows.length >= max}
          onClick={() => {
            focusNew.current = true;
            onAdd();
          }}
        >
          Add a {noun}
        </Button>
      </div>
    </Stack>
  );
}
