import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeTimePicker } from './native-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';
const openDialog = jest.mocked(DateTimePickerAndroid.open);

function renderPicker() {
  openDialog.mockClear();
  const props = {
    label: 'Time',
    value: new Date(2000, 0, 1, 8),
    isDark: false,
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
  render(<NativeTimePicker {...props} />);
  const libraryProps = isAndroid ? openDialog.mock.calls[0]![0] : screen.UNSAFE_getByType(DateTimePicker).props;
  return { props, libraryProps };
}

it('opens in time mode at the given value', () => {
  const { props, libraryProps } = renderPicker();

  expect(libraryProps).toMatchObject({ mode: 'time', value: props.value });
});

it('reports the chosen time, and closes only where it is a dialog', () => {
  const { props, libraryProps } = renderPicker();

  libraryProps.onValueChange({}, new Date(2000, 0, 1, 20, 30));

  expect(props.onChange).toHaveBeenCalledWith(new Date(2000, 0, 1, 20, 30));
  expect(props.onClose).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

it('opens no second dialog when it renders again', () => {
  const { props } = renderPicker();

  screen.rerender(<NativeTimePicker {...props} onChange={jest.fn()} />);

  expect(openDialog).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});
