import { findVinProblem, hasValidCheckDigit, normalizeVin } from '../../src/domain/vin';

test('normalizing removes spaces and hyphens, and capitalizes', () => {
  expect(normalizeVin(' 1m8-gdm9a xkp042788 ')).toBe('1M8GDM9AXKP042788');
});

test('17 letters and digits are well formed', () => {
  expect(findVinProblem('1M8GDM9AXKP042788')).toBeNull();
});

test.each([
  ['1M8GDM9AXKP04278', 'This one has 16'],
  ['IM8GDM9AXKP042788', 'I, O or Q'],
  ['1M8GDM9AXKPO42788', 'I, O or Q'],
  ['1M8GDM9AXKPQ42788', 'I, O or Q'],
  ['1M8GDM9AXKP04278!', 'only letters and digits'],
])('%s is refused with "%s"', (vin, expectedText) => {
  expect(findVinProblem(vin)).toContain(expectedText);
});

test.each([
  ['1M8GDM9AXKP042788', true],
  ['11111111111111111', true],
  ['1M8GDM9A1KP042788', false],
])('the check digit of %s is valid: %s', (vin, isValid) => {
  expect(hasValidCheckDigit(vin)).toBe(isValid);
});
