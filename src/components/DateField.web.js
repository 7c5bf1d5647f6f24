import { useState } from 'react';
import { useColorScheme } from 'react-native';
import { radius, space, TARGET, type, useTheme } from './theme';

const MIN = '1900-01-01';

/** The browser's own date picker. A date is reported once it is whole and in range. @param {import('./DateField').DateFieldProps} props */
export function DateField({ label, value, max, onChange }) {
  const { colors } = useTheme();
  const [typed, setTyped] = useState(/** @type {string | null} */ (null));
  return (
    <input
      type="date"
      required
      aria-label={label}
      min={MIN}
      max={max}
      value={typed ?? value}
      onChange={({ currentTarget }) => {
        setTyped(currentTarget.value);
        if (currentTarget.validity.valid) onChange(currentTarget.value);
      }}
      onBlur={() => setTyped(null)}
      style={{
        boxSizing: 'border-box',
        minHeight: TARGET,
        padding: `0 ${space.md}px`,
        border: `1px solid ${colors.outline}`,
        borderRadius: radius.corner,
        background: colors.sheet,
        color: colors.ink,
        colorScheme: useColorScheme() === 'dark' ? 'dark' : 'light',
        fontFamily: type.body.fontFamily,
        fontSize: type.body.fontSize,
      }}
    />
  );
}
