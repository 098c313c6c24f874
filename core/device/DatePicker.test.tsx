import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { DatePicker } from './DatePicker';

jest.useFakeTimers();

function pickNativeDate(date) {
  if (Platform.OS === 'android') {
    DateTimePickerAndroid.open.mock.calls[0][0].onValueChange({}, date);
    return;
  }
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

function renderNativePicker(props) {
  render(<DatePicker mode="date" title="To" value="2027-03-01" {...props} />, {
    wrapper: PaperProvider,
  });
  return Platform.OS === 'android'
    ? DateTimePickerAndroid.open.mock.calls[0][0]
    : screen.UNSAFE_getByType(DateTimePicker).props;
}

test('a value before minimumDate opens at minimumDate', () => {
  expect(renderNativePicker({ minimumDate: '2027-03-08' }).value).toEqual(new Date(2027, 2, 8));
});

test('a minimumDate after maximumDate is lowered to it', () => {
  const options = renderNativePicker({ minimumDate: '2027-07-01', maximumDate: '2027-06-27' });
  expect(options.minimumDate).toEqual(options.maximumDate);
});

test('only the iOS dialog dismisses the keyboard', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  renderNativePicker();
  expect(dismissKeyboard).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test.each([
  ['date', '2027-03-01', '2027-03-08'],
  ['time', '07:30', '23:45'],
])(
  'in %s mode a late evening is read in the local zone, not in UTC',
  (mode, value, expectedValue) => {
    const onSelect = jest.fn();
    render(<DatePicker mode={mode} title="From" value={value} onSelect={onSelect} />, {
      wrapper: PaperProvider,
    });
    pickNativeDate(new Date(2027, 2, 8, 23, 45));
    expect(onSelect).toHaveBeenCalledWith(expectedValue);
  },
);
