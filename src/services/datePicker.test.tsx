import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { CalendarDialog } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function buildPicker(onChange = jest.fn()) {
  return (
    <CalendarDialog
      value="2025-03-03"
      maximumDate="2025-06-01"
      onChange={onChange}
      onDismiss={jest.fn()}
    />
  );
}

beforeEach(() => jest.clearAllMocks());

it('does not reopen the dialog when the form renders again', () => {
  render(buildPicker());

  screen.rerender(buildPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('reports the local calendar day that was chosen', () => {
  const onChange = jest.fn();
  render(buildPicker(onChange));

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(2025, 0, 1));

  expect(onChange).toHaveBeenCalledWith('2025-01-01');
});
