import { formatInstant, formatLocalDate } from './cellValues';
import {
  listHomeChargingTables,
  listLogbookTables,
  listMileageTables,
  listStopTables,
  listTripTables,
} from './exportTables';
import { listJsonTables } from './jsonTables';
import { createPageReader } from './pageReader';
import { writeCsv } from './writeCsv';
import { writeJson } from './writeJson';
import { listVehicles } from '../../database/vehicles';
import AppError from '../../domain/AppError';
import { EXPORT_FORMAT } from '../../domain/backupFormat';

// A sheet in Excel has 1,048,576 rows.
export const MAX_EXPORT_ROW_COUNT = 1_000_000;

const CSV = { extension: 'csv', mimeType: 'text/csv', writeFile: writeCsv };

const WORKBOOK = {
  extension: 'xlsx',
  mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  // Loading xlsx is slow, so it waits for the first workbook.
  writeFile: (file, contents) => require('./writeWorkbook').writeWorkbook(file, contents),
};

const JSON_FILE = {
  extension: 'json',
  mimeType: 'application/json',
  writeFile(file, contents) {
    const exportedAt = formatInstant(Date.now());
    const header = { format: EXPORT_FORMAT, exportedAt, distanceUnit: 'mi' };
    return writeJson(file, { ...contents, header });
  },
};

const EXPORT_KINDS = {
  workbook: { ...WORKBOOK, name: 'report', listTables: listLogbookTables },
  tripsCsv: { ...CSV, name: 'trips', listTables: listTripTables },
  stopsCsv: { ...CSV, name: 'charging', listTables: listStopTables },
  json: { ...JSON_FILE, name: 'export', listTables: listJsonTables },
  mileageWorkbook: { ...WORKBOOK, name: 'mileage', listTables: listMileageTables },
  mileageCsv: { ...CSV, name: 'mileage', listTables: listMileageTables },
  homeWorkbook: { ...WORKBOOK, name: 'home-charging', listTables: listHomeChargingTables },
  homeCsv: { ...CSV, name: 'home-charging', listTables: listHomeChargingTables },
};

function getFileName({ name, extension }, { from, to, purpose }) {
  const dates =
    from === undefined
      ? formatLocalDate(Date.now())
      : `${formatLocalDate(from)}-to-${formatLocalDate(to - 1)}`;
  return `${['wattmile', name, purpose, dates].filter(Boolean).join('-')}.${extension}`;
}

/**
 * Returns the written file of the `files` adapter, to save or share. `kind` is a key of
 * EXPORT_KINDS. `onProgress(fraction)` runs after each page, and stops the export if it throws.
 */
export async function writeExport({ database, files }, { kind, filter, settings, onProgress }) {
  const exportKind = EXPORT_KINDS[kind];
  const vehicles = await listVehicles(database);
  const vehicleNames = new Map(vehicles.map(vehicle => [vehicle.id, vehicle.name]));
  // A trip or stop can arrive through sync before its vehicle does.
  const getVehicleName = id => vehicleNames.get(id) ?? 'Unknown vehicle';
  const tables = await exportKind.listTables({
    database,
    filter,
    settings,
    vehicles,
    getVehicleName,
  });

  const rowCount = Math.max(...tables.map(table => table.rowCount));
  if (rowCount > MAX_EXPORT_ROW_COUNT) {
    throw new AppError('EXPORT_TOO_LARGE', `rowCount ${rowCount} exceeds ${MAX_EXPORT_ROW_COUNT}`);
  }

  const name = getFileName(exportKind, filter);
  const file = await files.createFile({ name, mimeType: exportKind.mimeType });
  await exportKind.writeFile(file, { tables, readPages: createPageReader(tables, onProgress) });
  return file;
}
