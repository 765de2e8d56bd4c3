import { screen, within } from '@testing-library/react-native';

import { getTrip } from '../../src/database/trips';
import { listQueueEntries } from '../../test/database';
import {
  buildActiveTrip,
  buildOtherVehicle,
  buildSavedLocation,
  buildStop,
  buildVehicle,
  parseLocalTime,
} from '../../test/factories';
import { chooseOption, fillFields, pickDateTime, pressControl } from '../../test/renderApp';
import { listStoredStops, openNewStop, openStoredStop, saveStop } from '../../test/stopForm';

function getFigures() {
  return within(screen.getByLabelText('Figures'));
}

describe('a new stop', () => {
  test('saves with energy alone', async () => {
    const { database } = await openNewStop();
    await fillFields({ Energy: '20' });

    expect(await saveStop(database)).toMatchObject({ kwh: 20, cost: null, endAt: null });
  });

  test('asks only for the energy when it is cleared beside two battery levels', async () => {
    await openNewStop();
    await fillFields({ 'Start battery': '20', 'End battery': '60', Energy: '' });
    await pressControl('Save stop');

    expect(await screen.findByText('Enter the kWh.')).toBeVisible();
  });

  test('asks for the cost of which a converted amount is typed', async () => {
    await openNewStop();
    await chooseOption('Currency', 'NOK');
    await fillFields({ Energy: '50', 'Amount in USD': '25.50' });
    await pressControl('Save stop');

    expect(await screen.findByText('Enter the original cost too.')).toBeVisible();
  });

  test('reads a cost typed as 572,69', async () => {
    const { database } = await openNewStop();
    await fillFields({ Energy: '20', Cost: '572,69' });

    expect((await saveStop(database)).cost).toBe(572.69);
  });

  test('shows 50 kWh for 15650 KRW as 313 per kWh', async () => {
    await openNewStop({ settings: { currency: 'KRW' } });
    await fillFields({ Energy: '50', Cost: '15650' });

    expect(getFigures().getByText('₩313')).toBeVisible();
  });

  test('of one minute and 0 kWh saves, without a price per kWh', async () => {
    const { database } = await openNewStop();
    await fillFields({ Energy: '0', Cost: '1.00', 'Start battery': '15', 'End battery': '15' });
    await pickDateTime('Started', '2024-05-10T09:00');
    await pickDateTime('Ended', '2024-05-10T09:01');

    expect(screen.getByLabelText('Figures')).toHaveTextContent('—Per kWh0 kWAverage1 minDuration');
    expect(await saveStop(database)).toMatchObject({ kwh: 0, cost: 1, isEnergyEstimated: false });
  });

  test('takes a network that is added from its form', async () => {
    const { database } = await openNewStop();
    await fillFields({ Energy: '20' });
    await pressControl('Add your own');
    await fillFields({ 'Network name': 'Depot Charger' });
    await pressControl('Save network');

    expect(await saveStop(database)).toMatchObject({ networkName: 'Depot Charger', kwh: 20 });
  });
});

describe('a stop during an active trip', () => {
  const trip = buildActiveTrip({ currency: 'EUR' });
  const settings = { currency: 'EUR' };

  test('adds to the trip’s cost in its currency', async () => {
    const chargingStops = [buildStop({ tripId: trip.id, cost: 20, currency: 'EUR' })];
    const { database } = await openNewStop({ records: { trips: [trip], chargingStops }, settings });
    await chooseOption('Currency', 'NOK');
    await fillFields({ Energy: '50', Cost: '300', 'Amount in EUR': '25.50' });
    await saveStop(database);

    expect((await getTrip(database, trip.id)).costs).toEqual([{ currency: 'EUR', amount: 45.5 }]);
  });

  test('can be detached', async () => {
    const { database } = await openNewStop({ records: { trips: [trip] }, settings });
    await fillFields({ Energy: '20' });
    await chooseOption('Trip', 'Not part of a trip');

    expect((await saveStop(database)).tripId).toBeNull();
  });

  test('leaves the trip when it moves to another vehicle', async () => {
    const vehicles = [buildVehicle(), buildOtherVehicle()];
    const chargingStops = [buildStop({ tripId: trip.id })];
    const { database } = await openStoredStop({
      records: { vehicles, trips: [trip], chargingStops },
    });
    await pressControl('Vehicle: Blue Ioniq');
    await pressControl('Red Leaf', 'radio');

    expect(await saveStop(database)).toMatchObject({ vehicleId: vehicles[1].id, tripId: null });
  });
});

