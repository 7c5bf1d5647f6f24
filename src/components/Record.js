import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from './Text';
import { space } from './theme';

const COLUMN_MIN_WIDTH = 150;
/** A value of up to this many characters, such as a date and time, is never squeezed onto a second line. */
const SHORT_LENGTH = 20;

/**
 * A fact: a small capital label over its value.
 * @param {{ label: string, value: string, tabular?: boolean, compact?: boolean,
 *   style?: import('react-native').ViewProps['style'] }} props
 */
export function Record({ label, value, tabular, compact, style }) {
  return (
    <View accessible style={[styles.record, style]}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      <Text selectable variant={compact ? 'detail' : 'body'} tabular={tabular}>
        {value}
      </Text>
    </View>
  );
}

/**
 * Facts in as many columns as fit. One without a value is left out.
 * @param {{ records: { label: string, value?: string | null, tabular?: boolean }[],
 *   compact?: boolean }} props
 */
export function RecordGrid({ records, compact }) {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(2 * COLUMN_MIN_WIDTH);
  const shown = records.flatMap(({ value, ...record }) => (value ? { ...record, value } : []));
  const fitting = Math.max(1, Math.floor(width / (COLUMN_MIN_WIDTH * fontScale)));
  // Four facts make two rows of two, rather than three and one.
  const columns = Math.ceil(shown.length / Math.ceil(shown.length / fitting));
  // On a single line, a long name takes the room that a version number does not need.
  const isOneLine = columns === shown.length && columns > 2;
  /** @type {(value: string) => import('react-native').ViewStyle} */
  const sizeOf = (value) =>
    isOneLine
      ? { flexGrow: 1, flexShrink: value.length > SHORT_LENGTH ? 1 : 0, paddingRight: space.xl }
      : { width: `${Math.floor(100 / columns)}%` };
  return (
    <View
      style={[styles.grid, !isOneLine && styles.wrapped]}
      onLayout={({ nativeEvent }) => setWidth((last) => nativeEvent.layout.width || last)}
    >
      {shown.map((record) => (
        <Record
          key={record.label}
          {...record}
          compact={compact}
          style={[styles.cell, sizeOf(record.value)]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  record: { gap: 2 },
  grid: { flexDirection: 'row', rowGap: space.md, marginRight: -space.md },
  wrapped: { flexWrap: 'wrap' },
  cell: { paddingRight: space.md },
});
