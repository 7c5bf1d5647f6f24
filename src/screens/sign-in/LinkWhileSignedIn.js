import { useState } from 'react';
import { Banner, Button, Dialog, Text, useT } from '../../components';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectLink, selectUser } from '../../store/session/selectors';
import { continueWithLink } from '../../store/session/signIn';
import { linkDismissed } from '../../store/session/slice';
import { canRetry, linkFailure } from './link';

/** The link may be someone else's, and following it would then clear this guest's files from the device. */
export function LinkWhileSignedIn() {
  const t = useT();
  const dispatch = useAppDispatch();
  const link = useAppSelector(selectLink);
  const email = useAppSelector((state) => selectUser(state)?.email ?? '');
  // The link that began this session is still being finished when the session appears.
  const [ownLink] = useState(link.status === 'verifying' ? link : null);
  if (link.status === 'none' || link === ownLink) return null;

  const dismiss = () => dispatch(linkDismissed());
  return (
    <Dialog
      title={t('signIn.switchTitle')}
      onClose={dismiss}
      actions={
        <>
          <Button variant="quiet" label={t('signIn.stay')} onPress={dismiss} />
          {canRetry(link) && (
            <Button
              label={t('signIn.continue')}
              busy={link.status === 'verifying'}
              onPress={() => dispatch(continueWithLink())}
            />
          )}
        </>
      }
    >
      <Text color="muted">{t('signIn.switchMessage', { email })}</Text>
      {link.status === 'failed' && <Banner tone="danger" message={t(linkFailure(link))} />}
    </Dialog>
  );
}
