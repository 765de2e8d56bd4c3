import { HOME_NETWORK, OTHER_NETWORK } from '../../src/config/builtInNetworks';
import { calculateTariffCost, findTariff } from '../../src/domain/tariffs';
import { buildSavedLocation, buildStop, parseLocalTime } from '../../test/factories';

function buildTariff(startHour, endHour, overrides) {
  return buildSavedLocation({
    pricePerKwh: 0.3,
    offPeakPricePerKwh: 0.1,
    offPeakStartMinute: startHour * 60,
    offPeakEndMinute: endHour * 60,
    ...overrides,
  });
}

function buildCharge(kwh, start, end) {
  return buildStop({ kwh, startAt: parseLocalTime(start), endAt: parseLocalTime(end) });
}

describe('off-peak proration at 0.30 and 0.10', () => {
  // The tests run in Europe/Berlin, whose clocks changed on 31 March and 27 October 2024.
  test.each([
    ['into a window after midnight', [0, 6], 40, '2024-05-10T22:00', '2024-05-11T02:00', 8],
    ['out of a window across midnight', [22, 6], 40, '2024-05-11T05:00', '2024-05-11T09:00', 10],
    ['wholly inside the window', [22, 6], 40, '2024-05-10T23:00', '2024-05-11T03:00', 4],
    ['wholly outside the window', [22, 6], 40, '2024-05-10T06:00', '2024-05-10T22:00', 12],
    ['over two nights', [0, 6], 48, '2024-05-10T12:00', '2024-05-12T12:00', 12],
    ['at odd minutes', [0, 6], 20, '2024-05-10T23:53', '2024-05-11T00:13', 3.4],
    ['over a night of 23 hours', [0, 6], 70, '2024-03-30T22:00', '2024-03-31T06:00', 11],
    ['over a night of 25 hours', [0, 6], 90, '2024-10-26T22:00', '2024-10-27T06:00', 13],
    [
      'when the window opens in the skipped hour',
      [2.5, 6],
      20,
      '2024-03-31T01:00',
      '2024-03-31T04:00',
      4,
    ],
    [
      'when the window closes in the repeated hour',
      [0, 2.5],
      30,
      '2024-10-27T01:00',
      '2024-10-27T03:00',
      5,
    ],
  ])('prices a charge %s', (_, window, kwh, start, end, expectedCost) => {
    const cost = calculateTariffCost(buildTariff(...window), buildCharge(kwh, start, end));

    expect(cost).toBeCloseTo(expectedCost, 9);
  });

  test.each([
    [false, 12],
    [true, 4],
  ])('without an end time, isOffPeak %s costs %d', (isOffPeak, expectedCost) => {
    const cost = calculateTariffCost(buildTariff(0, 6), buildStop({ kwh: 40 }), isOffPeak);

    expect(cost).toBeCloseTo(expectedCost, 9);
  });

  test('the times outweigh the Off-peak choice', () => {
    const stop = buildCharge(40, '2024-05-10T12:00', '2024-05-10T14:00');

    expect(calculateTariffCost(buildTariff(0, 6), stop, true)).toBeCloseTo(12, 9);
  });
});

describe('a tariff with fees', () => {
  const tariff = buildSavedLocation({ pricePerKwh: 0.4, pricePerMinute: 0.05, fixedFee: 1 });

  test('adds energy, time and the fixed fee', () => {
    const stop = buildCharge(25, '2024-05-10T12:00', '2024-05-10T12:30');

    expect(calculateTariffCost(tariff, stop)).toBeCloseTo(12.5, 9);
  });

  test('gives no cost while the duration is unknown', () => {
    expect(calculateTariffCost(tariff, buildStop())).toBeNull();
  });
});

describe('findTariff', () => {
  const settings = { currency: 'EUR', defaultPrice: 0.25 };

  function findTariffAt(location) {
    const stop = buildStop({ savedLocationId: location.id, networkId: location.networkId });
    return findTariff(stop, [location], settings);
  }

  test('takes a price of 0 as free, not as missing', () => {
    const location = buildSavedLocation({ networkId: HOME_NETWORK.id, pricePerKwh: 0 });

    expect(findTariffAt(location).pricePerKwh).toBe(0);
  });

  test('uses the default price at a home without its own', () => {
    const location = buildSavedLocation({ networkId: HOME_NETWORK.id, pricePerKwh: null });

    expect(findTariffAt(location)).toMatchObject({ pricePerKwh: 0.25, currency: 'EUR' });
  });

  test('does not use the default price away from home', () => {
    const location = buildSavedLocation({ networkId: OTHER_NETWORK.id, pricePerKwh: null });

    expect(findTariffAt(location)).toBeNull();
  });
});
