import { View } from 'react-native';
import { Text } from '../Text';
import { makeStyles, space } from '../theme';

/** A rule across a thread with a label in it. @param {{ label: string, accent?: boolean }} props */
export function Divider({ label, accent }) {
  const styles = useStyles();
  const rule = <View style={[styles.rule, accent && styles.accent]} />;
  return (
    <View style={styles.divider}>
      {rule}
      <Text variant="label" color={accent ? 'accent' : 'muted'} level={2} style={styles.label}>
        {label}
      </Text>
      {rule}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  divider: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingTop: space.lg },
  rule: { flex: 1, height: 1, backgroundColor: colors.rule },
  accent: { backgroundColor: colors.accent },
  label: { flexShrink: 1, textAlign: 'center' },
}));
