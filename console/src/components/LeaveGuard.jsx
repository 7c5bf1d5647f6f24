import { useWindowEvent } from '@mantine/hooks';
import { useBlocker } from 'react-router';
import { Confirm } from './Dialog.jsx';

/** Navigation options for leaving after a save, which needs no question. */
export const SAVED = { state: { saved: true } };

/** Asks before leaving a page with unsaved work. One to a page. @param {{ when: boolean, children?: import('react').ReactNode }} props */
export function LeaveGuard({ when, children = 'What you entered on this page has not been saved.' }) {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation, historyAction }) =>
      when &&
      currentLocation.pathname !== nextLocation.pathname &&
      (historyAction === 'POP' || !nextLocation.state?.saved),
  );
  useWindowEvent('beforeunload', (event) => when && event.preventDefault());
  if (blocker.state !== 'blocked') return null;
  return (
    <Confirm
      title="Leave this page?"
      confirmLabel="Leave"
      cancelLabel="Stay"
      danger
      onConfirm={blocker.proceed}
      onClose={blocker.reset}
    >
      {children}
    </Confirm>
  );
}
