import NativePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import DateTimePicker from '../../device/phone/DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));
jest.mock('../../components/Sheet', () =>
  jest.fn(({children, footer}) => (
    <>
      {children}
      {footer}
    </>
  )),
);
jest.mock('../../components/Button', () => {
  const {Button} = jest.requireActual('react-native');
  return jest.fn(({label, onPress}) => (
    <Button title={label} onPress={onPress} />
  ));
});

/** Returns the options that the platform's picker received. */
function openPicker(props) {
  render(<DateTimePicker language="en" confirmLabel="Done" {...props} />);
  const nativePicker =
    Platform.OS === 'ios' ? NativePicker : DateTimePickerAndroid.open;
  return nativePicker.mock.lastCall[0];
}

test.each([
  ['date', '2027-01-08', '1954-03-02'],
  ['time', '08:00', '23:45'],
])(
  "a chosen %s is read in the phone's time zone",
  (mode, initialValue, expected) => {
    const onConfirm = jest.fn();
    const {onValueChange} = openPicker({mode, initialValue, onConfirm});

    act(() => onValueChange({}, new Date(1954, 2, 2, 23, 45)));
    if (Platform.OS === 'ios') {
      fireEvent.press(screen.getByRole('button', {name: 'Done'}));
    }

    expect(onConfirm).toHaveBeenCalledWith(expected);
  },
);

test('a date picker with only a maximum reaches the years before 1970', () => {
  const {minimumDate} = openPicker({
    mode: 'date',
    initialValue: '2027-01-08',
    maximumDate: '2027-01-08',
  });

  expect(minimumDate.getFullYear()).toBe(1900);
});

test('a time picker offers only the multiples of minuteInterval', () => {
  const {minuteInterval} = openPicker({
    mode: 'time',
    initialValue: '09:00',
    minuteInterval: 15,
  });

  expect(minuteInterval).toBe(15);
});
