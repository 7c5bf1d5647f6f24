import { Button, Group, Stack } from '@mantine/core';
import { useState } from 'react';
import { Dialog } from './Dialog.jsx';
import { Notice } from './States.jsx';

/** @import { ReactNode, SubmitEvent } from 'react' */

/**
 * @typedef {object} FormProps
 * @property {{ submit: (event: SubmitEvent<HTMLFormElement>) => void, saving: boolean, dirty: boolean, failure?: string }} form
 *   From `useRouteForm`.
 * @property {string} submitLabel
 * @property {boolean} [danger]
 * @property {ReactNode} children
 */

/** @param {FormProps & { onCancel?: () => void, wide?: boolean }} props `wide` stretches the button. */
export function Form({ form, submitLabel, danger, onCancel, wide, children }) {
  return (
    <form
      noValidate
      onSubmit={(event) => {
        // React bubbles events through portals, so a dialog's form would also submit the page's.
        event.stopPropagation();
        form.submit(event);
      }}
    >
      <Stack>
        {children}
        {form.failure && <Notice tone="danger">{form.failure}</Notice>}
        <Group justify="flex-end" gap="xs" grow={wide}>
          {onCancel && (
            <Button variant="default" onClick={onCancel}>
              Cancel
            </Button>
          )}
          <Button type="submit" color={danger ? 'danger' : 'accent'} loading={form.saving}>
            {submitLabel}
          </Button>
        </Group>
      </Stack>
    </form>
  );
}

/**
 * A form in a dialog. Escape or a stray click asks before throwing away what was typed. Give the first
 * input `data-autofocus`.
 * @param {FormProps & { title: string, size?: string | number, onClose: () => void }} props
 */
export function FormDialog({ title, size, onClose, children, ...props }) {
  const [asking, setAsking] = useState(false);
  return (
    <Dialog title={title} size={size} onClose={() => (props.form.dirty ? setAsking(!asking) : onClose())}>
      {asking && (
        <Stack>
          <Notice tone="warning">What you entered has not been saved.</Notice>
          <Group justify="flex-end" gap="xs">
            <Button variant="default" onClick={onClose}>
              Discard
            </Button>
            <Button autoFocus onClick={() => setAsking(false)}>
              Keep editing
            </Button>
          </Group>
        </Stack>
      )}
      <div hidden={asking}>
        <Form {...props} onCancel={onClose}>
          {children}
        </Form>
      </div>
    </Dialog>
  );
}
