import { createDateFormatter } from '../../src/utils/dateFormatter';
import { createNumberFormatter } from '../../src/utils/numberFormatter';
import { parseLocalTime } from '../../test/factories';

const miles = createNumberFormatter({ locale: 'en-US', unit: 'mi', currency: 'USD' });
const kilometers = createNumberFormatter({ locale: 'en-US', unit: 'km', currency: 'USD' });
const dates = createDateFormatter({ locale: 'en-US' });

describe('a trip of 150 mi on 30 kWh for 4.50', () => {
  test.each([
    ['241.4 km', kilometers.formatDistance(150)],
    ['5.0 mi/kWh', miles.formatEfficiency(5)],
    ['8.05 km/kWh', kilometers.formatEfficiency(5)],
    ['12.4 kWh/100 km', miles.formatEfficiency(5, 'kWh/100 km')],
    ['20.0 kWh/100 mi', miles.formatEfficiency(5, 'kWh/100 mi')],
    ['200 Wh/mi', miles.formatEfficiency(5, 'Wh/mi')],
    ['124 Wh/km', miles.formatEfficiency(5, 'Wh/km')],
    ['$0.03', miles.formatCostPerDistance(0.03)],
    ['$0.019', kilometers.formatCostPerDistance(0.03)],
  ])('shows %s', (expected, actual) => {
    expect(actual).toBe(expected);
  });
});

test('a total shows its currency’s decimals', () => {
  expect([miles.formatMoney(4.338), miles.formatMoney(15650, 'KRW')]).toEqual(['$4.34', '₩15,650']);
});

test('a whole rate in a currency without decimals shows none', () => {
  expect(miles.formatRate(313, 'KRW')).toBe('₩313');
});

test('amounts in two currencies are both shown', () => {
  const amounts = [
    { currency: 'EUR', amount: 20 },
    { currency: 'GBP', amount: 300 },
  ];

  expect(miles.formatAmounts(amounts)).toBe('€20.00 + £300.00');
});

test.each([
  ['a missing efficiency', miles.formatEfficiency(null)],
  ['consumption over no distance', miles.formatEfficiency(0, 'Wh/mi')],
  ['a missing cost per distance', miles.formatCostPerDistance(null)],
  ['a missing distance', miles.formatDistance(null)],
])('%s shows a dash', (_, actual) => {
  expect(actual).toBe('—');
});

test('a German locale has a decimal comma', () => {
  const formatter = createNumberFormatter({ locale: 'de-DE', unit: 'km', currency: 'EUR' });

  expect(formatter.decimalSeparator).toBe(',');
});

test.each([
  [0, '0 min'],
  [21, '21 min'],
  [312, '5 h 12 min'],
  [1570, '1 d 2 h'],
])('%i minutes show as %s', (minuteCount, expected) => {
  expect(dates.formatDuration(minuteCount * 60_000)).toBe(expected);
});

test('01:30 to 03:30 across the start of summer time is one hour', () => {
  const durationMs = parseLocalTime('2024-03-31T03:30') - parseLocalTime('2024-03-31T01:30');

  expect(dates.formatDuration(durationMs)).toBe('1 h');
});

test('a date in another year shows the year', () => {
  expect(dates.formatDate(parseLocalTime('2020-05-01T00:01'))).toBe('May 1, 2020');
});
