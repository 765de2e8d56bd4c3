import { savedLocationSchema } from '../../src/domain/savedLocationSchema';
import { buildSavedLocation } from '../../test/factories';

const OFF_PEAK_LOCATION = buildSavedLocation({
  hasOffPeak: true,
  offPeakPricePerKwh: 0.1,
  offPeakStartMinute: 0,
  offPeakEndMinute: 360,
});

test.each([
  [{ name: '  ' }, 'Enter a name'],
  [{ pricePerKwh: null }, 'Enter the peak price.'],
  [{ offPeakPricePerKwh: null }, 'Enter the off-peak price.'],
  [{ offPeakEndMinute: 0 }, 'Must differ from the start.'],
])('an off-peak tariff with %o is refused', (changes, message) => {
  expect(() => savedLocationSchema.validateSync({ ...OFF_PEAK_LOCATION, ...changes })).toThrow(
    message,
  );
});

test('turning off-peak off clears its values, invalid ones too', () => {
  const values = { ...OFF_PEAK_LOCATION, hasOffPeak: false, offPeakPricePerKwh: NaN };

  expect(savedLocationSchema.validateSync(values)).toMatchObject({
    offPeakPricePerKwh: null,
    offPeakStartMinute: null,
    offPeakEndMinute: null,
  });
});
