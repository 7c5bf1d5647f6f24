import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useIntl } from 'react-intl';
import { Platform } from 'react-native';
import { Button } from './Button';
import { useFormat } from './intl';
import { useTheme } from './theme';

/** @typedef {{ label: string, value: string, max: string, onChange: (date: string) => void }} DateFieldProps Dates are YYYY-MM-DD. */

/** The pickers work in the device's zone, where every date has a noon. @param {string} date */
const noonOf = (date) => new Date(`${date}T12:00:00`);

/** @param {Date} at */
const dateOf = (at) =>
  new Date(Date.UTC(at.getFullYear(), at.getMonth(), at.getDate())).toISOString().slice(0, 10);

/** The platform's own date picker. @param {DateFieldProps} props */
export function DateField({ label, value, max, onChange }) {
  const { locale } = useIntl();
  const format = useFormat();
  const { colors } = useTheme();
  const picker = {
    value: noonOf(value),
    maximumDate: noonOf(max),
    onValueChange: (/** @type {unknown} */ _event, /** @type {Date} */ at) => onChange(dateOf(at)),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        locale={locale}
        accentColor={colors.accent}
        accessibilityLabel={label}
      />
    );
  }
  const shown = format.calendarDate(value);
  return (
    <Button
      variant="secondary"
      icon="calendar"
      label={shown}
      aria-label={`${label}: ${shown}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}
