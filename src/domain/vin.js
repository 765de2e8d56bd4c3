const VIN_LENGTH = 17;

const CHECK_DIGIT_INDEX = 8;
const POSITION_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
// A character's value is its index modulo 10 (49 CFR 565.15). Dots fill the unassigned indexes.
const TRANSLITERATION = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ';

export function normalizeVin(text) {
  return text.replace(/[\s-]/g, '').toUpperCase();
}

/** Returns the text to show for a malformed normalized `vin`, or null. */
export function findVinProblem(vin) {
  if (/[IOQ]/.test(vin)) {
    return 'A VIN never contains I, O or Q. Check for a 1 or a 0.';
  }
  if (/[^A-Z0-9]/.test(vin)) {
    return 'A VIN has only letters and digits.';
  }
  if (vin.length !== VIN_LENGTH) {
    return `A VIN has ${VIN_LENGTH} characters. This one has ${vin.length}.`;
  }
  return null;
}

export function hasValidCheckDigit(vin) {
  const weightedSum = POSITION_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * (TRANSLITERATION.indexOf(vin[index]) % 10),
    0,
  );
  return vin[CHECK_DIGIT_INDEX] === '0123456789X'[weightedSum % 11];
}
