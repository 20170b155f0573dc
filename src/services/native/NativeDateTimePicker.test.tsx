import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { AndroidDateTimePicker, IosDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);
const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

beforeEach(() => openDialog.mockClear());

test('Android reports the picked day as the phone shows it', () => {
  const onConfirm = jest.fn();
  render(
    <AndroidDateTimePicker mode="date" title="Date" value="2027-01-12" onConfirm={onConfirm} onDismiss={jest.fn()} />,
  );

  openDialog.mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, new Date(2027, 0, 14, 23, 59));

  expect(onConfirm).toHaveBeenCalledWith('2027-01-14');
});

test('Android does not reopen the dialog when its parent renders again', () => {
  const buildPicker = () => (
    <AndroidDateTimePicker mode="time" title="From" value="09:00" onConfirm={jest.fn()} onDismiss={jest.fn()} />
  );
  render(buildPicker());

  screen.rerender(buildPicker());

  expect(openDialog).toHaveBeenCalledTimes(1);
});

test('iOS reports only the time that was showing when Done was pressed', () => {
  const onConfirm = jest.fn();
  render(<IosDateTimePicker mode="time" title="From" value="09:00" onConfirm={onConfirm} onDismiss={jest.fn()} />);

  fireEvent(screen.getByTestId('ios-picker'), 'valueChange', CHANGE_EVENT, new Date(2001, 0, 15, 10, 0));
  fireEvent(screen.getByTestId('ios-picker'), 'valueChange', CHANGE_EVENT, new Date(2001, 0, 15, 14, 5));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([['14:05']]);
});
