const GROUPED_INTEGER = /^[1-9]\d{0,2}(?:[.,]\d{2,3})*[.,]\d{3}$/;
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Whether the only separator in `digits`, as in `1,234`, can be a decimal or a grouping one. */
export function isAmbiguousNumber(digits) {
  return AMBIGUOUS_NUMBER.test(digits);
}

/** Returns the index of the decimal separator in `digits`, or -1 for an integer. */
function findDecimalIndex(digits, decimalSeparator) {
  if (isAmbiguousNumber(digits)) {
    return digits.indexOf(decimalSeparator);
  }
  const lastIndex = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  const isRepeated = digits.indexOf(digits[lastIndex]) !== lastIndex;
  return isRepeated ? -1 : lastIndex;
}

/** Returns the decimal separator that `digits` prove, by having it or by grouping, or null. */
export function findDecimalSeparator(digits) {
  if (isAmbiguousNumber(digits) || !/[.,]/.test(digits)) {
    return null;
  }
  return digits[findDecimalIndex(digits)] ?? (digits.includes(',') ? '.' : ',');
}

/**
 * Reads a number with a decimal comma or point and optional grouping. `decimalSeparator` decides
 * only ambiguous input. Returns null for blank `text` and NaN for anything that is not a number.
 */
export function parseTypedNumber(text, decimalSeparator) {
  const compactText = text.replace(/[\s'’]/g, '');
  if (compactText === '') {
    return null;
  }
  const digits = compactText.replace(/^[-−]/, '');
  const decimalIndex = findDecimalIndex(digits, decimalSeparator);
  const integerPart = decimalIndex < 0 ? digits : digits.slice(0, decimalIndex);
  const fractionPart = decimalIndex < 0 ? '' : digits.slice(decimalIndex + 1);

  const isIntegerPartValid = /^\d*$/.test(integerPart) || GROUPED_INTEGER.test(integerPart);
  if (!isIntegerPartValid || !/^\d*$/.test(fractionPart)) {
    return NaN;
  }
  const magnitude = Number(`${integerPart.replace(/[.,]/g, '')}.${fractionPart}`);
  return digits === compactText || magnitude === 0 ? magnitude : -magnitude;
}
