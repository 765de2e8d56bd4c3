import { fireEvent, render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';

import { darkTheme } from '../../src/config/theme';
import DateTimePicker from '../../src/native/DateTimePicker';

const onConfirm = jest.fn();
const onDismiss = jest.fn();

function getNativePicker() {
  return screen.UNSAFE_getByType('RNDateTimePicker');
}

function spinTo(date) {
  fireEvent(getNativePicker(), 'change', { nativeEvent: { timestamp: date.getTime() } });
}

beforeEach(() => {
  jest.clearAllMocks();
  render(
    <PaperProvider theme={darkTheme}>
      <DateTimePicker
        mode="datetime"
        title="Started"
        value={new Date(2027, 0, 10, 8, 30)}
        onConfirm={onConfirm}
        onDismiss={onDismiss}
      />
    </PaperProvider>,
  );
});

it('confirms only the last selection, without seconds, on Done', () => {
  spinTo(new Date(2027, 0, 4, 8, 30, 12));
  spinTo(new Date(2027, 0, 4, 17, 45, 12));

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[new Date(2027, 0, 4, 17, 45)]]);
});

it('calls onDismiss on Close', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

it('follows the theme of the app', () => {
  expect(getNativePicker()).toHaveProp('themeVariant', 'dark');
});
