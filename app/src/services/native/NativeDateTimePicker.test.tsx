import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../dateTimePicker';
import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

beforeEach(() => jest.clearAllMocks());

function buildPicker(props: Partial<DateTimePickerProps> = {}) {
  return (
    <NativeDateTimePicker
      mode="time"
      title="From"
      value="22:00"
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
      {...props}
    />
  );
}

function getLibraryProps() {
  return Platform.OS === 'android'
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0]
    : jest.mocked(DateTimePicker).mock.lastCall?.[0];
}

function chooseDate(date: Date) {
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  act(() => getLibraryProps()?.onValueChange?.(event, date));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

test('the picker opens at the given time', () => {
  render(buildPicker({ value: '02:30' }));

  expect(getLibraryProps()?.value).toEqual(new Date(2025, 0, 15, 2, 30));
});

test.each([
  ['time', '22:00', '07:05'],
  ['date', '2027-01-08', '2027-03-14'],
] as const)('a chosen %s is returned as text', (mode, value, expected) => {
  const onConfirm = jest.fn();
  render(buildPicker({ mode, value, onConfirm }));

  chooseDate(new Date(2027, 2, 14, 7, 5));

  expect(onConfirm.mock.calls).toEqual([[expected]]);
});

if (Platform.OS === 'android') {
  test('new callbacks do not reopen the dialog, which would reset its selection', () => {
    render(buildPicker());

    screen.rerender(buildPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('unmounting dismisses the dialog', () => {
    render(buildPicker());

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
}
