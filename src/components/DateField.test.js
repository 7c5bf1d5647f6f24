import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateField } from './DateField';
import { LanguageProvider } from './intl';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('./Icon', () => ({ Icon: () => null }));

afterEach(() => jest.restoreAllMocks());

test.each(['ios', 'android'])("the %s picker's day is the device's, at either end of it", (platform) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const onChange = jest.fn();
  render(
    <LanguageProvider language="en">
      <DateField label="Held on" value="2027-03-28" max="2027-04-01" onChange={onChange} />
    </LanguageProvider>,
  );
  if (platform === 'android') fireEvent.press(screen.getByRole('button', { name: 'Held on: 28 Mar 2027' }));
  const [picker] = (platform === 'android' ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall;
  expect([picker.value.getDate(), picker.maximumDate.getDate()]).toEqual([28, 1]);

  picker.onValueChange({}, new Date(2027, 0, 9, 0, 0));
  picker.onValueChange({}, new Date(2027, 0, 9, 23, 59));
  expect(onChange.mock.calls).toEqual([['2027-01-09'], ['2027-01-09']]);
});
