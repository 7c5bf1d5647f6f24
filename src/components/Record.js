import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from './Text';
import { space } from './theme';

const COLUMN_MIN_WIDTH = 150;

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
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(2 * COLUMN_MIN_WIDTH);
  const shown = records.flatMap(({ value, ...record }) => (value ? { ...record, value } : []));
  const fitting = Math.max(1, Math.floor(width / (COLUMN_MIN_WIDTH * fontScale)));
  // Four facts make two rows of two, rather than three and one.
  const columns = Math.ceil(shown.length / Math.ceil(shown.length / fitting));
  return (
    <View
      style={styles.grid}
      onLayout={({ nativeEvent }) => setWidth((last) => nativeEvent.layout.width || last)}
    >
      {shown.map((record) => (
        <Record
          key={record.label}
          {...record}
          {...look}
          style={[styles.cell, { width: `${Math.floor(100 / columns)}%` }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  record: { gap: 2 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md, marginRight: -space.md },
  cell: { paddingRight: space.md },
});
