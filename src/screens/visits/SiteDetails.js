import { Linking, StyleSheet, View } from 'react-native';
import { Record, Row, Sheet, space, useT, useToast } from '../../components';
import { useAppDispatch } from '../../store/hooks';
import { openInMaps } from '../../store/visits/thunks';
import { useGo, useOutcomeToast } from '../shared';

/** @import { Visit } from '@shared-compliance/contract/visits' */

/** @param {{ visit: Visit }} props */
export function SiteDetails({ visit }) {
  const t = useT();
  const dispatch = useAppDispatch();
  const showOutcome = useOutcomeToast();
  const { siteName, siteAddress, siteNotes } = visit;
  return (
    <Sheet title={t('visits.site')}>
      <View style={styles.records}>
        <Record label={t('visits.address')} value={[siteName, siteAddress].filter(Boolean).join('\n')} />
        {Boolean(siteNotes) && <Record label={t('visits.gettingIn')} value={siteNotes} />}
      </View>
      <Row
        icon="map"
        title={t('visits.openInMaps')}
        trailing={null}
        onPress={async () => showOutcome(await dispatch(openInMaps(visit)))}
      />
    </Sheet>
  );
}

/** @param {{ visit: Visit }} props */
export function Contacts({ visit }) {
  const t = useT();
  const go = useGo();
  const toast = useToast();
  /** The "(0)" of "+49 (0)341" is dialled only at home. @param {string} phone */
  const call = (phone) =>
    Linking.openURL(`tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`).catch(() =>
      toast(t('visits.cannotCall'), 'danger'),
    );
  return (
    <Sheet title={t('visits.contacts')}>
      {visit.contacts.map(({ name, phone }, index) => (
        <Row
          key={index}
          icon={phone ? 'phone' : 'users'}
          title={name}
          detail={phone}
          trailing={null}
          onPress={phone ? () => call(phone) : undefined}
        />
      ))}
      <Row icon="message-square" title={t('visits.message')} onPress={() => go('Messages')} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ records: { gap: space.md, padding: space.lg } });
