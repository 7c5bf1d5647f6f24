import { Pressable } from 'react-native';
import { TARGET, useTheme } from './theme';

const BASE = { minHeight: TARGET, minWidth: TARGET };
const DISABLED = { opacity: 0.5 };

/**
 * @typedef {Omit<import('react-native').PressableProps, 'style'> & {
 *   style?: import('react-native').StyleProp<import('react-native').ViewStyle>,
 *   pressedColor?: string,
 * }} TouchableProps
 */

/**
 * The base of whatever can be tapped: large enough for a thumb, and shows a press or a pointer over it.
 * @param {TouchableProps} props
 */
export function Touchable({ style, pressedColor, disabled, ...rest }) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={(/** @type {{ pressed: boolean, hovered?: boolean }} */ { pressed, hovered }) => [
        BASE,
        style,
        (pressed || hovered) && !disabled && { backgroundColor: pressedColor ?? colors.pressed },
        disabled && DISABLED,
      ]}
      {...rest}
    />
  );
}
