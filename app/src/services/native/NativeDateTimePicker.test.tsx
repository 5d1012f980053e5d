import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual<typeof import('react-native')>('react-native');
  return function MockPicker(props: object) {
    return <View {...props} testID="picker" />;
  };
});

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

function renderPicker(mode: 'time' | 'date', value: string) {
  const onConfirm = jest.fn();
  render(
    <NativeDateTimePicker
      mode={mode}
      title="From"
      value={value}
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );
  return onConfirm;
}

test('the picker opens at the given time', () => {
  renderPicker('time', '02:30');

  expect(screen.getByTestId('picker')).toHaveProp('value', new Date(2025, 0, 15, 2, 30));
});

test.each([
  ['time', '22:00', '07:05'],
  ['date', '2027-01-08', '2027-03-14'],
] as const)('a chosen %s is returned as text', (mode, value, expected) => {
  const onConfirm = renderPicker(mode, value);

  fireEvent(screen.getByTestId('picker'), 'valueChange', {}, new Date(2027, 2, 14, 7, 5));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[expected]]);
});
