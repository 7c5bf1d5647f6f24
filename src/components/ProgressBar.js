import { View } from 'react-native';
import { makeStyles } from './theme';

/** @param {{ label: string, fraction: number }} props `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    height: 4,
    borderRadius: 2,
    overflow: 'hidden',
    backgroundColor: colors.rule,
  },
  bar: { height: 4, backgroundColor: colors.accent },
}));
