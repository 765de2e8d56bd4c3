import { getErrorMessage } from './errorMessages';
import { splitDateCell } from '../domain/import/dateCells';
import { MAX_REFERENCE_COUNT } from '../domain/import/fileSurvey';
import { getImportField } from '../domain/import/importFields';
import { convertDeviceTime } from '../domain/import/timeZones';
import { parseTypedNumber } from '../domain/typedNumber';
import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '../services/import/readImportFile';

const MAX_QUOTED_LENGTH = 32;
const LISTED_ITEM_COUNT = 5;
const UNANSWERED_OPTION = { value: null, label: 'Choose…' };
const DATE_ORDER_OPTIONS = [
  { value: 'monthFirst', label: 'month first' },
  { value: 'dayFirst', label: 'day first' },
];

export const KIND_OPTIONS = [
  { value: 'chargingStops', label: 'Charges', noun: 'charge' },
  { value: 'trips', label: 'Trips', noun: 'trip' },
];

export function getKindOption(kind) {
  return KIND_OPTIONS.find(option => option.value === kind);
}

export function describeRecordCount({ kind, totals }, { formatCount }) {
  return formatCount(totals.recordCount, getKindOption(kind).noun);
}

/** Returns "a, b and c", or the first few of a long list and how many remain. */
export function joinItems(items, { formatNumber }) {
  const remainingCount = items.length - LISTED_ITEM_COUNT;
  const parts =
    remainingCount > 0
      ? [...items.slice(0, LISTED_ITEM_COUNT), `${formatNumber(remainingCount)} more`]
      : items;
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
}

export function getColumnTitle(header, index) {
  return header || `Column ${index + 1}`;
}

export function describeLimits({ formatNumber }) {
  return `${MAX_FILE_MEGABYTES} MB and ${formatNumber(MAX_ROW_COUNT)} rows`;
}

export function describeImportError(error, formatter) {
  const tooLargeMessage = `This file is over the limit of ${describeLimits(formatter)}. Export fewer dates at a time, or split the file. To move all of Wattmile to this phone, use Backup and restore.`;
  return getErrorMessage(error, {
    FILE_IS_WORKBOOK: 'This is a workbook, not a CSV file. Open it, and save it as “CSV UTF-8”.',
    FILE_NOT_CSV: 'This isn’t a CSV file. For a Wattmile backup, use Backup and restore.',
    FILE_NOT_UTF8:
      'This file isn’t UTF-8 text. Open it in a spreadsheet, and save it as “CSV UTF-8”.',
    FILE_HAS_NO_HEADER:
      'This doesn’t look like a CSV table. It needs a row of column names at the top.',
    FILE_HAS_NO_ROWS: 'This file has no rows of charges or trips.',
    FILE_TOO_LARGE: tooLargeMessage,
    TOO_MANY_ROWS: tooLargeMessage,
    UNBALANCED_QUOTE: `Line ${error.details?.lineNumber} has a stray quotation mark. Remove it, and try again.`,
    TOO_MANY_VEHICLES: `The vehicle column has over ${MAX_REFERENCE_COUNT} different names. Check that it’s the right column.`,
    TOO_MANY_NETWORKS: `The network column has over ${MAX_REFERENCE_COUNT} different names. Check that it’s the right column.`,
    default:
      'That didn’t work, and nothing was changed. Check your phone’s free storage, then try again.',
  });
}

function quoteCell(text = '') {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH).trimEnd()}…` : text}”`;
}

export function describeRowProblem(kind, { code, fieldName, text }) {
  const { label, maxLength } = getImportField(kind, fieldName) ?? {};
  const cell = `${label} ${quoteCell(text)}`;
  return {
    MISSING_VALUE: `${label} is empty.`,
    NOT_A_NUMBER: `${cell} isn’t a number.`,
    NOT_A_DATE: `${cell} isn’t a date.`,
    NOT_A_TIME: `${cell} isn’t a time.`,
    OUT_OF_RANGE: `${cell} is out of range.`,
    UNKNOWN_WORD: `${cell} isn’t one that Wattmile knows.`,
    TEXT_TOO_LONG: `${label} is longer than ${maxLength} characters.`,
    END_BEFORE_START: 'It ends before it starts.',
    BATTERY_DECREASES: 'The battery ends lower than it starts.',
    ODOMETER_DECREASES: 'The odometer ends lower than it starts.',
    TOO_MANY_CELLS: 'It has more cells than there are columns.',
    FEE_WITHOUT_CHARGE: 'It’s a fee with no charge on its invoice.',
  }[code];
}

/** Each option shows `example` as it would be read. */
export function getDateOrderOptions(example, { formatDate }) {
  const parts = splitDateCell(example);
  const options = DATE_ORDER_OPTIONS.map(({ value, label }) => {
    const day = parts[value] && formatDate(convertDeviceTime(parts[value]));
    return { value, label: `${day ?? 'No date'} (${label})` };
  });
  return [UNANSWERED_OPTION, ...options];
}

/** The options avoid separators, which are what is in doubt. */
export function getSeparatorOptions(example) {
  const options = ['.', ','].map(separator => {
    const number = parseTypedNumber(example, separator);
    const label = example.includes(separator)
      ? `About ${Math.round(number)} (decimals)`
      : `${number} (thousands)`;
    return { value: separator, label };
  });
  return [UNANSWERED_OPTION, ...options];
}
