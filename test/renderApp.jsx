import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';

import App from '../App';
import { createTestAdapters } from './adapters';
import { createTestDatabase } from './database';

configure({ asyncUtilTimeout: 20000 });

// Fake timers keep cache expiry, snackbars and animations from outliving a test.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick'] }));
afterEach(() => jest.clearAllTimers());

/**
 * Starts the whole app on a real database that holds `records`, and returns its adapters.
 * Other options replace the adapters of the same name.
 */
export async function renderApp({ records, settings, ...adapterOverrides } = {}) {
  const database = adapterOverrides.database ?? (await createTestDatabase(records));
  const adapters = createTestAdapters({ database, ...adapterOverrides });
  await AsyncStorage.setItem(
    'settings',
    JSON.stringify({ unit: 'mi', currency: 'USD', ...settings }),
  );
  render(<App adapters={adapters} />);
  await act(() => jest.advanceTimersByTimeAsync(0));
  return adapters;
}

/** Waits for the control, presses it, and lets the resulting promises settle. */
export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

/** `textsByLabel` maps each field's label to the text to type into it. */
export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
  }
}

/** Chooses an option in a Select, which is a wheel in a sheet on iOS. */
export async function chooseOption(fieldLabel, optionLabel) {
  await pressControl(fieldLabel);
  const picker = screen.UNSAFE_getByType('RNCPicker');
  const newIndex = picker.props.items.findIndex(item => item.label === optionLabel);
  if (newIndex < 0) {
    throw new Error(`Field "${fieldLabel}" has no option "${optionLabel}"`);
  }
  await act(async () => fireEvent(picker, 'change', { nativeEvent: { newIndex } }));
  await pressControl('Done');
}

/** `localTime` is a time such as '2024-05-01T08:00'. */
export async function pickDateTime(fieldLabel, localTime) {
  await pressControl(new RegExp(`^${fieldLabel}:`));
  const picker = screen.getByTestId('date-time-picker');
  await act(async () => fireEvent(picker, 'confirm', new Date(localTime)));
}
