import Papa from 'papaparse';

import { isKnownHeader } from './columnMatch';
import { splitDateCell } from './dateCells';
import { splitNumberCell } from './numberCells';

const DELIMITERS = [',', ';', '\t'];
const SAMPLE_LENGTH = 64 * 1024;
const SAMPLE_ROW_COUNT = 30;
const MAX_COLUMN_COUNT = 256;
const KNOWN_HEADER_WEIGHT = MAX_COLUMN_COUNT;

const TOTAL_LABEL = /^(?:(?:grand |sub)?totals?|sum|average|summe|gesamt)\b/i;
const BARE_NUMBER = /^\d+(?:[.,]\d+)?$/;

function isValueCell(text) {
  return /^\W*\d/.test(text) && (splitNumberCell(text) ?? splitDateCell(text)) !== null;
}

/** Returns 0 for a row that cannot be the header. */
function scoreHeaderRow(cells) {
  const texts = cells.map(cell => cell.trim()).filter(Boolean);
  if (texts.length < 2 || cells.length > MAX_COLUMN_COUNT) {
    return 0;
  }
  const knownCount = texts.filter(isKnownHeader).length;
  const isDataRow = knownCount < 2 && texts.some(isValueCell);
  return isDataRow ? 0 : knownCount * KNOWN_HEADER_WEIGHT + texts.length;
}

/**
 * Returns the `{ delimiter, headerIndex }` that give the most known headers, or null if `text` has
 * no header row. Papa's own guess counts fields, which a title or decimal commas mislead.
 */
export function findCsvLayout(text) {
  const candidates = DELIMITERS.flatMap(delimiter => {
    const options = { delimiter, newline: '\n', preview: SAMPLE_ROW_COUNT };
    const { data: rows } = Papa.parse(text.slice(0, SAMPLE_LENGTH), options);
    return rows.map((cells, headerIndex) => ({
      delimiter,
      headerIndex,
      score: scoreHeaderRow(cells),
    }));
  });
  const bestScore = Math.max(1, ...candidates.map(candidate => candidate.score));
  return candidates.find(candidate => candidate.score === bestScore) ?? null;
}

/** Empty rows, subheadings and totals are no records. A dated row at a "Total" station is one. */
export function isRecordRow(cells) {
  if (!cells.some(cell => /\d/.test(cell))) {
    return false;
  }
  const isTotal = cells.some(cell => TOTAL_LABEL.test(cell));
  // A bare number in a totals row can pass for a serial date.
  return !isTotal || cells.some(cell => !BARE_NUMBER.test(cell) && splitDateCell(cell));
}
