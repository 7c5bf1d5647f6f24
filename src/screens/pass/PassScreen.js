import { useIsFocused } from '@react-navigation/native';
import { passAt } from '@shared-compliance/contract/pass-rules';
import { dayPhase } from '@shared-compliance/contract/visit-day';
import { useEffect } from 'react';
import { useIntl } from 'react-intl';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, space, useFormat, useT } from '../../components';
import { PASS_WIDTH, PassCard, PassClock } from '../../components/PassCard';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPass } from '../../store/passes/selectors';
import { keepScreenOn } from '../../store/passes/thunks';
import { useServerNow } from '../../store/visits/useServerNow';
import { CompanyScreen, useMembership } from '../shared';
import { WithVisit } from '../visits/WithVisit';
import { PassActions } from './PassActions';
import { PassStatus } from './PassStatus';

export function PassScreen() {
  const t = useT();
  return <WithVisit title={t('pass.title')}>{(visit) => <Pass visit={visit} />}</WithVisit>;
}

/** @param {{ timeZone: string }} props */
function SiteClock({ timeZone }) {
  const t = useT();
  const intl = useIntl();
  const time = intl.formatTime(useServerNow(1000), {
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
    timeZone,
  });
  return <PassClock time={t('pass.clock', { time })} />;
}

/** @param {{ visit: import('@shared-compliance/contract/visits').Visit }} props */
function Pass({ visit }) {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { bottom } = useSafeAreaInsets();
  const { displayName, organisation, company } = useMembership();
  const now = useServerNow();
  const known = useAppSelector((state) => selectPass(state, visit));
  const pass = known && passAt(known, now);
  const live = pass?.state === 'ended' ? null : pass;
  const hasActions = live !== null || (visit.status === 'scheduled' && dayPhase(visit, now) === 'today');

  // A phone that locks itself on the way to the gate would stop looking for the site, and hide the pass.
  const staysOn = useIsFocused() && live !== null;
  useEffect(() => (staysOn ? dispatch(keepScreenOn()) : undefined), [dispatch, staysOn]);

  return (
    <CompanyScreen
      title={t('pass.title')}
      scroll={false}
      footer={hasActions && <PassActions visit={visit} live={live} />}
    >
      <ScrollView tabIndex={0} style={styles.ground} contentContainerStyle={styles.content}>
        <View style={[styles.column, !hasActions && { paddingBottom: bottom }]}>
          <PassCard
            state={pass?.state ?? 'off'}
            name={displayName}
            organisation={organisation}
            companyName={company.name}
            siteName={visit.siteName}
            dateText={format.calendarDate(visit.visitDate, { weekday: 'short' })}
            code={live?.passCode}
            clock={live && <SiteClock timeZone={visit.timeZone} />}
          />
          <PassStatus visit={visit} pass={pass} now={now} />
        </View>
      </ScrollView>
    </CompanyScreen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ground: { backgroundColor: colors.spine },
  content: { padding: space.lg },
  column: { width: '100%', maxWidth: PASS_WIDTH, alignSelf: 'center', gap: space.lg },
}));
