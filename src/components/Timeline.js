import { View } from 'react-native';
import { Text } from './Text';
import { makeStyles, space } from './theme';

/**
 * @typedef {object} Moment
 * @property {string} title
 * @property {string} [note]
 * @property {string[]} lines Dated facts, one a line.
 * @property {boolean} [current]
 * @property {import('react').ReactNode} [action] Under its lines.
 */

/** Moments down a ruled line, with the current one filled in. @param {{ moments: Moment[] }} props */
export function Timeline({ moments }) {
  const styles = useStyles();
  return (
    <View>
      {moments.map(({ title, note, lines, current, action }, index) => {
        const isLast = index === moments.length - 1;
        return (
          <View key={title} style={styles.moment}>
            <View style={styles.rail}>
              <View style={[styles.dot, current && styles.current]} />
              {!isLast && <View style={styles.line} />}
            </View>
            <View style={[styles.words, !isLast && styles.spaced]}>
              <Text variant="detail" weight="semibold">
                {title}
              </Text>
              {Boolean(note) && <Text variant="detail">{note}</Text>}
              {lines.map((line) => (
                <Text key={line} variant="detail" color="muted" tabular>
                  {line}
                </Text>
              ))}
              {Boolean(action) && <View style={styles.action}>{action}</View>}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  moment: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  dot: {
    width: 12,
    height: 12,
    marginVertical: 4,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  current: { borderColor: colors.accent, backgroundColor: colors.accent },
  line: { flex: 1, width: 2, backgroundColor: colors.rule },
  words: { flex: 1 },
  spaced: { paddingBottom: space.md },
  action: { alignSelf: 'flex-start', marginTop: space.sm },
}));
