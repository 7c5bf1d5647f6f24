import { useScrollToTop } from '@react-navigation/native';
import { dayPhase } from '@shared-compliance/contract/visit-day';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import {
  COLUMN_WIDTH,
  EmptyState,
  ErrorState,
  LoadingState,
  OrderedCell,
  space,
  Text,
  useT,
} from '../../components';
import { useAppSelector } from '../../store/hooks';
import { selectVisits, selectVisitsStatus } from '../../store/visits/selectors';
import { useServerNow } from '../../store/visits/useServerNow';
import { CompanyScreen, useMembership, useRefresh } from '../shared';
import { VisitRow } from './VisitRow';

/** @import { Visit } from '@shared-compliance/contract/visits' */
/** @typedef {'upcoming' | 'past' | { visit: Visit, isFirst: boolean, isLast: boolean }} Line */

/** @param {'upcoming' | 'past'} heading @param {Visit[]} visits @returns {Line[]} */
const section = (heading, visits) =>
  visits.length === 0
    ? []
    : [
        heading,
        ...visits.map((visit, index) => ({
          visit,
          isFirst: index === 0,
          isLast: index === visits.length - 1,
        })),
      ];

/** @param {Visit[]} visits Earliest first. @param {number} now */
function linesOf(visits, now) {
  const past = new Set(visits.filter((visit) => dayPhase(visit, now) === 'over'));
  const upcoming = visits.filter((visit) => !past.has(visit));
  return [...section('upcoming', upcoming), ...section('past', [...past].reverse())];
}

export function VisitsTab() {
  const t = useT();
  const { companyId } = useMembership();
  const refresh = useRefresh();
  const now = useServerNow();
  const status = useAppSelector((state) => selectVisitsStatus(state, companyId));
  const visits = useAppSelector((state) => selectVisits(state, companyId));
  const lines = useMemo(() => linesOf(visits, now), [visits, now]);
  const list = useRef(/** @type {import('@shopify/flash-list').FlashListRef<Line> | null} */ (null));
  useScrollToTop(list);

  return (
    <CompanyScreen title={t('visits.title')} actions={refresh.button} scroll={false}>
      {lines.length > 0 ? (
        <FlashList
          ref={list}
          data={lines}
          CellRendererComponent={OrderedCell}
          keyExtractor={(line) => (typeof line === 'string' ? line : line.visit.id)}
          getItemType={(line) => typeof line}
          // Holding the first row in place would hide a new visit above it.
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={refresh.control}
          contentContainerStyle={styles.list}
          renderItem={({ item: line }) =>
            typeof line === 'string' ? (
              <Text variant="label" color="muted" level={2} style={[styles.column, styles.heading]}>
                {t(`visits.section.${line}`)}
              </Text>
            ) : (
              <VisitRow {...line} now={now} style={styles.column} />
            )
          }
        />
      ) : (
        <ScrollView refreshControl={refresh.control} contentContainerStyle={styles.grow}>
          {status === 'loading' && <LoadingState />}
          {status === 'ready' && (
            <EmptyState icon="map-pin" title={t('visits.empty')} message={t('visits.emptyHelp')} />
          )}
          {status === 'unavailable' && (
            <ErrorState
              icon="wifi-off"
              title={t('visits.unavailable')}
              onRetry={refresh.refresh}
              busy={refresh.refreshing}
            />
          )}
        </ScrollView>
      )}
    </CompanyScreen>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  list: { paddingHorizontal: space.lg, paddingBottom: space.xl },
  column: { width: '100%', maxWidth: COLUMN_WIDTH - 2 * space.lg, alignSelf: 'center' },
  heading: { paddingTop: space.xl, paddingBottom: space.sm },
});
