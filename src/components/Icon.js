import Feather from '@expo/vector-icons/Feather';
import { colorOf, useTheme } from './theme';

/** @typedef {keyof typeof Feather.glyphMap} IconName */

/**
 * Screen readers skip icons, so whatever one means must also be in text or a label.
 * @param {{ name: IconName, size?: number, color?: import('./theme').ColorName }} props
 */
export function Icon({ name, size = 20, color = 'muted' }) {
  return <Feather aria-hidden name={name} size={size} color={colorOf(useTheme(), color)} />;
}
