import { screen } from '@testing-library/react-native';

import { buildStop, buildTrip, buildVehicle } from '../../test/factories';
import { pressControl, renderApp } from '../../test/renderApp';

const TRIP = buildTrip({
  title: 'Coast weekend',
  startLat: 45.5,
  startLng: -122.7,
  endLat: 43.1,
  endLng: -124.4,
});
const STOP = buildStop({ tripId: TRIP.id, stationName: 'Albany Plaza', lat: 44.6, lng: -123.1 });

async function openMap(options) {
  const records = { vehicles: [buildVehicle()], trips: [TRIP], chargingStops: [STOP] };
  await renderApp({ records, ...options });
  await pressControl('Map', 'tab');
  await screen.findByText('1 trip · 1 charge');
}

test('the lines between logged points are dashed', async () => {
  await openMap();

  expect(screen.getByTestId('map').props.lines).toMatchObject([
    { isDashed: true },
    { isDashed: true },
  ]);
});

test('a pin shows the card of its charge', async () => {
  await openMap();
  await pressControl(/^Charge · Albany Plaza/, 'img');

  expect(await screen.findByRole('button', { name: '$10.00' })).toBeVisible();
});

test('the pin of a single trip’s charge shows its energy', async () => {
  await openMap();

  expect(screen.getByRole('img', { name: /^Charge/ })).toHaveTextContent('20.0 kWh');
});

test('without a map, a listed trip opens its details', async () => {
  await openMap({ MapView: null });
  expect(screen.getByText('Map unavailable')).toBeVisible();
  await pressControl(/Coast weekend/);

  expect(await screen.findByRole('button', { name: 'Edit trip' })).toBeVisible();
});

test('a trip without a position has no mini map', async () => {
  await renderApp({
    records: { vehicles: [buildVehicle()], trips: [buildTrip({ title: 'Shop' })] },
  });
  await pressControl(/^Shop/);
  await screen.findByRole('button', { name: 'Edit trip' });

  expect(screen.queryByRole('button', { name: 'Show on the map' })).toBeNull();
});
