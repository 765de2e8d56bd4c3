import { v7 as createAscendingUuid } from 'uuid';

import processInChunks from './processInChunks';
import { listNewRecords, resolveNetworks, resolveVehicles } from './resolveReferences';
import { listPossibleDuplicates } from '../../database/importedRecords';
import { createRecord } from '../../database/records';
import { TABLES } from '../../database/tables';
import { RowProblem } from '../../domain/import/cellValues';
import { applyFormatAnswers } from '../../domain/import/columnFormats';
import { IMPORT_KINDS } from '../../domain/import/importFields';
import { getImportTotals } from '../../domain/import/importTotals';
import { addInvoiceFees } from '../../domain/import/invoiceFees';
import { createNetworkReader, createVehicleReader } from '../../domain/import/references';
import { createRowReader } from '../../domain/import/rowValues';
import yieldToInterface from '../../utils/yieldToInterface';

const SAMPLE_RECORD_COUNT = 5;

/** Returns `{ entries, problems }`. An entry is the `{ lineNumber, values }` of a usable row. */
async function readEntries(
  { table, survey, context },
  { answers, vehicles, networks, onProgress },
) {
  const { kind, indexes } = survey;
  const { settings } = context;
  const preferredCurrency = survey.money.isGuess ? answers.currency : settings.currency;
  const readRow = createRowReader({
    kind,
    indexes,
    columns: applyFormatAnswers(survey.columns, answers, preferredCurrency),
    columnCount: table.columns.length,
    amountField: IMPORT_KINDS[kind].amountField,
    currency: answers.currency,
  });
  const readVehicle = createVehicleReader(indexes);
  const readNetwork = createNetworkReader(indexes);
  const [entries, fees, problems] = [[], [], []];

  function addRow({ lineNumber, cells }) {
    const values = readRow(cells);
    if (values instanceof RowProblem) {
      problems.push({ lineNumber, ...values });
      return;
    }
    const vehicle = vehicles.get(readVehicle(cells).key);
    values.vehicleId = vehicle.id;
    if (kind === 'chargingStops') {
      values.networkId = networks.get(readNetwork(cells).key).id;
    } else {
      values.batteryKwh ??= vehicle.batteryKwh;
      if (!('homeEnergyPrice' in indexes) && values.currency === settings.currency) {
        values.homeEnergyPrice = settings.defaultPrice;
      }
    }
    (values.isFee ? fees : entries).push({ lineNumber, values });
  }

  await processInChunks(table.rows, rows => rows.forEach(addRow), onProgress);
  const allProblems = problems.concat(addInvoiceFees(entries, fees));
  return {
    entries,
    problems: allProblems.sort((first, second) => first.lineNumber - second.lineNumber),
  };
}

/** Ids that ascend with the rows keep a large insert at the end of each index. */
function createImportedRecord(table, emptyRecord, values) {
  const record = { ...emptyRecord, id: values.id ?? createAscendingUuid() };
  for (const column of table.editableColumns) {
    record[column] = values[column] ?? record[column];
  }
  return record;
}

/** Separates the entries that repeat a stored record, or an earlier entry, from the new records. */
async function separateDuplicates(database, kind, entries, onProgress) {
  const { identityField } = IMPORT_KINDS[kind];
  const table = TABLES[kind];
  const emptyRecord = createRecord(table, {});
  // Rounding absorbs the error of a conversion from kilometers.
  const getIdentity = values =>
    `${values.vehicleId} ${values.startAt} ${values[identityField].toFixed(3)}`;
  const knownKeys = new Set();
  const records = [];
  const duplicateLineNumbers = [];

  async function separateChunk(chunk) {
    const candidates = chunk.map(entry => entry.values);
    const storedRows = await listPossibleDuplicates(database, table, identityField, candidates);
    storedRows.forEach(row => knownKeys.add(row.id).add(getIdentity(row)));
    for (const { lineNumber, values } of chunk) {
      const identity = getIdentity(values);
      if (knownKeys.has(values.id) || knownKeys.has(identity)) {
        duplicateLineNumbers.push(lineNumber);
      } else {
        knownKeys.add(identity).add(values.id ?? identity);
        records.push(createImportedRecord(table, emptyRecord, values));
      }
    }
  }

  await processInChunks(entries, separateChunk, onProgress);
  return { records, duplicateLineNumbers };
}

function listSampleRecords(records, vehicles, networks) {
  const getName = (recordsByKey, id) =>
    [...recordsByKey.values()].find(record => record.id === id)?.name;
  return records.slice(0, SAMPLE_RECORD_COUNT).map(record => ({
    ...record,
    vehicleName: getName(vehicles, record.vehicleId),
    networkName: getName(networks, record.networkId),
  }));
}

/**
 * Works out, without writing, what importing the `draft` of `surveyImport` with `answers` adds:
 * `records` of a `kind` with their `totals` and `sampleRecords`, `newVehicles` and `newNetworks`.
 * It leaves out the rows in `duplicateLineNumbers` and `problems`.
 */
export async function planImport(database, { draft, answers, onProgress }) {
  const { survey, context } = draft;
  const vehicles = resolveVehicles(draft, answers);
  const networks = resolveNetworks(draft, answers);
  const { entries, problems } = await readEntries(draft, {
    answers,
    vehicles,
    networks,
    onProgress: fraction => onProgress(fraction / 2),
  });
  await yieldToInterface();
  const { records, duplicateLineNumbers } = await separateDuplicates(
    database,
    survey.kind,
    entries,
    fraction => onProgress((1 + fraction) / 2),
  );
  const totals = getImportTotals(survey.kind, records, context.settings.currency);
  await yieldToInterface();

  const listUsedIds = name => new Set(records.map(record => record[name]));
  const needsDefault = !context.vehicles.some(vehicle => vehicle.isDefault);
  return {
    kind: survey.kind,
    records,
    sampleRecords: listSampleRecords(records, vehicles, networks),
    newVehicles: listNewRecords(vehicles, context.vehicles, listUsedIds('vehicleId')).map(
      (vehicle, index) => ({ ...vehicle, isDefault: needsDefault && index === 0 }),
    ),
    newNetworks: listNewRecords(networks, context.networks, listUsedIds('networkId')),
    totals,
    duplicateLineNumbers,
    problems,
  };
}
