import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { space, useTheme } from './theme';

/** @param {{ label: string, tone?: import('./theme').Tone, icon?: import('./Icon').IconName }} props */
export function Badge({ label, tone = 'neutral', icon }) {
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].wash }]}>
      {icon && <Icon name={icon} size={12} color={tone} />}
      <Text variant="caption" weight="semibold" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** Badges side by side, wrapping. @param {import('react-native').ViewProps} props */
export function Badges({ style, ...rest }) {
  return <View style={[styles.badges, style]} {...rest} />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: 4,
  },
  label: { flexShrink: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
