import fc from 'fast-check';

import { createDefaultSettings } from '../../src/domain/settings';
import { convertFromMiles, convertToMiles } from '../../src/domain/units';

test('a reading typed in kilometers reads back as typed', () => {
  const property = fc.property(fc.integer({ min: 0, max: 20_000_000 }), tenths => {
    const shownKm = convertFromMiles(convertToMiles(tenths / 10, 'km'), 'km');
    expect(Number(shownKm.toFixed(1))).toBe(tenths / 10);
  });

  fc.assert(property, { seed: 1 });
});

test.each([
  ['US', 'mi', 'USD'],
  ['GB', 'mi', 'GBP'],
  ['DE', 'km', 'EUR'],
  ['KR', 'km', 'KRW'],
  [undefined, 'mi', 'USD'],
])('region %s starts with %s and %s', (region, unit, currency) => {
  expect(createDefaultSettings(region)).toMatchObject({ unit, currency });
});
