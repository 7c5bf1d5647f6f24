import { View } from 'react-native';
import { makeStyles, space } from './theme';

/**
 * One step's dot on a line of steps, and the line down to the next.
 * @param {{ isCurrent?: boolean, isLast: boolean }} props
 */
export function Rail({ isCurrent, isLast }) {
  const styles = useStyles();
  return (
    <View style={styles.rail}>
      <View style={[styles.dot, isCurrent && styles.current]} />
      {!isLast && <View style={styles.line} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  rail: { alignItems: 'center' },
  dot: {
    width: 12,
    height: 12,
    marginVertical: space.xs,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  current: { borderColor: colors.accent, backgroundColor: colors.accent },
  line: { flex: 1, width: 2, backgroundColor: colors.rule },
}));
