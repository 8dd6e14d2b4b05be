import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { AndroidTimePicker } from './AndroidTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

function renderPicker() {
  const onChange = jest.fn();
  render(<AndroidTimePicker time="19:30" label="Time" language="en" onChange={onChange} />);
  return onChange;
}

function openDialog() {
  fireEvent.press(screen.getByRole('button', { name: 'Time' }));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

it('shows the time in the format of the language', () => {
  renderPicker();

  expect(screen.getByRole('button', { name: 'Time' })).toHaveTextContent(/^7:30\sPM$/);
});

it('opens the dialog at the given time in UTC', () => {
  renderPicker();

  expect(openDialog()).toMatchObject({
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date('2000-01-01T19:30:00Z'),
  });
});

it('reports the picked time as HH:mm', () => {
  const onChange = renderPicker();
  const date = new Date('2000-01-01T06:05:00Z');

  openDialog()?.onValueChange?.({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date);

  expect(onChange).toHaveBeenCalledWith('06:05');
});
