import { StyleSheet, View } from 'react-native';
import { Rail } from './Rail';
import { Text } from './Text';
import { space } from './theme';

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
  return (
    <View>
      {moments.map(({ title, note, lines, current, action }, index) => {
        const isLast = index === moments.length - 1;
        return (
          <View key={title} style={styles.moment}>
            <Rail isCurrent={current} isLast={isLast} />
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

const styles = StyleSheet.create({
  moment: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
  spaced: { paddingBottom: space.md },
  action: { alignSelf: 'flex-start', marginTop: space.sm },
});
