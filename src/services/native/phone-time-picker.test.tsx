import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import '@/i18n';

import { PhoneTimePicker } from './phone-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';

function renderPicker() {
  const handlers = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  render(<PhoneTimePicker title="Saat" initialTime="00:30" {...handlers} />);
  const nativePicker = isAndroid ? DateTimePickerAndroid.open : DateTimePicker;
  return { ...handlers, nativeProps: jest.mocked(nativePicker).mock.lastCall[0] };
}

it('shows the initial time in the time zone that it gives the native picker', () => {
  const { value, timeZoneName } = renderPicker().nativeProps;

  expect(value.toLocaleTimeString('tr', { timeZone: timeZoneName })).toBe('00:30:00');
});

it('confirms the selected instant as a Trabzon time', () => {
  const { nativeProps, onConfirm } = renderPicker();

  act(() => nativeProps.onValueChange({}, new Date('2024-01-01T19:05:00Z')));
  if (!isAndroid) fireEvent.press(screen.getByRole('button', { name: 'Tamam' }));

  expect(onConfirm.mock.calls).toEqual([['22:05']]);
});

it('reports a dismissal', () => {
  const { nativeProps, onDismiss } = renderPicker();

  if (isAndroid) nativeProps.onDismiss();
  else fireEvent.press(screen.getByRole('button', { name: 'Vazgeç' }));

  expect(onDismiss).toHaveBeenCalledTimes(1);
});
