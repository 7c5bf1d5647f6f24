import { TextInput } from 'react-native';
import { makeStyles, radius, space, type, useTheme } from './theme';

/** @typedef {import('react-native').TextInputProps & { invalid?: boolean, ref?: import('react').Ref<TextInput> }} InputProps */

/**
 * A bare text box, which needs an `aria-label`. Forms use `TextField`.
 * @param {InputProps} props
 */
export function Input({ invalid, style, ...rest }) {
  const { colors, dark } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      aria-invalid={invalid}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      keyboardAppearance={dark ? 'dark' : 'light'}
      style={[styles.input, rest.multiline && styles.multiline, invalid && styles.invalid, style]}
      {...rest}
    />
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  input: {
    ...type.body,
    // iOS draws a single line off centre when it has a line height.
    lineHeight: undefined,
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    color: colors.ink,
    backgroundColor: colors.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.corner,
  },
  multiline: { lineHeight: type.body.lineHeight, paddingVertical: space.md, textAlignVertical: 'top' },
  invalid: { borderColor: tones.danger.text },
}));
