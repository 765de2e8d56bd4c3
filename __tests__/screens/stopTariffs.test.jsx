import { screen } from '@testing-library/react-native';

import { HOME_NETWORK } from '../../src/config/builtInNetworks';
import { listSavedLocations } from '../../src/database/savedLocations';
import { createGeolocation, createOfflineApi } from '../../test/adapters';
import {
  buildOtherVehicle,
  buildSavedLocation,
  buildStop,
  buildTrip,
  buildVehicle,
} from '../../test/factories';
import { chooseOption, fillFields, pressControl } from '../../test/renderApp';
import { openNewStop, openStoredStop, renderWithVehicle, saveStop } from '../../test/stopForm';

const HOME = buildSavedLocation({ networkId: HOME_NETWORK.id, pricePerKwh: 0.3 });

describe('a new stop at a saved location', () => {
  async function openStopAtHome() {
    const geolocation = createGeolocation({ position: { lat: 45.5158, lng: -122.6784 } });
    const adapters = await openNewStop({ records: { savedLocations: [HOME] }, geolocation });
    await screen.findByText('At Home');
    return adapters;
  }

  test('takes its name, network and cost while offline', async () => {
    const { database } = await openStopAtHome();
    await fillFields({ Energy: '40' });

    expect(await saveStop(database)).toMatchObject({
      stationName: 'Home',
      networkName: 'Home',
      savedLocationId: HOME.id,
      cost: 12,
    });
  });

  test('keeps a typed cost when the energy changes', async () => {
    const { database } = await openStopAtHome();
    await fillFields({ Cost: '5', Energy: '40' });

    expect((await saveStop(database)).cost).toBe(5);
  });

  test('drops the location and its cost when another network is chosen', async () => {
    const { database } = await openStopAtHome();
    await fillFields({ Energy: '40' });
    await chooseOption('Network', 'EVgo');

    expect(await saveStop(database)).toMatchObject({
      stationName: null,
      savedLocationId: null,
      lat: null,
      cost: null,
    });
  });
});

test('a past stop keeps its cost when edited after a tariff change', async () => {
  const stop = buildStop({ savedLocationId: HOME.id, networkId: HOME_NETWORK.id, cost: 2 });
  const { database } = await openStoredStop({
    records: { savedLocations: [HOME], chargingStops: [stop] },
  });
  await fillFields({ Energy: '25' });

  expect(await saveStop(database)).toMatchObject({ kwh: 25, cost: 2 });
});

describe('a home charge', () => {
  const otherVehicle = buildOtherVehicle({ batteryKwh: 40 });
  const records = {
    vehicles: [buildVehicle(), otherVehicle],
    trips: [buildTrip(), buildTrip({ vehicleId: otherVehicle.id, endBatteryPct: 30 })],
    savedLocations: [HOME],
  };

  async function enterEndLevel() {
    const adapters = await renderWithVehicle({ records });
    await pressControl('Home charge');
    await fillFields({ 'End battery': '80' });
    return adapters;
  }

  test('estimates its energy from the last reading', async () => {
    const { database } = await enterEndLevel();

    expect(await saveStop(database, 'Save charge')).toMatchObject({
      startPct: 40,
      kwh: 30,
      isEnergyEstimated: true,
      cost: 9,
    });
  });

  test('follows the chosen vehicle’s reading and battery', async () => {
    const { database } = await enterEndLevel();
    await pressControl('Vehicle: Blue Ioniq');
    await pressControl('Red Leaf', 'radio');

    expect(await saveStop(database, 'Save charge')).toMatchObject({ startPct: 30, kwh: 20 });
  });

  test('is no longer an estimate once the energy is typed', async () => {
    const { database } = await enterEndLevel();
    await pressControl('More details');
    await fillFields({ Energy: '33', 'End battery': '81' });

    expect(await saveStop(database, 'Save charge')).toMatchObject({
      kwh: 33,
      isEnergyEstimated: false,
    });
  });
});

test('a saved location takes its position from an address search', async () => {
  const searchAddresses = async () => [{ address: '1 High St, Salem', lat: 44.94, lng: -123.03 }];
  const { database } = await renderWithVehicle({ api: createOfflineApi({ searchAddresses }) });
  await pressControl('More', 'tab');
  await pressControl(/Saved locations/);
  await pressControl('Add location');
  await fillFields({ Address: '1 High' });
  await pressControl(/1 High St/);
  await pressControl('Save location');

  expect(await listSavedLocations(database)).toMatchObject([
    { name: 'Home', address: '1 High St, Salem', lat: 44.94, lng: -123.03 },
  ]);
});

test('a saved location can be deleted', async () => {
  const { database } = await renderWithVehicle({ records: { savedLocations: [HOME] } });
  await pressControl('More', 'tab');
  await pressControl(/Saved locations/);
  await pressControl('Options for Home');
  await pressControl('Delete');
  await pressControl('Delete');

  expect(await listSavedLocations(database)).toEqual([]);
});
