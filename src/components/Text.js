import { Text as NativeText } from 'react-native';
import { colorOf, faces, type, useTheme } from './theme';

/** @type {import('react-native').TextStyle} */
const TABULAR = { fontVariant: ['tabular-nums'] };

/**
 * @typedef {object} TextLook
 * @property {keyof typeof type} [variant]
 * @property {import('./theme').ColorName} [color]
 * @property {keyof typeof faces} [weight]
 * @property {boolean} [tabular] For codes, hashes and times.
 * @property {1 | 2 | 3} [level] Marks the text as a heading of this level.
 */

/** @param {TextLook & import('react-native').TextProps} props */
export function Text({ variant = 'body', color = 'ink', weight, tabular, level, style, ...rest }) {
  const theme = useTheme();
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[
        type[variant],
        weight && faces[weight],
        tabular && TABULAR,
        { color: colorOf(theme, color) },
        style,
      ]}
      {...rest}
    />
  );
}
