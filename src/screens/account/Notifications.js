import { useIsFocused } from '@react-navigation/native';
import { Linking } from 'react-native';
import { ChoiceRow, Row, Sheet, useT } from '../../components';
import { useMailPreference } from '../../store/account/useMailPreference';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { askForPush } from '../../store/push/register';
import { selectPushPermission } from '../../store/push/slice';
import { useMembership, useOutcomeToast } from '../shared';

export function Notifications() {
  const t = useT();
  const dispatch = useAppDispatch();
  const showOutcome = useOutcomeToast();
  const { companyId, company } = useMembership();
  const permission = useAppSelector(selectPushPermission);
  const mail = useMailPreference(companyId, useIsFocused());
  return (
    <Sheet title={t('account.notifications')}>
      {permission !== 'unavailable' && (
        <Row
          icon={permission === 'granted' ? 'bell' : 'bell-off'}
          title={t('account.push.title')}
          detail={t(`account.push.${permission}`)}
          // Once answered, the question belongs to the phone's own settings.
          onPress={() => (permission === 'undetermined' ? dispatch(askForPush()) : Linking.openSettings())}
        />
      )}
      {mail.enabled === undefined ? (
        <Row icon="mail" title={t('account.mail.title')} detail={t('account.mail.unknown')} />
      ) : (
        <ChoiceRow
          kind="switch"
          icon="mail"
          title={t('account.mail.title')}
          detail={t('account.mail.help', { company: company.name })}
          checked={mail.enabled}
          onChange={async (wanted) => showOutcome(await mail.choose(wanted))}
        />
      )}
    </Sheet>
  );
}
