import { LANGUAGES } from '@shared-compliance/contract/fields';
import Constants from 'expo-constants';
import { StyleSheet } from 'react-native';
import { ChoiceRow, Record, Row, Sheet, Text, useT } from '../../components';
import { selectMemberships } from '../../store/companies/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectChosenLanguage } from '../../store/preferences/selectors';
import { languageChosen } from '../../store/preferences/slice';
import { selectUser } from '../../store/session/selectors';
import { CompanyScreen, useAppNavigation, useGo, useMembership, useSlot } from '../shared';
import { LANGUAGE_NAMES, spokenIn } from '../shared/languages';
import { useSignOut } from '../shared/useSignOut';
import { Explanations } from './Explanations';

const PERMISSIONS = /** @type {const} */ ({
  location: 'map-pin',
  bluetooth: 'bluetooth',
  notifications: 'bell',
});

function Languages() {
  const t = useT();
  const dispatch = useAppDispatch();
  const chosen = useAppSelector(selectChosenLanguage);
  return (
    <Sheet
      role="radiogroup"
      aria-label={t('settings.language')}
      title={t('settings.language')}
      note={t('settings.machineMade')}
    >
      {[null, ...LANGUAGES].map((language) => (
        <ChoiceRow
          key={language ?? 'device'}
          kind="radio"
          title={language ? LANGUAGE_NAMES[language] : t('settings.deviceLanguage')}
          {...(language && spokenIn(language))}
          checked={language === chosen}
          onChange={() => dispatch(languageChosen(language))}
        />
      ))}
    </Sheet>
  );
}

export function Settings() {
  const t = useT();
  const go = useGo();
  const navigation = useAppNavigation();
  const { displayName, organisation } = useMembership();
  const email = useAppSelector((state) => selectUser(state)?.email ?? '');
  const count = useAppSelector((state) => selectMemberships(state).length);
  const signOut = useSignOut();
  const sheets = useSlot('settings');
  const accountRows = useSlot('settingsAccount');
  return (
    <CompanyScreen title={t('settings.title')}>
      <Sheet padded title={t('settings.profile')}>
        <Record label={t('settings.name')} value={displayName} />
        <Record label={t('settings.email')} value={email} />
        <Record label={t('settings.organisation')} value={organisation} />
      </Sheet>
      <Sheet>
        <Row
          icon="repeat"
          title={t('settings.switchCompany')}
          detail={t('settings.companyCount', { count })}
          onPress={() => navigation.popTo('Companies')}
        />
      </Sheet>
      <Languages />
      {sheets({})}
      <Explanations title={t('settings.permissions.title')} topic="permissions" icons={PERMISSIONS} />
      <Sheet title={t('settings.account')}>
        <Row
          icon="shield"
          title={t('settings.collected.title')}
          detail={t('settings.collected.summary')}
          onPress={() => go('Privacy')}
        />
        <Row
          icon="log-out"
          title={t('settings.signOut')}
          detail={t('settings.signOutHelp')}
          trailing={null}
          onPress={signOut}
        />
        {accountRows({})}
      </Sheet>
      <Text variant="detail" color="muted" style={styles.version}>
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </CompanyScreen>
  );
}

const styles = StyleSheet.create({ version: { textAlign: 'center' } });
