import Papa from 'papaparse';

import AppError from '../../domain/AppError';
import { BYTES_PER_MEGABYTE } from '../../domain/fileJobs';
import { findCsvLayout, isRecordRow } from '../../domain/import/csvLayout';
import yieldToInterface from '../../utils/yieldToInterface';

export const MAX_FILE_MEGABYTES = 30;
export const MAX_ROW_COUNT = 200_000;

const CHUNK_LENGTH = 64 * 1024;
const SAMPLE_ROW_COUNT = 200;
const SAMPLE_COUNT = 5;

const SPREADSHEET_NAME = /\.(xls[xmb]?|ods|numbers)$/i;
const OTHER_FORMAT_NAME = /\.(json|xml|html?|pdf|docx?|zip|png|jpe?g|heic)$/i;
// JSON, markup, PDF and ZIP under another name.
const OTHER_FORMAT_START = /^(?:\s*(?:\[\s*)?\{|\s*<|%PDF|PK\W)/;

function assertFileIsReadable({ name, size }) {
  if (SPREADSHEET_NAME.test(name)) {
    throw new AppError('FILE_IS_WORKBOOK', 'The file name has the extension of a workbook');
  }
  if (OTHER_FORMAT_NAME.test(name)) {
    throw new AppError('FILE_NOT_CSV', 'The file name has the extension of another format');
  }
  if (size > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new AppError('FILE_TOO_LARGE', `size ${size} exceeds ${MAX_FILE_MEGABYTES} MB`);
  }
}

function assertTextIsCsv(text) {
  if (OTHER_FORMAT_START.test(text)) {
    throw new AppError('FILE_NOT_CSV', 'The text starts like another format');
  }
  // Android substitutes U+FFFD for invalid UTF-8, where iOS rejects the read.
  if (text.includes('\uFFFD')) {
    throw new AppError('FILE_NOT_UTF8', 'The text contains U+FFFD');
  }
  if (!/\S/.test(text)) {
    throw new AppError('FILE_HAS_NO_ROWS', 'The text is blank');
  }
}

/** Awaits `onChunk(results)` for each of Papa's chunks. */
function parseInChunks(text, delimiter, onChunk) {
  return new Promise((resolve, reject) => {
    Papa.parse(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk(results, parser) {
        parser.pause();
        onChunk(results)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: resolve,
    });
  });
}

/** A quoted cell can span lines. */
function countLines(cells) {
  return cells.reduce(
    (count, cell) => count + (cell.includes('\n') ? cell.split('\n').length - 1 : 0),
    1,
  );
}

async function readRows(text, { delimiter, headerIndex }, onProgress) {
  const rows = [];
  let headers;
  let rowIndex = 0;
  let lineNumber = 1;

  await parseInChunks(text, delimiter, async ({ data, errors, meta }) => {
    data.forEach((rawCells, index) => {
      // A stray quote swallows the rows after it, so no result of such a file is reliable.
      if (errors.some(error => error.row === index)) {
        throw new AppError('UNBALANCED_QUOTE', `Unbalanced quote at line ${lineNumber}`, {
          lineNumber,
        });
      }
      const cells = rawCells.map(cell => cell.trim());
      if (rowIndex === headerIndex) {
        headers = cells;
      } else if (rowIndex > headerIndex && isRecordRow(cells)) {
        rows.push({ lineNumber, cells });
      }
      rowIndex += 1;
      lineNumber += countLines(rawCells);
    });
    if (rows.length > MAX_ROW_COUNT) {
      throw new AppError('TOO_MANY_ROWS', `rowCount exceeds ${MAX_ROW_COUNT}`);
    }
    onProgress(meta.cursor / text.length);
    await yieldToInterface();
  });
  return { headers, rows };
}

function describeColumns(headers, rows) {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  return headers.map((header, index) => {
    const texts = new Set(sampleRows.map(row => row.cells[index]).filter(Boolean));
    return { header, samples: [...texts].slice(0, SAMPLE_COUNT) };
  });
}

/**
 * Reads the picked `file` into `{ name, columns, rows }`. Columns are `{ header, samples }` and rows
 * `{ lineNumber, cells }`, without titles, empty rows and totals.
 */
export async function readImportFile(file, onProgress) {
  assertFileIsReadable(file);
  const rawText = await file.readText();
  assertTextIsCsv(rawText);
  // Papa takes one line end per file, and a file that was edited on two systems mixes them.
  const text = rawText.replace(/\r\n?/g, '\n').replaceAll('\0', '');
  const layout = findCsvLayout(text);
  if (!layout) {
    throw new AppError('FILE_HAS_NO_HEADER', 'No row has two or more column names');
  }
  const { headers, rows } = await readRows(text, layout, onProgress);
  if (rows.length === 0) {
    throw new AppError('FILE_HAS_NO_ROWS', 'No record follows the header');
  }
  return { name: file.name, columns: describeColumns(headers, rows), rows };
}