test('a foreign cost is converted at the last rate', async () => {
  const stop = buildStop({
    cost: 300,
    currency: 'NOK',
    convertedCost: 25.5,
    convertedCurrency: 'EUR',
  });
  await openNewStop({ records: { chargingStops: [stop] }, settings: { currency: 'EUR' } });
  await chooseOption('Currency', 'NOK');
  await fillFields({ Cost: '100' });

  expect(await screen.findByDisplayValue('8.50')).toBe(screen.getByLabelText('Amount in EUR'));
});

describe('the odometer, after 1000 on 1 May and 1400 on 10 May', () => {
  const chargingStops = [
    buildStop({ startAt: parseLocalTime('2024-05-01T09:00'), odometer: 1000 }),
    buildStop({ startAt: parseLocalTime('2024-05-10T09:00'), odometer: 1400 }),
  ];

  async function enterReading() {
    const adapters = await openNewStop({ records: { chargingStops } });
    await fillFields({ Energy: '20', 'Odometer (optional)': '1200' });
    return adapters;
  }

  test('needs no confirmation at 1200 on 5 May', async () => {
    const { database } = await enterReading();
    await pickDateTime('Started', '2024-05-05T09:00');
    await saveStop(database);

    expect((await listStoredStops(database))[1]).toMatchObject({
      odometer: 1200,
      highMileageConfirmed: false,
    });
  });

  test('is marked as confirmed at 1200 today', async () => {
    const { database } = await enterReading();
    await pressControl('Save stop');

    expect((await saveStop(database, 'Save anyway')).highMileageConfirmed).toBe(true);
  });

  test('is not saved when the warning is declined', async () => {
    const { database } = await enterReading();
    await pressControl('Save stop');
    await pressControl('Keep editing');

    expect(await listStoredStops(database)).toHaveLength(2);
  });
});

describe('a stored stop', () => {
  const records = { chargingStops: [buildStop({ odometer: 73750 })] };
  const savedLocation = buildSavedLocation();
  const convertedStop = buildStop({ currency: 'NOK', convertedCost: 1, convertedCurrency: 'USD' });

  test('keeps its exact odometer when saved in km', async () => {
    const { database } = await openStoredStop({ records, settings: { unit: 'km' } });
    await fillFields({ Energy: '21' });

    expect(await saveStop(database)).toMatchObject({ kwh: 21, odometer: 73750 });
  });

  test('keeps its exact odometer through ten saves in km', async () => {
    const { database } = await openStoredStop({ records, settings: { unit: 'km' } });
    for (let saveCount = 0; saveCount < 10; saveCount++) {
      await saveStop(database);
      await pressControl(/kWh/);
      await screen.findByDisplayValue('118689.1');
    }

    expect(await listStoredStops(database)).toMatchObject([{ odometer: 73750 }]);
  });

  test.each([
    [
      'no cost at a location that has a price now',
      { cost: null, savedLocationId: savedLocation.id },
    ],
    ['an estimate for another battery size', { isEnergyEstimated: true, startPct: 1, endPct: 2 }],
    ['a foreign cost without a conversion', { currency: 'NOK' }],
    [
      'a conversion into an earlier currency',
      { currency: 'NOK', convertedCost: 1, convertedCurrency: 'EUR' },
    ],
    ['a trip that has not arrived through sync', { tripId: 'unknown-trip' }],
  ])('with %s is not written when saved untouched', async (_, values) => {
    const chargingStops = [buildStop({ ...values, stationName: 'Depot' }), convertedStop];
    const { database } = await openStoredStop(
      { records: { chargingStops, savedLocations: [savedLocation] } },
      /Depot/,
    );
    await saveStop(database);

    expect(await listQueueEntries(database)).toEqual([]);
  });

  test('comes back with Undo after deletion', async () => {
    const { database } = await openStoredStop({ records });
    await pressControl('Delete stop');
    await pressControl('Delete');
    expect(await listStoredStops(database)).toEqual([]);
    await pressControl('Undo');

    expect(await listStoredStops(database)).toHaveLength(1);
  });
});
