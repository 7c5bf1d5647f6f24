import { createContext, useCallback, useContext, useState } from 'react';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { useT } from './intl';
import { Text } from './Text';

/** @typedef {{ title: string, message: string, confirmLabel: string, cancelLabel?: string, danger?: boolean }} Question */

const ConfirmContext = createContext(
  /** @type {(question: Question) => Promise<boolean>} */ (
    () => Promise.reject(new Error('useConfirm needs a ConfirmProvider'))
  ),
);

/** Gives a function that asks a question and resolves to whether the user agreed. */
export const useConfirm = () => useContext(ConfirmContext);

/** @param {import('react').PropsWithChildren} props */
export function ConfirmProvider({ children }) {
  const t = useT();
  const [open, setOpen] = useState(
    /** @type {(Question & { resolve(agreed: boolean): void }) | null} */ (null),
  );
  const confirm = useCallback(
    /** @type {(question: Question) => Promise<boolean>} */
    (question) => new Promise((resolve) => setOpen({ ...question, resolve })),
    [],
  );
  /** @param {boolean} agreed */
  const answer = (agreed) => {
    open?.resolve(agreed);
    setOpen(null);
  };
  return (
    <ConfirmContext value={confirm}>
      {children}
      {open && (
        <Dialog
          title={open.title}
          onClose={() => answer(false)}
          actions={
            <>
              <Button
                variant="quiet"
                label={open.cancelLabel ?? t('common.cancel')}
                onPress={() => answer(false)}
              />
              <Button
                variant={open.danger ? 'danger' : 'primary'}
                label={open.confirmLabel}
                onPress={() => answer(true)}
              />
            </>
          }
        >
          <Text color="muted">{open.message}</Text>
        </Dialog>
      )}
    </ConfirmContext>
  );
}
