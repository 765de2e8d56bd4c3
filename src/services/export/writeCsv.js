import {
  formatBoolean,
  formatInstant,
  formatLocalDate,
  formatLocalTime,
  roundNumber,
} from './cellValues';
import { escapeFormula } from '../../domain/exportColumns';
import removeInvalidCharacters from '../../domain/removeInvalidCharacters';

// Without it, Excel reads the file in a legacy code page and garbles accents.
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
// Some regions' spreadsheets also split at semicolons and tabs.
const SPECIAL_CHARACTER_PATTERN = /[",;\t\r\n]/;

function formatText(value) {
  const text = escapeFormula(removeInvalidCharacters(value));
  return SPECIAL_CHARACTER_PATTERN.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

const FORMATTERS_BY_TYPE = {
  text: formatText,
  number: roundNumber,
  money: roundNumber,
  boolean: formatBoolean,
  date: formatLocalDate,
  localTime: formatLocalTime,
  instant: formatInstant,
};

function formatRow(columns, record) {
  const cells = columns.map(column => {
    const value = column.getValue(record);
    return value === null ? '' : FORMATTERS_BY_TYPE[column.type](value, column);
  });
  return cells.join(',') + LINE_END;
}

/** Writes the rows of `tables`, with their summaries last, each after an empty line. */
export async function writeCsv(file, { tables, readPages }) {
  const orderedTables = [...tables].sort((first, second) => first.isSummary - second.isSummary);
  for (const [index, table] of orderedTables.entries()) {
    const header = table.columns.map(column => formatText(column.header)).join(',');
    await file.appendText((index === 0 ? BYTE_ORDER_MARK : LINE_END) + header + LINE_END);
    await readPages(table, records =>
      file.appendText(records.map(record => formatRow(table.columns, record)).join('')),
    );
  }
}
