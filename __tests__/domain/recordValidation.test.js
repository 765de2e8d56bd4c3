import { HOME_NETWORK } from '../../src/config/builtInNetworks';
import { validateRecord } from '../../src/domain/recordValidation';
import {
  buildActiveTrip,
  buildNetwork,
  buildSavedLocation,
  buildStop,
  buildTrip,
  buildVehicle,
} from '../../test/factories';

const BUILDERS = {
  vehicles: buildVehicle,
  networks: buildNetwork,
  savedLocations: buildSavedLocation,
  trips: buildTrip,
  chargingStops: buildStop,
};

test.each([
  ['trips', 'id', 'trip-1'],
  ['trips', 'startAt', '2024-05-01'],
  ['trips', 'startAt', 8.64e15],
  ['trips', 'endAt', null],
  ['trips', 'endOdometer', null],
  ['trips', 'startOdometer', -1],
  ['trips', 'startBatteryPct', 80.5],
  ['trips', 'purpose', 'holiday'],
  ['trips', 'currency', 'usd'],
  ['trips', 'title', 'x'.repeat(201)],
  ['chargingStops', 'cost', Infinity],
  ['chargingStops', 'kwh', '20'],
  ['chargingStops', 'isEnergyEstimated', 1],
  ['savedLocations', 'lng', null],
  ['savedLocations', 'lat', 91],
  ['vehicles', 'batteryKwh', 0],
  ['vehicles', 'year', 10000],
  ['vehicles', 'connectors', ['USB']],
  ['networks', 'builtIn', true],
  ['networks', 'id', HOME_NETWORK.id],
])('in %s, a %s of %p is invalid', (tableKey, field, value) => {
  const record = { ...BUILDERS[tableKey](), [field]: value };

  expect(validateRecord(tableKey, record)).toEqual({ invalidField: field });
});

test('an active trip needs no end', () => {
  const trip = buildActiveTrip();

  expect(validateRecord('trips', trip)).toEqual({ record: trip });
});

test('an absent optional field becomes null and an unknown field is dropped', () => {
  const { record } = validateRecord('trips', { ...buildTrip(), notes: undefined, weather: 'rain' });

  expect(record.notes).toBeNull();
  expect(record).not.toHaveProperty('weather');
});

test('characters that the server refuses are removed from text', () => {
  const { record } = validateRecord('trips', buildTrip({ title: 'A\0B\uD83D 🚗' }));

  expect(record.title).toBe('AB 🚗');
});
