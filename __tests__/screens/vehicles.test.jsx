import { screen } from '@testing-library/react-native';

import { listVehicles } from '../../src/database/vehicles';
import AppError from '../../src/domain/AppError';
import { createOfflineApi } from '../../test/adapters';
import { buildOtherVehicle, buildTrip, buildVehicle } from '../../test/factories';
import { chooseOption, fillFields, pressControl, renderApp } from '../../test/renderApp';

describe('adding a vehicle', () => {
  async function openForm(options) {
    const adapters = await renderApp(options);
    await pressControl('Add vehicle');
    return adapters;
  }

  test('names the vehicle after its make and model', async () => {
    await openForm();
    await fillFields({ 'Battery size': '75', Make: 'Kia', Model: 'EV6' });
    await pressControl('Save vehicle');

    expect(await screen.findByText('Kia EV6')).toBeVisible();
  });

  test('asks for the battery size', async () => {
    await openForm();
    await pressControl('Save vehicle');

    expect(await screen.findByText('Enter the battery size, such as 75.')).toBeVisible();
  });

  test('stores the chosen efficiency unit', async () => {
    const { database } = await openForm();
    await fillFields({ 'Battery size': '75' });
    await pressControl('More details');
    await chooseOption('Efficiency unit', 'Wh/km');
    await pressControl('Save vehicle');

    expect(await listVehicles(database)).toMatchObject([{ efficiencyUnit: 'Wh/km' }]);
  });

  test('refuses a VIN with the letter O', async () => {
    await openForm();
    await fillFields({ 'Battery size': '75', 'VIN (optional)': '5YJ3E1EA7KF1OO123' });
    await pressControl('Save vehicle');

    expect(await screen.findByText(/never contains I, O or Q/)).toBeVisible();
  });

  test('warns about a wrong check digit', async () => {
    await openForm();
    await fillFields({ 'VIN (optional)': '1M8GDM9A1KP042788' });

    expect(await screen.findByText(/check digit doesn’t match/)).toBeVisible();
  });

  test('saves a VIN with a wrong check digit', async () => {
    const { database } = await openForm();
    await fillFields({ 'Battery size': '75', 'VIN (optional)': '1m8gdm9a1kp042788' });
    await pressControl('Save vehicle');

    expect(await listVehicles(database)).toMatchObject([{ vin: '1M8GDM9A1KP042788' }]);
  });

  test('fills in the make, model and year from the VIN', async () => {
    const decodeVin = async () => ({ make: 'Tesla', model: 'Model 3', year: 2019 });
    await openForm({ api: createOfflineApi({ decodeVin }) });
    await fillFields({ 'VIN (optional)': '5YJ3E1EA7KF100123' });
    await pressControl('Decode VIN');
    await screen.findByDisplayValue('Tesla');

    expect(screen.getByLabelText('Model')).toHaveDisplayValue('Model 3');
    expect(screen.getByLabelText('Year')).toHaveDisplayValue('2019');
  });

  test('says that an unknown VIN is not in the list', async () => {
    const decodeVin = () => Promise.reject(new AppError('vin_not_found', 'HTTP status 404'));
    await openForm({ api: createOfflineApi({ decodeVin }) });
    await fillFields({ 'VIN (optional)': 'VF1AG000X64100123' });
    await pressControl('Decode VIN');

    expect(await screen.findByText(/This VIN isn’t in our list/)).toBeVisible();
  });

  test('says that decoding needs a connection', async () => {
    await openForm();
    await fillFields({ 'VIN (optional)': '5YJ3E1EA7KF100123' });
    await pressControl('Decode VIN');

    expect(await screen.findByText(/Needs connection/)).toBeVisible();
  });
});

describe('the vehicle list', () => {
  async function openMenu(records, vehicleName) {
    const adapters = await renderApp({ records });
    await pressControl('Vehicles');
    await pressControl(`Options for ${vehicleName}`);
    return adapters;
  }

  test('offers archiving instead of deleting a vehicle with trips', async () => {
    await openMenu({ vehicles: [buildVehicle()], trips: [buildTrip()] }, 'Blue Ioniq');
    await pressControl('Delete');

    expect(await screen.findByText('Archive it instead?')).toBeVisible();
  });

  test('deletes an unused vehicle after confirmation', async () => {
    const vehicles = [buildVehicle(), buildOtherVehicle()];
    const { database } = await openMenu({ vehicles }, 'Red Leaf');
    await pressControl('Delete');
    await pressControl('Delete');

    expect(await listVehicles(database)).toMatchObject([{ name: 'Blue Ioniq' }]);
  });

  test('keeps the vehicle when deletion is cancelled', async () => {
    const { database } = await openMenu({ vehicles: [buildVehicle()] }, 'Blue Ioniq');
    await pressControl('Delete');
    await pressControl('Cancel');

    expect(await listVehicles(database)).toHaveLength(1);
  });
});
