import { Button, Group, Modal, Stack, Text } from '@mantine/core';
import { useEffect, useState } from 'react';
import { focusPage } from './focus-page.js';
import { Notice } from './States.jsx';

/** @import { ReactNode } from 'react' */

/** What had the focus. A menu's item is about to vanish, so its menu's button stands in. */
function opener() {
  const buttonId = document.activeElement?.closest('[role="menu"]')?.getAttribute('aria-labelledby');
  return buttonId ? document.getElementById(buttonId) : document.activeElement;
}

/**
 * Open for as long as it is rendered, so each opening starts afresh. It hands the focus back on closing.
 * @param {{ title: string, onClose: () => void, size?: string | number, children: ReactNode }} props
 */
export function Dialog({ title, onClose, size = 480, children }) {
  const [returnTo] = useState(opener);
  useEffect(
    () => () => {
      if (document.activeElement !== document.body) return;
      if (returnTo instanceof HTMLElement && returnTo.isConnected) returnTo.focus();
      else focusPage();
    },
    [returnTo],
  );
  return (
    <Modal opened title={title} size={size} onClose={onClose} returnFocus={false}>
      {children}
    </Modal>
  );
}

/**
 * Asks before an action that cannot be taken back.
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.confirmLabel
 * @param {string} [props.cancelLabel]
 * @param {boolean} [props.danger]
 * @param {{ isPending: boolean, error: Error | null }} [props.action] From `useAction`, with `inline`.
 * @param {() => void} props.onConfirm
 * @param {() => void} props.onClose
 * @param {ReactNode} props.children What will happen.
 */
export function Confirm({
  title,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  action,
  onConfirm,
  onClose,
  children,
}) {
  return (
    <Dialog title={title} onClose={onClose}>
      <Stack>
        <Text component="div" size="sm">
          {children}
        </Text>
        {action?.error && <Notice tone="danger">{action.error.message}</Notice>}
        <Group justify="flex-end" gap="xs">
          <Button variant="default" onClick={onClose} data-autofocus>
            {cancelLabel}
          </Button>
          <Button color={danger ? 'danger' : 'accent'} loading={action?.isPending} onClick={onConfirm}>
            {confirmLabel}
          </Button>
        </Group>
      </Stack>
    </Dialog>
  );
}
