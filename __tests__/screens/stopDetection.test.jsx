import { act, screen } from '@testing-library/react-native';

import { listNetworks } from '../../src/database/networks';
import AppError from '../../src/domain/AppError';
import { createGeolocation, createOfflineApi } from '../../test/adapters';
import { buildStop } from '../../test/factories';
import { chooseOption, fillFields, pressControl } from '../../test/renderApp';
import { buildStation } from '../../test/stationFactories';
import { openNewStop, saveStop } from '../../test/stopForm';

const POSITION = { lat: 45.5239, lng: -122.6718 };

function openStopWithStations(listStations) {
  return openNewStop({
    api: createOfflineApi({ listStations }),
    geolocation: createGeolocation({ position: POSITION }),
  });
}

test('no station within 150 m is said in the person’s unit', async () => {
  await openStopWithStations(async () => []);

  expect(await screen.findByText('No station within 490 ft')).toBeVisible();
});

test('a position outside the region is not reported as a lost connection', async () => {
  await openStopWithStations(() =>
    Promise.reject(new AppError('outside_region', 'HTTP status 422')),
  );

  expect(await screen.findByText('Outside the covered area')).toBeVisible();
});

test('a search that never answers does not delay the save', async () => {
  const { database } = await openStopWithStations(() => new Promise(() => {}));
  await fillFields({ Energy: '20' });

  expect(await saveStop(database)).toMatchObject({ kwh: 20, ...POSITION });
});

test('a late station does not replace a chosen network', async () => {
  let resolveStations;
  const { database } = await openStopWithStations(
    () => new Promise(resolve => (resolveStations = resolve)),
  );
  await chooseOption('Network', 'Blink');
  await act(async () => resolveStations([buildStation({ distanceKm: 0.03 })]));
  await fillFields({ Energy: '20' });

  expect(await saveStop(database)).toMatchObject({ networkName: 'Blink', stationName: null });
});

test('an added operator keeps its id', async () => {
  const station = buildStation({ operatorId: 900, operatorName: 'Volt Co-op', distanceKm: 0.03 });
  const { database } = await openStopWithStations(async () => [station]);
  await pressControl('Add network');

  expect(await listNetworks(database)).toContainEqual(
    expect.objectContaining({ name: 'Volt Co-op', externalOperatorId: 900, builtIn: false }),
  );
});

test('a late GPS fix does not move a chosen recent station', async () => {
  let resolvePosition;
  const site = { stationName: 'Depot', lat: 45, lng: -122, address: '1 Depot Rd' };
  const { database } = await openNewStop({
    records: { chargingStops: [buildStop(site)] },
    geolocation: {
      ...createGeolocation(),
      getCurrentPosition: () => new Promise(resolve => (resolvePosition = resolve)),
    },
  });
  await pressControl('Recent stations');
  await pressControl(/Depot/, 'radio');
  await act(async () => resolvePosition(POSITION));
  await fillFields({ Energy: '33' });

  expect(await saveStop(database)).toMatchObject({ ...site, kwh: 33 });
});
