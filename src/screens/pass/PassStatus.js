import { armingRefusal } from '@shared-compliance/contract/pass-rules';
import { useIntl } from 'react-intl';
import { Linking, StyleSheet, View } from 'react-native';
import { Banner, Icon, space, Text, useAnnouncement, useFormat, useT } from '../../components';
import { useAppSelector } from '../../store/hooks';
import { selectIsSetUpHere, selectNeedsManualArrival, selectPassesState } from '../../store/passes/selectors';

/** @import { VisitorPass } from '@shared-compliance/contract/passes' */
/** @import { Visit } from '@shared-compliance/contract/visits' */
/** @import { IconName } from '../../components/Icon' */

/** @param {{ icon: IconName, title: string, lines: (string | false | undefined)[] }} props */
function Note({ icon, title, lines }) {
  useAnnouncement(title);
  return (
    <View style={styles.note}>
      <Icon name={icon} color="onSpineMuted" />
      <View style={styles.words}>
        <Text role="status" weight="semibold" color="onSpine">
          {title}
        </Text>
        <Text variant="detail" color="onSpineMuted">
          {lines.filter(Boolean).join(' ')}
        </Text>
      </View>
    </View>
  );
}

/** @param {{ visit: Visit }} props */
function Looking({ visit }) {
  const t = useT();
  const intl = useIntl();
  const detection = useAppSelector((state) => selectPassesState(state, visit.companyId).detection[visit.id]);
  const needsManual = useAppSelector((state) => selectNeedsManualArrival(state, visit));
  if (!detection) return null;

  const { position, beacon } = detection;
  const metres = detection.distanceM ?? 0;
  const distance = metres < 1000 ? `${metres} m` : `${intl.formatNumber(metres / 1000)} km`;
  const findings = [
    t(`pass.position.${position}`, { distance }),
    beacon !== 'none' && t(`pass.beacon.${beacon}`),
  ];
  return needsManual ? (
    <Note icon="smartphone" title={t('pass.showAtGate')} lines={findings} />
  ) : (
    <Note icon="navigation" title={t('pass.keepOpen')} lines={findings} />
  );
}

/** @param {{ visit: Visit, pass: VisitorPass }} props */
function Arrived({ visit, pass }) {
  const t = useT();
  const format = useFormat();
  const { lockScreen, unsent } = useAppSelector((state) => selectPassesState(state, visit.companyId));
  const shown = lockScreen[visit.id];
  const lines = [
    t('pass.arrivedAt', { time: format.time(pass.arrivedAt ?? pass.armedAt, visit.timeZone) }),
    t(unsent.some(({ passId }) => passId === pass.id) ? 'pass.hostsNotTold' : 'pass.hostsTold'),
  ];
  if (!shown) return null;
  if (shown.available) return <Note icon="lock" title={t('pass.onLockScreen')} lines={lines} />;

  const why = t(`pass.noLockScreen.${shown.reason}`);
  const canFix = shown.reason === 'live-activities-off' || shown.reason === 'notifications-off';
  return (
    <>
      <Note icon="smartphone" title={t('pass.showThisScreen')} lines={canFix ? lines : [why, ...lines]} />
      {canFix && (
        <Banner
          tone="warning"
          message={why}
          action={{ label: t('pass.settings'), onPress: () => void Linking.openSettings() }}
        />
      )}
    </>
  );
}

/** What is happening to the pass, and what the guest should do. @param {{ visit: Visit, pass: VisitorPass | null, now: number }} props */
export function PassStatus({ visit, pass, now }) {
  const t = useT();
  const isSetUp = useAppSelector((state) => selectIsSetUpHere(state, visit));
  const isArming = useAppSelector(
    (state) => selectPassesState(state, visit.companyId).arming[visit.id]?.status === 'busy',
  );
  if (isArming) return <Note icon="shield" title={t('pass.turningOn')} lines={[t('pass.privacy')]} />;

  if (!pass || pass.state === 'ended') {
    const refusal = armingRefusal(visit, now);
    const closed = refusal === 'cancelled' || refusal === 'day_over' ? refusal : undefined;
    const reason = closed ?? (pass && (pass.endReason ?? 'removed'));
    const next = refusal === 'too_early' ? t('visits.passOnTheDay') : !closed && t('pass.privacy');
    return <Note icon="info" title={reason ? t(`pass.ended.${reason}`) : t('pass.isOff')} lines={[next]} />;
  }
  if (!isSetUp) return <Note icon="info" title={t('pass.elsewhere')} lines={[t('pass.elsewhereHelp')]} />;
  return pass.state === 'armed' ? <Looking visit={visit} /> : <Arrived visit={visit} pass={pass} />;
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: 2 },
});
