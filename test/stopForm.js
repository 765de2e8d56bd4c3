import { screen } from '@testing-library/react-native';

import { buildVehicle } from './factories';
import { pressControl, renderApp } from './renderApp';
import { listStops } from '../src/database/chargingStops';

export function renderWithVehicle({ records, ...options } = {}) {
  return renderApp({ records: { vehicles: [buildVehicle()], ...records }, ...options });
}

/** Takes the options of renderApp, and returns its adapters. */
export async function openNewStop(options) {
  const adapters = await renderWithVehicle(options);
  await pressControl('Log charge');
  await screen.findByLabelText('Energy');
  return adapters;
}

/** Opens the only stop whose row matches `rowName`. */
export async function openStoredStop(options, rowName = /kWh/) {
  const adapters = await renderWithVehicle(options);
  await pressControl('Charging', 'tab');
  await pressControl(rowName);
  await screen.findByLabelText('Energy');
  return adapters;
}

/** Returns the stored stops, newest first. */
export async function listStoredStops(database) {
  return (await listStops(database, { filter: {} })).records;
}

/** Saves the open form, and returns the newest stored stop. */
export async function saveStop(database, buttonLabel = 'Save stop') {
  await pressControl(buttonLabel);
  await screen.findByText(/^Stop saved/);
  return (await listStoredStops(database))[0];
}
