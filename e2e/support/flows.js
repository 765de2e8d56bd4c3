import { expect } from '@playwright/test';

import { fillFields, pressButton } from './controls';

/** Starts on a screen with an "Add vehicle" button, and returns to it. */
export async function addVehicle(page, name) {
  await pressButton(page, 'Add vehicle');
  await fillFields(page, { 'Battery size': '75', Name: name });
  await pressButton(page, 'Save vehicle');
  await expect(page.getByText(`${name} saved`)).toBeVisible();
}

/** Starts on the home screen, and ends on the Active Trip screen. */
export async function startTrip(page, { odometer, batteryPct }) {
  await pressButton(page, 'Start trip');
  await fillFields(page, { 'Start odometer': odometer, 'Start battery': batteryPct });
  await pressButton(page, 'Start trip');
  await expect(page.getByText('So far')).toBeVisible();
}

/** Starts on the Active Trip screen. */
export async function endTrip(page, { odometer, batteryPct, price }) {
  await pressButton(page, 'End trip');
  await fillFields(page, {
    'End odometer': odometer,
    'End battery': batteryPct,
    'Electricity price': price,
  });
  await pressButton(page, 'Finish trip');
}
