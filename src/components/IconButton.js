import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { colorOf, radius, useTheme } from './theme';
import { Touchable } from './Touchable';

/**
 * @param {{ icon: import('./Icon').IconName, label: string, onSpine?: boolean, busy?: boolean }
 *   & import('./Touchable').TouchableProps} props
 */
export function IconButton({ icon, label, onSpine, busy, onPress, style, ...rest }) {
  const theme = useTheme();
  const ink = onSpine ? 'onSpine' : 'accent';
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      pressedColor={onSpine ? theme.colors.spinePressed : undefined}
      style={[styles.button, style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size="small" color={colorOf(theme, ink)} />
      ) : (
        <Icon name={icon} size={22} color={ink} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.corner },
});
