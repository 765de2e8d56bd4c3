import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { buildOtherVehicle, buildStop, buildTrip, buildVehicle } from '../../test/factories';
import { fillFields, pressControl, renderApp } from '../../test/renderApp';

function getDaysAgo(dayCount) {
  return Date.now() - dayCount * millisecondsInDay;
}

async function openDashboard(records, settings) {
  await renderApp({ records: { vehicles: [buildVehicle()], ...records }, settings });
  await pressControl('Dashboard', 'tab');
}

async function findCard(label) {
  return within(await screen.findByLabelText(label));
}

test('asks for a trip when nothing is logged', async () => {
  await openDashboard();

  expect(await screen.findByText('Log a trip to see trends')).toBeVisible();
});

test('offers all time when the records are older than the range', async () => {
  await openDashboard({ trips: [buildTrip({ startAt: getDaysAgo(400) })] });
  await pressControl('Show all time');

  expect((await findCard('Trip cost')).getByText('$4.50')).toBeVisible();
});

test('someone who logs only charges gets the charging cards', async () => {
  await openDashboard({ chargingStops: [buildStop({ startAt: getDaysAgo(1) })] });

  expect((await findCard('Network usage')).getByText('$0.50/kWh')).toBeVisible();
  expect(screen.queryByText('Efficiency trend')).toBeNull();
});

test('compares consumption with the previous period in the vehicle’s own unit', async () => {
  await openDashboard({
    vehicles: [buildVehicle({ efficiencyUnit: 'Wh/mi' })],
    trips: [
      buildTrip({ startAt: getDaysAgo(100) }),
      buildTrip({ startAt: getDaysAgo(1), endOdometer: 1120 }),
    ],
  });

  expect((await findCard('Efficiency')).getByLabelText('Up 25% vs prior 90 d')).toBeVisible();
});

test('charts one currency at a time', async () => {
  const startAt = getDaysAgo(1);
  await openDashboard({
    chargingStops: [buildStop({ startAt }), buildStop({ startAt, cost: 20, currency: 'EUR' })],
  });
  await pressControl('EUR', 'radio');

  expect(screen.getByRole('img', { name: /^Spent on charging: €20.00/ })).toBeVisible();
});

describe('a chart of two trips', () => {
  async function touchFirstPoint() {
    await openDashboard({
      trips: [
        buildTrip({ startAt: getDaysAgo(80), endOdometer: 1120 }),
        buildTrip({ startAt: getDaysAgo(1) }),
      ],
    });
    const chart = await screen.findByRole('img', { name: /^Efficiency by week/ });
    await act(async () => fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } }));
    const touchArea = chart.findAll(node => node.props.onResponderMove).at(-1);
    const nativeEvent = { locationX: 5, pageX: 70 };
    await act(async () => fireEvent(touchArea, 'responderGrant', { nativeEvent }));
    return touchArea;
  }

  test('shows the value nearest to a touch', async () => {
    await touchFirstPoint();

    expect(screen.getByText(/: 4\.0 mi\/kWh$/)).toBeVisible();
  });

  test('follows a finger that slides onto another view', async () => {
    const touchArea = await touchFirstPoint();
    const nativeEvent = { locationX: 2, pageX: 340 };
    await act(async () => fireEvent(touchArea, 'responderMove', { nativeEvent }));

    expect(screen.getByText(/: 5\.0 mi\/kWh$/)).toBeVisible();
  });
});

test('sorts the vehicles by the chosen figure', async () => {
  const otherVehicle = buildOtherVehicle();
  const startAt = getDaysAgo(1);
  await openDashboard({
    vehicles: [buildVehicle(), otherVehicle],
    trips: [
      buildTrip({ startAt }),
      buildTrip({ startAt, vehicleId: otherVehicle.id, endOdometer: 1180, endBatteryPct: 0 }),
    ],
  });
  await pressControl('Sort by: Efficiency');
  await pressControl('Distance', 'radio');

  const names = (await findCard('Vehicles compared')).getAllByText(/Ioniq|Leaf/);
  expect(names[0]).toHaveTextContent('Red Leaf');
});

describe('six vehicles, of which the last is the least efficient', () => {
  async function showWorstFirst() {
    const vehicles = [1, 2, 3, 4, 5, 6].map(number =>
      buildOtherVehicle({ id: `vehicle-${number}`, name: `Van ${number}` }),
    );
    const trips = vehicles.map(({ id }, index) =>
      buildTrip({
        vehicleId: id,
        startAt: getDaysAgo(index < 2 ? 1 : 60),
        endOdometer: 1150 - index,
      }),
    );
    await openDashboard({ vehicles, trips });
    await pressControl('Best first');
  }

  async function findFirstName() {
    return (await findCard('Vehicles compared')).getAllByText(/^Van/)[0];
  }

  test('can be sorted worst first', async () => {
    await showWorstFirst();

    expect(await findFirstName()).toHaveTextContent('Van 6');
  });

  test('return to best first in a range with too few of them for the order button', async () => {
    await showWorstFirst();
    await pressControl('30 d', 'radio');
    await screen.findByText('299 mi');

    expect(await findFirstName()).toHaveTextContent('Van 1');
  });
});

describe('savings against gasoline', () => {
  const records = { trips: [buildTrip({ startAt: getDaysAgo(1) })] };

  test('takes liters per 100 km from someone who uses kilometers', async () => {
    await openDashboard(records, { unit: 'km' });
    await pressControl(/Compare with gasoline/);
    await fillFields({ 'Fuel price': '2', 'Fuel consumption': '10' });
    await pressControl('Save comparison');

    // 241.4 km take 24.14 L, which cost 48.28.
    expect(await screen.findByText(/^\$43\.78 saved/)).toBeVisible();
  });

  test('can be removed', async () => {
    await openDashboard(records, { fuelPricePerLiter: 1, fuelLitersPerMile: 0.1 });
    await pressControl('Edit fuel price');
    await pressControl('Remove comparison');

    expect(await screen.findByText('Enter a fuel price to see what you save')).toBeVisible();
  });
});
