import { addCellEvidence, createColumnEvidence } from './columnEvidence';
import { decideColumnFormats, decideCurrency } from './columnFormats';
import { listMatchedFields } from './columnMatch';
import { getCellNumber, splitNumberCell } from './numberCells';
import { createNetworkReader, createVehicleReader, markSharedNames } from './references';
import AppError from '../AppError';

/** More names than this in a vehicle or network column mean that the column holds something else. */
export const MAX_REFERENCE_COUNT = 200;

function addReference(references, reference, errorCode) {
  references.set(reference.key, reference);
  if (references.size > MAX_REFERENCE_COUNT) {
    throw new AppError(
      errorCode,
      `The column has more than ${MAX_REFERENCE_COUNT} distinct values`,
    );
  }
}

/**
 * Collects what the rows say about formats, vehicles and networks. Call `addRow(cells)` for each
 * row, and then `getSurvey(preferredCurrency)`.
 */
export function createFileSurveyor(tableColumns, match) {
  const { kind, indexes } = match;
  const columns = listMatchedFields(match).map(field => ({
    ...field,
    header: tableColumns[field.index].header,
    evidence: createColumnEvidence(),
  }));
  const readVehicle = createVehicleReader(indexes);
  const readNetwork = createNetworkReader(indexes);
  const vehicles = new Map();
  const networks = new Map();
  let hasRowWithoutCurrency = false;

  function addRow(cells) {
    for (const { evidence, index, type } of columns) {
      addCellEvidence(evidence, cells[index] ?? '', type);
    }
    hasRowWithoutCurrency ||= !cells[indexes.currency];
    const vehicle = readVehicle(cells);
    if (!vehicles.has(vehicle.key)) {
      const batteryParts = splitNumberCell(cells[indexes.batteryKwh] ?? '');
      const batteryKwh = batteryParts && getCellNumber(batteryParts, '.');
      addReference(vehicles, { ...vehicle, batteryKwh }, 'TOO_MANY_VEHICLES');
    }
    const network = readNetwork(cells);
    if (kind === 'chargingStops' && !networks.has(network.key)) {
      addReference(networks, network, 'TOO_MANY_NETWORKS');
    }
  }

  function getSurvey(preferredCurrency) {
    const decidedColumns = decideColumnFormats(columns);
    return {
      ...match,
      columns: decidedColumns,
      money: decideCurrency(kind, decidedColumns, { hasRowWithoutCurrency, preferredCurrency }),
      vehicleReferences: markSharedNames([...vehicles.values()]),
      networkReferences: [...networks.values()],
    };
  }

  return { addRow, getSurvey };
}
