import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { createDateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const options = { mode: 'date', value: new Date('2026-06-01') };
const selectedDate = new Date('2026-06-02');

it('resolves to the value selected in the Android dialog', async () => {
  DateTimePickerAndroid.open.mockImplementation((props) => props.onValueChange({}, selectedDate));

  expect(await createDateTimePicker('android').openDialog(options)).toBe(selectedDate);
});

it('resolves to undefined when the Android dialog is dismissed', async () => {
  DateTimePickerAndroid.open.mockImplementation((props) => props.onDismiss());

  expect(await createDateTimePicker('android').openDialog(options)).toBeUndefined();
});

it('reports the value of the iOS wheel', () => {
  const { InlinePicker } = createDateTimePicker('ios');
  const onChange = jest.fn();
  render(<InlinePicker {...options} onChange={onChange} />);

  NativePicker.mock.lastCall[0].onValueChange({}, selectedDate);

  expect(onChange).toHaveBeenCalledWith(selectedDate);
});
