import { siteTime, utcOffsetMinutes } from '@shared-compliance/contract/visit-day';
import { StyleSheet, View } from 'react-native';
import { Badge, Banner, Rail, Sheet, space, Text, useT } from '../../components';

/** @import { Visit } from '@shared-compliance/contract/visits' */

/** How many hours the site's clocks are ahead of this device's on the day. @param {Visit} visit */
function hoursAhead(visit) {
  const noon = siteTime(visit, '12:00');
  return (utcOffsetMinutes(visit.timeZone, noon) + new Date(noon).getTimezoneOffset()) / 60;
}

/** @param {{ visit: Visit, now?: number }} props With `now`, the next stop is marked. */
export function Itinerary({ visit, now }) {
  const t = useT();
  const { stops } = visit;
  const ahead = hoursAhead(visit);
  const next = now === undefined ? undefined : stops.find(({ time }) => siteTime(visit, time) >= now);
  return (
    <Sheet title={t('visits.itinerary')} padded>
      {ahead !== 0 && (
        <Banner
          icon="globe"
          message={t(ahead > 0 ? 'visits.zoneAhead' : 'visits.zoneBehind', { hours: Math.abs(ahead) })}
        />
      )}
      {stops.length === 0 ? (
        <Text color="muted">{t('visits.noStops')}</Text>
      ) : (
        <View role="list">
          {stops.map((stop) => {
            const isLast = stop.order === stops.length;
            return (
              <View key={stop.order} role="listitem" accessible style={styles.stop}>
                <Text weight="semibold" tabular style={styles.time}>
                  {stop.time}
                </Text>
                <Rail isCurrent={stop === next} isLast={isLast} />
                <View style={[styles.words, !isLast && styles.spaced]}>
                  <Text weight="semibold">{stop.title}</Text>
                  {Boolean(stop.notes) && (
                    <Text variant="detail" color="muted">
                      {stop.notes}
                    </Text>
                  )}
                  {stop === next && <Badge tone="accent" label={t('visits.next')} />}
                </View>
              </View>
            );
          })}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stop: { flexDirection: 'row', gap: space.md },
  time: { minWidth: 48 },
  words: { flex: 1, gap: 2 },
  spaced: { paddingBottom: space.lg },
});
