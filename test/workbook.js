import XLSX from 'xlsx';

import { exportFile } from './exports';

/** Returns the exported workbook as xlsx parses it, with number formats and column widths. */
export async function exportWorkbook(database, kind, options) {
  const { bytes } = await exportFile(database, kind, options);
  return XLSX.read(bytes, { cellNF: true, cellStyles: true });
}

/** Returns the rows of a sheet as objects of cell values, by header. */
export function readSheetRows(workbook, sheetName) {
  return XLSX.utils.sheet_to_json(workbook.Sheets[sheetName]);
}
