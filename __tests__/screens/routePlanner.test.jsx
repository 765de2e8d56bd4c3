import { screen } from '@testing-library/react-native';

import { listVehicles } from '../../src/database/vehicles';
import AppError from '../../src/domain/AppError';
import { createGeolocation, createOfflineApi } from '../../test/adapters';
import { buildSavedLocation, buildStop, buildTrip, buildVehicle } from '../../test/factories';
import { fillFields, pressControl, renderApp } from '../../test/renderApp';
import { buildRoute, buildRouteStation } from '../../test/stationFactories';

// 300 mi, with a charger at mile 75. The trip gives 5 mi/kWh and ends at 40%, so of 75 kWh one
// percent is 3.75 mi: the charger is reached at 20%, and the end at 20% again.
const ROUTE = buildRoute(482.8032, [buildRouteStation('Albany Plaza', 120.7008, { kw: null })]);

async function planRoute({ getRoute = async () => ROUTE, ...records } = {}) {
  const adapters = await renderApp({
    records: {
      vehicles: [buildVehicle({ connectors: ['CCS'] })],
      trips: [buildTrip()],
      savedLocations: [buildSavedLocation({ name: 'Cabin', lat: 42.3, lng: -122.9 })],
      ...records,
    },
    api: createOfflineApi({ getRoute }),
    geolocation: createGeolocation({ position: { lat: 45.5, lng: -122.7 } }),
  });
  await pressControl('Plan route');
  await pressControl('Choose a destination');
  await pressControl(/^Cabin/);
  return adapters;
}

test('the energy follows the vehicle’s average efficiency', async () => {
  await planRoute();

  expect(await screen.findByText('60.0 kWh')).toBeVisible();
});

test('a stop states the power that is assumed', async () => {
  await planRoute();

  expect(await screen.findByText('At 75 mi · 50 kW assumed · about 1 h 4 min')).toBeVisible();
});

test('45 kWh cost 22.50 after a charge at 0.50 a kWh', async () => {
  await planRoute({ chargingStops: [buildStop()] });

  expect(await screen.findAllByText('$22.50')).toHaveLength(2);
});

test('a vehicle without trips states the efficiency that it assumes', async () => {
  await planRoute({ trips: [] });

  expect(
    await screen.findByText('Blue Ioniq has no average yet, so this assumes 3.5 mi/kWh.'),
  ).toBeVisible();
});

test('an entered efficiency replaces the assumed one', async () => {
  await planRoute({ trips: [] });
  await pressControl('Change');
  await fillFields({ Efficiency: '4' });
  await pressControl('Update plan');

  expect(await screen.findByText('75.0 kWh')).toBeVisible();
});

describe('for a vehicle in Wh/mi', () => {
  async function openAssumptions() {
    await planRoute({ vehicles: [buildVehicle({ connectors: ['CCS'], efficiencyUnit: 'Wh/mi' })] });
    await pressControl(/^Adjust the plan/);
  }

  test('an average of 5 mi/kWh shows as 200', async () => {
    await openAssumptions();

    expect(await screen.findByLabelText('Efficiency')).toHaveDisplayValue('200');
  });

  test('an entered 250 takes 75 kWh over 300 mi', async () => {
    await openAssumptions();
    await fillFields({ Efficiency: '250' });
    await pressControl('Update plan');

    expect(await screen.findByText('75.0 kWh')).toBeVisible();
  });
});

test('the reserve must be under the start level', async () => {
  await planRoute();
  await pressControl(/^Adjust the plan/);
  await fillFields({ Reserve: '45' });
  await pressControl('Update plan');

  expect(await screen.findByText('Must be less than the level at the start.')).toBeVisible();
});

test('the plugs are asked for and stored on the vehicle', async () => {
  const { database } = await planRoute({ vehicles: [buildVehicle()] });
  await pressControl('CCS', 'checkbox');
  await pressControl('Save plugs');
  await screen.findByRole('button', { name: 'Start this trip' });

  expect(await listVehicles(database)).toMatchObject([{ connectors: ['CCS'] }]);
});

test('a gap is explained with its length and the range', async () => {
  await planRoute({ vehicles: [buildVehicle({ connectors: ['CHAdeMO'] })] });

  expect(
    await screen.findByText(/300 mi from the start to your destination.*40% covers 112.5 mi/),
  ).toBeVisible();
});

test('ends that no road connects are reported', async () => {
  await planRoute({ getRoute: () => Promise.reject(new AppError('no_route', 'HTTP status 422')) });

  expect(await screen.findByText('No route found')).toBeVisible();
});
