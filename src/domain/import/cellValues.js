import { findSignCurrency } from './currencySigns';
import { parseClockCell, splitDateCell } from './dateCells';
import { findUnit, getCellNumber, splitNumberCell } from './numberCells';
import { convertDeviceTime, findTimeConverter } from './timeZones';
import { unescapeFormula } from '../exportColumns';
import { convertToMiles } from '../units';

const MISSING_VALUE = /^(?:n\/?a|#n\/a|nan|null|none|unknown|[-–—?]+)$/i;
// The second is how a spreadsheet's accounting format writes zero.
const FREE_AMOUNT = /^(?:free|kostenlos|gratis|[$€£]\s*-|-\s*€)$/i;
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

const PURPOSES_BY_WORD = new Map([
  ...['personal', 'private', 'privat'].map(word => [word, 'personal']),
  ...['business', 'work', 'geschäftlich', 'dienstlich'].map(word => [word, 'business']),
  ...['commute', 'commuting', 'arbeitsweg'].map(word => [word, 'commute']),
]);

const BOOLEANS_BY_WORD = new Map([
  ...['yes', 'true', '1'].map(word => [word, true]),
  ...['no', 'false', '0'].map(word => [word, false]),
]);

/** The result of reading an unusable cell or row. `code` selects the text that the person sees. */
export class RowProblem {
  constructor(code, fieldName, text) {
    Object.assign(this, { code, fieldName, text });
  }
}

export function isMissingValue(text) {
  return text === '' || MISSING_VALUE.test(text);
}

export function parseId(text) {
  return UUID_PATTERN.test(text) ? text.toLowerCase() : null;
}

export function parsePurpose(text) {
  return PURPOSES_BY_WORD.get(text.toLowerCase());
}

export function parseCurrency(text, preferredCurrency) {
  if (/^[a-z]{3}$/i.test(text)) {
    return text.toUpperCase();
  }
  return findSignCurrency(text.toLowerCase(), preferredCurrency) ?? undefined;
}

const NUMBER_CONVERTERS = {
  energy: (value, unit) => (unit === 'Wh' ? value / 1000 : value),
  distance: convertToMiles,
  percentage: (value, unit) => Math.round(unit === 'fraction' ? value * 100 : value),
  coordinate: value => value,
  money: value => value,
};

function readNumber(text, column) {
  if (column.type === 'money' && FREE_AMOUNT.test(text)) {
    return 0;
  }
  const parts = splitNumberCell(text);
  const cellUnit = parts?.affix ? findUnit(parts.affix, column.type) : column.unit;
  const number = parts ? getCellNumber(parts, column.decimalSeparator) : NaN;
  if (Number.isNaN(number) || (parts.affix && !cellUnit)) {
    return new RowProblem('NOT_A_NUMBER', column.name, text);
  }
  const value = NUMBER_CONVERTERS[column.type](number, cellUnit);
  return value >= column.min && value <= column.max
    ? value
    : new RowProblem('OUT_OF_RANGE', column.name, text);
}

function getTimeConverter(zone, { timeConverters, headerZone }) {
  if (!timeConverters.has(zone)) {
    const converter = zone
      ? findTimeConverter(zone)
      : (findTimeConverter(headerZone) ?? convertDeviceTime);
    timeConverters.set(zone, converter);
  }
  return timeConverters.get(zone);
}

/** Returns `{ dayStart, timeOfDay, convertWallTime }`, since another column can supply the time. */
function readDate(text, column) {
  const parts = splitDateCell(text);
  const dayStart = parts?.[column.dateOrder];
  const convertWallTime = dayStart && getTimeConverter(parts.zone, column);
  return convertWallTime
    ? { dayStart, timeOfDay: parts.timeOfDay, convertWallTime }
    : new RowProblem('NOT_A_DATE', column.name, text);
}

function readText(text, column) {
  const value = unescapeFormula(text);
  return value.length > column.maxLength
    ? new RowProblem('TEXT_TOO_LONG', column.name, text)
    : value;
}

function createWordReader(parseWord) {
  return (text, column) =>
    parseWord(text, column) ?? new RowProblem('UNKNOWN_WORD', column.name, text);
}

const READERS_BY_TYPE = {
  date: readDate,
  clock: (text, column) => parseClockCell(text) ?? new RowProblem('NOT_A_TIME', column.name, text),
  id: parseId,
  purpose: createWordReader(parsePurpose),
  boolean: createWordReader(text => BOOLEANS_BY_WORD.get(text.toLowerCase())),
  currency: createWordReader((text, column) => parseCurrency(text, column.preferredCurrency)),
};

/** Returns the value of a trimmed cell in a column with a format, null if absent, or a RowProblem. */
export function readCell(text, column) {
  if (column.type === 'text') {
    return text === '' || text === 'N/A' ? null : readText(text, column);
  }
  return isMissingValue(text) ? null : (READERS_BY_TYPE[column.type] ?? readNumber)(text, column);
}
