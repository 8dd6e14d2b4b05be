import { fireEvent, render, screen } from '@testing-library/react-native';

import { IosTimePicker } from './IosTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

function renderPicker() {
  const onChange = jest.fn();
  render(<IosTimePicker time="19:30" label="Hora" language="es" onChange={onChange} />);
  return onChange;
}

it('shows the given time in UTC', () => {
  renderPicker();

  expect(screen.getByLabelText('Hora').props).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2000-01-01T19:30:00Z'),
  });
});

it('uses the locale of the language', () => {
  renderPicker();

  expect(screen.getByLabelText('Hora')).toHaveProp('locale', 'es-MX');
});

it('reports midnight as 00:00', () => {
  const onChange = renderPicker();

  fireEvent(screen.getByLabelText('Hora'), 'valueChange', {}, new Date('2000-01-01T00:00:00Z'));

  expect(onChange).toHaveBeenCalledWith('00:00');
});
