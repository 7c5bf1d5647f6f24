import { useId } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from './announce';
import { Icon } from './Icon';
import { Input } from './Input';
import { Text } from './Text';
import { space } from './theme';

/**
 * A labelled text box bound to react-hook-form, with its error beneath it.
 *
 * The contract's own messages are English, so a failed rule shows `invalidMessage`. An error set with
 * `setError(name, { type: 'server', message })` shows its own message.
 *
 * @template {import('react-hook-form').FieldValues} Values
 * @template Output
 * @param {{
 *   control: import('react-hook-form').Control<Values, unknown, Output>,
 *   name: import('react-hook-form').FieldPath<Values>,
 *   label: string,
 *   invalidMessage: string,
 *   hint?: string,
 * } & import('react-native').TextInputProps} props
 */
export function TextField({ control, name, label, invalidMessage, hint, ...rest }) {
  const { field, fieldState } = useController({ control, name });
  const noteId = useId();
  const error =
    fieldState.error && (fieldState.error.type === 'server' ? fieldState.error.message : invalidMessage);
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="label" color="muted" aria-hidden>
        {label}
      </Text>
      <Input
        ref={field.ref}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        invalid={Boolean(error)}
        aria-label={label}
        aria-describedby={error || hint ? noteId : undefined}
        accessibilityHint={error ?? hint}
        {...rest}
      />
      {Boolean(error || hint) && (
        <View id={noteId} role={error ? 'alert' : undefined} style={styles.note}>
          {Boolean(error) && <Icon name="alert-circle" size={16} color="danger" />}
          <Text variant="detail" color={error ? 'danger' : 'muted'} style={styles.noteText}>
            {error ?? hint}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  note: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  noteText: { flex: 1, minWidth: 0 },
});
