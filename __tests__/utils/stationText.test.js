import { createNumberFormatter } from '../../src/utils/numberFormatter';
import { describeFastestConnector, formatStationDistance } from '../../src/utils/stationText';

function createFormatter(unit) {
  return createNumberFormatter({ locale: 'en-US', unit, currency: 'USD' });
}

test.each([
  [0.04, 'mi', '130 ft'],
  [0, 'mi', '10 ft'],
  [0.304, 'mi', '0.2 mi'],
  [10, 'mi', '6.2 mi'],
  [0.15, 'km', '150 m'],
  [0.999, 'km', '1 km'],
])('%d km in %s reads "%s"', (distanceKm, unit, expectedText) => {
  expect(formatStationDistance(distanceKm, createFormatter(unit))).toBe(expectedText);
});

test.each([
  [[{ type: 'CCS', kw: 350, level: 'dcFast' }], 'CCS · 350 kW'],
  [[{ type: 'J1772', kw: null, level: 'level2' }], 'J1772 · Level 2'],
  [[{ type: 'Tesla', kw: null, level: null }], 'Tesla'],
  [[], ''],
])('the connectors %j read "%s"', (connectors, expectedText) => {
  expect(describeFastestConnector({ connectors }, createFormatter('mi'))).toBe(expectedText);
});
