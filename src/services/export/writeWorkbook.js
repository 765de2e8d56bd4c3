import { strFromU8, strToU8, unzipSync, Zip, ZipDeflate } from 'fflate';
import XLSX from 'xlsx/dist/xlsx.mini.min.js';

import { buildRowXml, getColumnWidth, getNumberFormat } from './worksheetCells';
import { addHeaderStyles, styleHeaderRow } from './worksheetHeader';

// xlsx writes a workbook in one synchronous call that holds every cell in memory. It therefore
// writes only a template, in which each sheet has its header and one row of number formats. The
// records are then streamed into the archive in place of that row.

const FORMAT_ROW_PATTERN = /<row r="2">(.*?)<\/row>/;
const CELL_STYLE_PATTERN = /<c r="([A-Z]+)2"(?: s="(\d+)")?/g;
const DIMENSION_PATTERN = /<dimension [^>]*>/;
const STYLES_PATH = 'xl/styles.xml';

async function createTemplateSheet({ columns, rowCount, isSummary, readPage }) {
  const { records } = await readPage(null);
  const sheet = XLSX.utils.aoa_to_sheet([
    columns.map(column => column.header),
    columns.map(column => ({ t: 'n', v: 0, z: getNumberFormat(column) })),
  ]);
  sheet['!cols'] = columns.map(column => ({ wch: getColumnWidth(column, records) }));
  if (!isSummary) {
    const lastCell = XLSX.utils.encode_cell({ r: rowCount, c: columns.length - 1 });
    sheet['!autofilter'] = { ref: `A1:${lastCell}` };
  }
  return sheet;
}

/** Returns the bytes of each file in the template's archive, by path. */
async function createTemplateFiles(tables) {
  const workbook = XLSX.utils.book_new();
  for (const table of tables) {
    XLSX.utils.book_append_sheet(workbook, await createTemplateSheet(table), table.name);
  }
  return unzipSync(new Uint8Array(XLSX.write(workbook, { type: 'array', bookType: 'xlsx' })));
}

/** `addFile(path)` returns an entry to `push` bytes to. `flush()` appends the output to `file`. */
function createArchive(file) {
  const outputChunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    outputChunks.push(chunk);
  });

  return {
    addFile(path) {
      const entry = new ZipDeflate(path, { level: 1 });
      zip.add(entry);
      return entry;
    },
    end: () => zip.end(),
    async flush() {
      const binaryParts = outputChunks.splice(0).map(chunk => strFromU8(chunk, true));
      await file.appendBase64(global.btoa(binaryParts.join('')));
    },
  };
}

async function writeSheet(entry, { templateXml, table, readPages, flush }) {
  const [head, formatRow, tail] = templateXml
    .replace(DIMENSION_PATTERN, '')
    .split(FORMAT_ROW_PATTERN);
  const columns = [...formatRow.matchAll(CELL_STYLE_PATTERN)].map(
    ([, letter, styleIndex = 0], index) => ({ ...table.columns[index], letter, styleIndex }),
  );

  let rowNumber = 1;
  entry.push(strToU8(head));
  await readPages(table, records => {
    entry.push(strToU8(records.map(record => buildRowXml(columns, record, ++rowNumber)).join('')));
    return flush();
  });
  entry.push(strToU8(tail), true);
}

/** Writes a sheet for each of `tables`. Date cells make the `instant` columns redundant. */
export async function writeWorkbook(file, { tables, readPages }) {
  const sheetTables = tables.map(table => ({
    ...table,
    columns: table.columns.filter(column => column.type !== 'instant'),
  }));
  const tablesByPath = new Map(
    sheetTables.map((table, index) => [`xl/worksheets/sheet${index + 1}.xml`, table]),
  );
  const { addFile, end, flush } = createArchive(file);
  const templateFiles = await createTemplateFiles(sheetTables);
  const { stylesXml, headerStyleIndex } = addHeaderStyles(strFromU8(templateFiles[STYLES_PATH]));
  templateFiles[STYLES_PATH] = strToU8(stylesXml);

  for (const [path, bytes] of Object.entries(templateFiles)) {
    const table = tablesByPath.get(path);
    if (table) {
      const templateXml = styleHeaderRow(strFromU8(bytes), table.columns, headerStyleIndex);
      await writeSheet(addFile(path), { templateXml, table, readPages, flush });
    } else {
      addFile(path).push(bytes, true);
    }
  }
  end();
  await flush();
}
