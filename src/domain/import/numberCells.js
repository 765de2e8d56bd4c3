import { listSignCurrencies } from './currencySigns';
import { isAmbiguousNumber, parseTypedNumber } from '../typedNumber';

const PLAIN_NUMBER = /^\d+(?:[.,]\d+)?$/;
// Prefix, digits, exponent and suffix. The point in "Fr.12" belongs to the prefix.
const DECORATED_NUMBER = /^([a-z]+\.|\D*?)([.,]?\d(?:[\d.,'’\s]*\d)?)(?:e([+-]?\d+))?(\D*)$/;
const MAX_NUMBER_LENGTH = 40;

const UNITS_BY_TYPE = {
  energy: { kwh: 'kWh', wh: 'Wh' },
  distance: {
    mi: 'mi',
    mile: 'mi',
    miles: 'mi',
    km: 'km',
    kms: 'km',
    kilometers: 'km',
    kilometres: 'km',
    kilometerstand: 'km',
  },
  percentage: { '%': '%', pct: '%', percent: '%' },
  coordinate: { '°': '°' },
};

export function isNumberType(type) {
  return type === 'money' || type in UNITS_BY_TYPE;
}

/** Returns the unit that the lower-case `word` names in a column of `type`, or null. */
export function findUnit(word, type) {
  if (type === 'money') {
    return listSignCurrencies(word) ? word : null;
  }
  return Object.keys(UNITS_BY_TYPE[type] ?? {}).includes(word) ? UNITS_BY_TYPE[type][word] : null;
}

/**
 * Splits a cell such as `-$1,200.50` or `41.8 kWh` into `{ digits, exponent, isNegative, affix }`,
 * where `affix` is the lower-case unit or currency sign. Returns null if it holds no single number.
 */
export function splitNumberCell(text) {
  if (text.length > MAX_NUMBER_LENGTH) {
    return null;
  }
  if (PLAIN_NUMBER.test(text)) {
    return { digits: text, exponent: null, isNegative: false, affix: '' };
  }
  const match = DECORATED_NUMBER.exec(text.normalize('NFKC').toLowerCase());
  if (!match) {
    return null;
  }
  const [, prefix, digits, exponent = null, suffix] = match;
  // Accountants bracket a negative amount, and "12,-" is a whole one.
  const affix = prefix.replace(/[-−+(]/g, '') + suffix.replace(/^[.,][-–]+|\)|\/kwh$/g, '');
  return { digits, exponent, isNegative: /[-−(]/.test(prefix), affix: affix.replace(/[\s.]/g, '') };
}

/** Returns the value of the result of `splitNumberCell`, or NaN. */
export function getCellNumber({ digits, exponent, isNegative }, decimalSeparator) {
  const hasNoGrouping =
    exponent !== null || (PLAIN_NUMBER.test(digits) && !isAmbiguousNumber(digits));
  const magnitude = hasNoGrouping
    ? Number(`${digits.replace(',', '.')}e${exponent ?? 0}`)
    : parseTypedNumber(digits, decimalSeparator);
  return isNegative && magnitude !== 0 ? -magnitude : magnitude;
}
