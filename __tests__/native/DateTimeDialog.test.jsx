import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';

import DateTimeDialog from '../../src/native/DateTimePicker/DateTimeDialog';

// Jest resolves the iOS files of the library, in which this API only logs a warning.
jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_DATE = new Date(2027, 0, 10, 8, 30);
const SELECTED_DAY = new Date(2027, 0, 4, 8, 30);
const SELECTED_TIME = new Date(2027, 0, 4, 17, 45);

const onConfirm = jest.fn();
const onDismiss = jest.fn();

function buildDialog(props) {
  return (
    <DateTimeDialog value={INITIAL_DATE} onConfirm={onConfirm} onDismiss={onDismiss} {...props} />
  );
}

function listOpenedDialogs() {
  return DateTimePickerAndroid.open.mock.calls.map(([{ mode, value }]) => [mode, value]);
}

function selectDate(date) {
  act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
}

beforeEach(() => jest.clearAllMocks());

it.each(['date', 'time'])('confirms after one dialog in %s mode', mode => {
  render(buildDialog({ mode }));

  selectDate(SELECTED_TIME);

  expect(onConfirm.mock.calls).toEqual([[SELECTED_TIME]]);
});

it('opens the time dialog on the selected day in datetime mode', () => {
  render(buildDialog({ mode: 'datetime' }));

  selectDate(SELECTED_DAY);

  expect(listOpenedDialogs()).toEqual([
    ['date', INITIAL_DATE],
    ['time', SELECTED_DAY],
  ]);
});

it('confirms only after the second dialog in datetime mode', () => {
  render(buildDialog({ mode: 'datetime' }));

  selectDate(SELECTED_DAY);
  selectDate(SELECTED_TIME);

  expect(onConfirm.mock.calls).toEqual([[SELECTED_TIME]]);
});

it('calls onDismiss when the second dialog is cancelled', () => {
  render(buildDialog({ mode: 'datetime' }));
  selectDate(SELECTED_DAY);

  DateTimePickerAndroid.open.mock.lastCall[0].onDismiss();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

it('does not reopen the dialog when the parent renders again', () => {
  const { rerender } = render(buildDialog({ mode: 'date' }));

  rerender(buildDialog({ mode: 'date', value: new Date(), onConfirm: jest.fn() }));

  expect(listOpenedDialogs()).toEqual([['date', INITIAL_DATE]]);
});

it('closes the dialog on unmount', () => {
  render(buildDialog({ mode: 'time' })).unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
