import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { space } from './theme';

/**
 * A fact: a small capital label over its value.
 * @param {{ label: string, value: string, tabular?: boolean, onSpine?: boolean, compact?: boolean,
 *   style?: import('react-native').ViewProps['style'] }} props
 */
export function Record({ label, value, tabular, onSpine, compact, style }) {
  return (
    <View accessible style={[styles.record, style]}>
      <Text variant="label" color={onSpine ? 'onSpineMuted' : 'muted'}>
        {label}
      </Text>
      <Text
        selectable
        variant={compact ? 'detail' : 'body'}
        tabular={tabular}
        color={onSpine ? 'onSpine' : 'ink'}
      >
        {value}
      </Text>
    </View>
  );
}

/**
 * Facts in as many columns as fit. One without a value is left out.
 * @param {{ records: { label: string, value?: string | null, tabular?: boolean }[], onSpine?: boolean,
 *   compact?: boolean }} props
 */
export function RecordGrid({ records, ...look }) {
  return (
    <View style={styles.grid}>
      {records.map(({ value, ...record }) =>
        value ? <Record key={record.label} value={value} {...record} {...look} style={styles.cell} /> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  record: { gap: 2 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.md },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: 136 },
});
