import { millisecondsInDay } from 'date-fns/constants';

import { formatBoolean, roundNumber, shiftToLocalTime } from './cellValues';
import removeInvalidCharacters from '../../domain/removeInvalidCharacters';

// Excel counts days from 30 December 1899.
const UNIX_EPOCH_SERIAL = 25569;

const FORMATS_BY_TYPE = { money: '#,##0.00', date: 'yyyy-mm-dd', localTime: 'yyyy-mm-dd hh:mm' };

const XML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
// XML cannot hold most control characters. Excel spells them `_x0001_`, so an underscore that
// starts such a sequence in the text itself is escaped too.
const ESCAPED_PATTERN = /[&<>]|[^\t\n -\uFFFD]|_(?=x[0-9a-fA-F]{4}_)/g;

const MAX_COLUMN_WIDTH = 45;
const NUMBER_WIDTH = 10;
// Leaves room for the header's filter button.
const COLUMN_PADDING = 3;

function escapeCharacter(character) {
  const code = character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0');
  return XML_ENTITIES[character] ?? `_x${code}_`;
}

function getSerialDate(instant) {
  return shiftToLocalTime(instant) / millisecondsInDay + UNIX_EPOCH_SERIAL;
}

// An inline string is never evaluated, so text such as `=1+1` needs no prefix.
function buildTextCell(attributes, text) {
  const xml = removeInvalidCharacters(text).replace(ESCAPED_PATTERN, escapeCharacter);
  return `<c ${attributes} t="inlineStr"><is><t xml:space="preserve">${xml}</t></is></c>`;
}

function buildNumberCell(attributes, number) {
  return `<c ${attributes}><v>${number}</v></c>`;
}

function buildRoundedCell(attributes, value, column) {
  return buildNumberCell(attributes, roundNumber(value, column));
}

const CELL_BUILDERS_BY_TYPE = {
  text: buildTextCell,
  boolean: (attributes, value) => buildTextCell(attributes, formatBoolean(value)),
  number: buildRoundedCell,
  money: buildRoundedCell,
  date: (attributes, value) => buildNumberCell(attributes, Math.floor(getSerialDate(value))),
  localTime: (attributes, value) => buildNumberCell(attributes, getSerialDate(value)),
};

/** Each of `columns` also has its `letter` and the `styleIndex` of its number format. */
export function buildRowXml(columns, record, rowNumber) {
  const cells = columns.map(column => {
    const value = column.getValue(record);
    if (value === null) {
      return '';
    }
    const attributes = `r="${column.letter}${rowNumber}" s="${column.styleIndex}"`;
    return CELL_BUILDERS_BY_TYPE[column.type](attributes, value, column);
  });
  return `<row r="${rowNumber}">${cells.join('')}</row>`;
}

export function getNumberFormat({ type, fractionDigits, shownDigits = fractionDigits }) {
  return FORMATS_BY_TYPE[type] ?? (shownDigits ? `#,##0.${'0'.repeat(shownDigits)}` : 'General');
}

/** Returns a width in characters that fits the header and the values in `sampleRecords`. */
export function getColumnWidth(column, sampleRecords) {
  const lengths =
    column.type === 'text'
      ? sampleRecords.map(record => column.getValue(record)?.length ?? 0)
      : [NUMBER_WIDTH, getNumberFormat(column).length];
  return Math.min(Math.max(column.header.length, ...lengths) + COLUMN_PADDING, MAX_COLUMN_WIDTH);
}
