import { v4 as createUuid } from 'uuid';

import { OTHER_NETWORK } from '../src/config/builtInNetworks';
import { createEmptyRecord } from '../src/domain/recordFields';

/** The id of `buildVehicle()`, and the vehicle of every trip and stop that names no other. */
export const VEHICLE_ID = '11111111-1111-4111-8111-111111111111';

/** Returns epoch milliseconds for a local time such as '2024-05-01T08:00'. */
export function parseLocalTime(text) {
  return new Date(text).getTime();
}

function buildRecord(tableKey, values) {
  return { ...createEmptyRecord(tableKey), id: createUuid(), updatedAt: 1000, ...values };
}

export function buildVehicle(overrides) {
  return buildRecord('vehicles', {
    id: VEHICLE_ID,
    name: 'Blue Ioniq',
    batteryKwh: 75,
    isDefault: true,
    createdAt: 1000,
    ...overrides,
  });
}

export function buildOtherVehicle(overrides) {
  return buildVehicle({ id: createUuid(), name: 'Red Leaf', isDefault: false, ...overrides });
}

/** By default 150 mi on 30 kWh, which cost 4.50 USD. */
export function buildTrip(overrides) {
  const startAt = overrides?.startAt ?? parseLocalTime('2024-05-10T08:00');
  return buildRecord('trips', {
    vehicleId: VEHICLE_ID,
    status: 'completed',
    startAt,
    endAt: startAt + 3 * 3_600_000,
    startOdometer: 1000,
    endOdometer: 1150,
    startBatteryPct: 80,
    endBatteryPct: 40,
    homeEnergyPrice: 0.15,
    batteryKwh: 75,
    currency: 'USD',
    purpose: 'personal',
    ...overrides,
  });
}

export function buildActiveTrip(overrides) {
  return buildTrip({
    status: 'active',
    endAt: null,
    endOdometer: null,
    endBatteryPct: null,
    homeEnergyPrice: null,
    ...overrides,
  });
}

/** By default 20 kWh for 10.00 USD, on no trip. */
export function buildStop(overrides) {
  return buildRecord('chargingStops', {
    vehicleId: VEHICLE_ID,
    networkId: OTHER_NETWORK.id,
    startAt: parseLocalTime('2024-05-10T09:00'),
    kwh: 20,
    cost: 10,
    currency: 'USD',
    ...overrides,
  });
}

export function buildNetwork(overrides) {
  return buildRecord('networks', { name: 'Depot Charger', ...overrides });
}

export function buildSavedLocation(overrides) {
  return buildRecord('savedLocations', {
    name: 'Home',
    lat: 45.5152,
    lng: -122.6784,
    networkId: OTHER_NETWORK.id,
    currency: 'USD',
    pricePerKwh: 0.3,
    ...overrides,
  });
}
