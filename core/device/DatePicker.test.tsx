import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.useFakeTimers();

function pickNativeDate(date) {
  if (Platform.OS === 'android') {
    DateTimePickerAndroid.open.mock.calls[0][0].onValueChange({}, date);
    return;
  }
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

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
