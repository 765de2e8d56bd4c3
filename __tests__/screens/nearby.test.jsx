import { screen } from '@testing-library/react-native';

import AppError from '../../src/domain/AppError';
import { createGeolocation, createOfflineApi } from '../../test/adapters';
import { buildVehicle } from '../../test/factories';
import { pressControl, renderApp } from '../../test/renderApp';
import { buildStation } from '../../test/stationFactories';

const POSITION = { lat: 45.5, lng: -122.7 };
const STATIONS = [buildStation({ distanceKm: 2 })];

async function openNearby(listStations, options) {
  await renderApp({
    records: { vehicles: [buildVehicle()] },
    api: createOfflineApi({ listStations }),
    geolocation: createGeolocation({ position: POSITION }),
    ...options,
  });
  await pressControl('Nearby');
}

test('the first search is 10 km around the device', async () => {
  const listStations = jest.fn().mockResolvedValue(STATIONS);
  await openNearby(listStations);
  await screen.findByText('1 charger');

  expect(listStations.mock.calls).toEqual([[{ lat: 45.5, lng: -122.7, radiusKm: 10 }]]);
});

test.each([
  ['km', 'No chargers within 10 km; widen radius'],
  ['mi', 'No chargers within 6.2 mi; widen radius'],
])('no results are reported in %s', async (unit, expectedText) => {
  await openNearby(async () => [], { settings: { unit } });

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('the stations’ source is credited', async () => {
  await openNearby(async () => STATIONS);

  expect(await screen.findByText('Chargers: Open Charge Map.')).toBeVisible();
});

test('a position outside the region is not called a connection problem', async () => {
  await openNearby(() => Promise.reject(new AppError('outside_region', 'HTTP status 422')));

  expect(await screen.findByText('Outside the covered area')).toBeVisible();
});

test('Retry finds the position after a failed fix', async () => {
  const getCurrentPosition = jest
    .fn()
    .mockRejectedValueOnce(new AppError('LOCATION_UNAVAILABLE', 'Timeout'))
    .mockResolvedValue(POSITION);
  await openNearby(async () => STATIONS, {
    geolocation: { ...createGeolocation(), getCurrentPosition },
  });
  await pressControl('Retry');

  expect(await screen.findByText('Old Town Plaza')).toBeVisible();
});
