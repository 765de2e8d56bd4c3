import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { buildNetwork, buildTrip, buildVehicle } from '../../test/factories';
import { chooseOption, fillFields, pressControl, renderApp } from '../../test/renderApp';

async function openFromMore(name, records) {
  await renderApp({ records });
  await pressControl('More', 'tab');
  await pressControl(name);
}

async function readStoredSettings() {
  return JSON.parse(await AsyncStorage.getItem('settings'));
}

describe('Settings', () => {
  test('switches the trips to kilometers', async () => {
    await openFromMore('Settings', { vehicles: [buildVehicle()], trips: [buildTrip()] });
    await pressControl('Kilometers', 'radio');
    await pressControl('Back');
    await pressControl('Trips', 'tab');

    expect(await screen.findByText('241.4 km')).toBeVisible();
  });

  test('stores the currency', async () => {
    await openFromMore('Settings');
    await chooseOption('Currency', 'NOK');

    expect(await readStoredSettings()).toMatchObject({ currency: 'NOK' });
  });

  test('stores the electricity price', async () => {
    await openFromMore('Settings');
    await pressControl('Electricity price');
    await fillFields({ 'Price at home': '0,1446' });
    await pressControl('Save price');

    expect(await readStoredSettings()).toMatchObject({ defaultPrice: 0.1446 });
  });
});

describe('Networks', () => {
  async function openCustomNetworkMenu() {
    await openFromMore('Networks', { networks: [buildNetwork()] });
    await pressControl('Options for Depot Charger');
  }

  test('refuses the name of a built-in network', async () => {
    await openFromMore('Networks');
    await pressControl('Add network');
    await fillFields({ 'Network name': ' tesla ' });
    await pressControl('Save network');

    expect(await screen.findByText('There is already a network with this name.')).toBeVisible();
  });

  test('renames a custom network', async () => {
    await openCustomNetworkMenu();
    await pressControl('Rename');
    await fillFields({ 'Network name': 'North Depot' });
    await pressControl('Save network');

    expect(await screen.findByText('North Depot')).toBeVisible();
  });

  test('deletes a custom network', async () => {
    await openCustomNetworkMenu();
    await pressControl('Delete');
    await pressControl('Delete');

    await waitFor(() => expect(screen.queryByText('Your networks')).toBeNull());
  });
});
