import { act, fireEvent, screen } from '@testing-library/react-native';

import { getTrip, listActiveTrips, listRecentTrips } from '../../src/database/trips';
import { createGeolocation, createOfflineApi } from '../../test/adapters';
import { listQueueEntries } from '../../test/database';
import {
  buildActiveTrip,
  buildOtherVehicle,
  buildSavedLocation,
  buildStop,
  buildTrip,
  buildVehicle,
} from '../../test/factories';
import { chooseOption, fillFields, pressControl, renderApp } from '../../test/renderApp';

const POSITION = { lat: 45.5152, lng: -122.6784 };

function renderWithTrip(trip, { records, ...options } = {}) {
  return renderApp({
    records: { vehicles: [buildVehicle()], trips: [trip], ...records },
    ...options,
  });
}

describe('starting a trip', () => {
  async function openForm(options) {
    const adapters = await renderWithTrip(buildTrip(), options);
    await pressControl('Start trip');
    await screen.findByLabelText('Start odometer');
    return adapters;
  }

  test('saves the latest readings without waiting for GPS', async () => {
    const { database } = await openForm();
    await pressControl('Start trip');

    expect(await listActiveTrips(database)).toMatchObject([
      { startOdometer: 1150, startBatteryPct: 40, startLat: null },
    ]);
  });

  test('takes the readings of a newly chosen vehicle', async () => {
    const otherVehicle = buildOtherVehicle();
    const chargingStops = [buildStop({ vehicleId: otherVehicle.id, odometer: 777 })];
    await openForm({ records: { vehicles: [buildVehicle(), otherVehicle], chargingStops } });
    await chooseOption('Vehicle', 'Red Leaf');

    expect(await screen.findByDisplayValue('777')).toBeVisible();
  });

  test('fills in the address of the GPS position', async () => {
    await openForm({
      geolocation: createGeolocation({ position: POSITION }),
      api: createOfflineApi({ getAddress: async () => ({ address: '1 High St' }) }),
    });

    expect(await screen.findByDisplayValue('1 High St')).toBeVisible();
  });

  test('takes the name of a saved location while offline', async () => {
    await openForm({
      geolocation: createGeolocation({ position: POSITION }),
      records: { savedLocations: [buildSavedLocation({ name: 'Cabin', lat: 45.516 })] },
    });

    expect(await screen.findByDisplayValue('Cabin')).toBeVisible();
  });

  test('keeps a typed location when the GPS fix arrives later', async () => {
    let deliverPosition;
    const getCurrentPosition = () => new Promise(resolve => (deliverPosition = resolve));
    await openForm({ geolocation: { ...createGeolocation(), getCurrentPosition } });
    await fillFields({ 'Start location': 'Salem' });
    await act(async () => deliverPosition(POSITION));

    expect(screen.getByLabelText('Start location')).toHaveDisplayValue('Salem');
  });

  test('links to the system settings when location is denied', async () => {
    const { geolocation } = await openForm({
      geolocation: createGeolocation({ permission: 'denied' }),
    });
    await pressControl('Open settings');

    expect(geolocation.openSettings).toHaveBeenCalledTimes(1);
  });
});

test('more than two active trips fold away until they are asked for', async () => {
  const trips = [buildActiveTrip(), buildActiveTrip(), buildActiveTrip()];
  await renderApp({ records: { vehicles: [buildVehicle()], trips } });
  await pressControl('Show all 3 trips in progress');

  expect(screen.getAllByText('Trip in progress')).toHaveLength(3);
});

describe('ending a trip', () => {
  const trip = buildActiveTrip();

  async function endTrip(texts, options) {
    const adapters = await renderWithTrip(trip, options);
    await pressControl(/Trip in progress/);
    await pressControl('End trip');
    await fillFields({ 'End odometer': '1,150', 'End battery': '40', ...texts });
    await pressControl('Finish trip');
    return adapters;
  }

  test('uses the default electricity price', async () => {
    await endTrip({}, { settings: { defaultPrice: 0.2 } });

    expect(await screen.findByText('$6.00')).toBeVisible();
  });

  test('uses the last trip’s price without a default', async () => {
    await endTrip({}, { records: { trips: [trip, buildTrip({ homeEnergyPrice: 0.3 })] } });

    expect(await screen.findByText('$9.00')).toBeVisible();
  });

  test('says that the total is incomplete without a price', async () => {
    await endTrip();

    expect(await screen.findByText(/no electricity price/)).toBeVisible();
  });

  test('shows an unrounded price again in the form', async () => {
    await endTrip({ 'Electricity price': '0.1446' });
    await pressControl('Edit trip');

    expect(await screen.findByLabelText('Electricity price')).toHaveDisplayValue('0.1446');
  });

  test('stores kilometers as miles', async () => {
    const { database } = await endTrip(
      { 'End odometer': '3218.688' },
      { settings: { unit: 'km' } },
    );

    expect((await getTrip(database, trip.id)).endOdometer).toBeCloseTo(2000, 9);
  });
});

describe('a completed trip', () => {
  const trip = buildTrip({ title: 'Coast weekend', startOdometer: 73750, endOdometer: 73900 });

  async function openDetail(options) {
    const adapters = await renderWithTrip(trip, options);
    await pressControl(/Coast weekend/);
    return adapters;
  }

  async function openEditForm(options) {
    const adapters = await openDetail(options);
    await pressControl('Edit trip');
    await fillFields({ 'Title (optional)': 'Beach weekend' });
    return adapters;
  }

  test('keeps its exact odometer when saved in kilometers', async () => {
    const { database } = await openEditForm({ settings: { unit: 'km' } });
    await pressControl('Save trip');

    expect(await getTrip(database, trip.id)).toMatchObject({
      title: 'Beach weekend',
      startOdometer: 73750,
    });
  });

  test('is not written when saved unchanged', async () => {
    const { database } = await openDetail({ settings: { unit: 'km' } });
    await pressControl('Edit trip');
    await pressControl('Save trip');

    expect(await listQueueEntries(database)).toEqual([]);
  });

  test('keeps what was typed when the save fails', async () => {
    const { database } = await openEditForm();
    jest.spyOn(database, 'executeBatch').mockRejectedValue(new Error('database or disk is full'));
    await pressControl('Save trip');

    expect(await screen.findByText(/That didn’t work/)).toBeVisible();
    expect(screen.getByLabelText('Title (optional)')).toHaveDisplayValue('Beach weekend');
  });

  test('stays on its page when Cancel is pressed during a slow save', async () => {
    const { database } = await openEditForm();
    let finishWrite;
    jest
      .spyOn(database, 'executeBatch')
      .mockReturnValue(new Promise(resolve => (finishWrite = resolve)));
    await pressControl('Save trip');
    await pressControl('Cancel');
    await act(async () => finishWrite());

    expect(await screen.findByText('Energy used')).toBeVisible();
  });

  test('asks before dropping an edit', async () => {
    await openEditForm();
    await pressControl('Cancel');

    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });

  test('comes back when its deletion is undone', async () => {
    const { database } = await openDetail();
    await pressControl('Options for Coast weekend');
    await pressControl('Delete trip');
    await pressControl('Delete');
    await screen.findByText('No finished trips yet');
    await pressControl('Undo');

    expect(await listRecentTrips(database)).toMatchObject([{ id: trip.id }]);
  });

  test('is repeated once by a double tap on Save', async () => {
    const { database } = await openDetail();
    await pressControl('Options for Coast weekend');
    await pressControl('Repeat trip');
    const saveButton = await screen.findByRole('button', { name: 'Save trip' });
    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(await listRecentTrips(database)).toHaveLength(2);
  });
});
