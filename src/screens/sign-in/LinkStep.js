import { Banner, Button, Text, useT } from '../../components';
import { useAppDispatch } from '../../store/hooks';
import { continueWithLink } from '../../store/session/signIn';
import { linkDismissed } from '../../store/session/slice';
import { linkFailure } from './link';

/**
 * Mail scanners load links but press no buttons, so a browser that did not ask for the link waits here.
 * @param {{ link: import('./link').OpenedLink }} props
 */
export function LinkStep({ link }) {
  const t = useT();
  const dispatch = useAppDispatch();
  return (
    <>
      <Text variant="heading" level={2}>
        {t('signIn.linkTitle')}
      </Text>
      <Text color="muted">{t('signIn.linkHelp')}</Text>
      {link.status === 'failed' && <Banner tone="danger" message={t(linkFailure(link))} />}
      <Button
        label={t('signIn.continue')}
        busy={link.status === 'verifying'}
        onPress={() => dispatch(continueWithLink())}
      />
      {link.status === 'failed' && (
        <Button
          compact
          variant="quiet"
          label={t('common.cancel')}
          onPress={() => dispatch(linkDismissed())}
        />
      )}
    </>
  );
}
