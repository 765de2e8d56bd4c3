import { SOURCES } from './knownHeaders';
import { listStopColumns, listTripColumns } from '../exportColumns';
import { MAX_NAME_LENGTH, RECORD_FIELDS } from '../recordFields';
import { stopSchema } from '../stopSchemas';
import { completedTripSchema } from '../tripSchemas';

// `storedName` is the record's field where it differs from the name, which both kinds share.
// `requires` names a field without which this one is not matched. An earlier field wins a header.
const TIME_FIELDS = {
  startAt: { label: 'Start date', type: 'date' },
  startClock: { label: 'Start time of day', type: 'clock' },
  endAt: { label: 'End date', type: 'date' },
  endClock: { label: 'End time of day', type: 'clock' },
};

const COMMON_FIELDS = {
  currency: { label: 'Currency', type: 'currency' },
  vehicleName: { label: 'Vehicle', type: 'text' },
  vin: { label: 'VIN', type: 'text' },
  notes: { label: 'Notes', type: 'text' },
  id: { label: 'Wattmile ID', type: 'id' },
  vehicleId: { label: 'Wattmile vehicle ID', type: 'id' },
};

const STOP_FIELDS = {
  ...TIME_FIELDS,
  kwh: { label: 'Energy', type: 'energy' },
  addedKwh: { label: 'Energy added to battery', type: 'energy' },
  cost: { label: 'Cost', type: 'money' },
  networkName: { label: 'Network', type: 'text' },
  stationName: { label: 'Station', type: 'text' },
  address: { label: 'Address', type: 'text' },
  startPct: { label: 'Start battery', type: 'percentage' },
  endPct: { label: 'End battery', type: 'percentage' },
  odometer: { label: 'Odometer', type: 'distance' },
  lat: { label: 'Latitude', type: 'coordinate' },
  lng: { label: 'Longitude', type: 'coordinate' },
  invoiceNumber: { label: 'Invoice number', type: 'text' },
  invoiceItem: { label: 'Invoice item', type: 'text', requires: 'invoiceNumber' },
  ...COMMON_FIELDS,
  convertedCost: { label: 'Converted cost', type: 'money' },
  convertedCurrency: { label: 'Converted currency', type: 'currency' },
  isEnergyEstimated: { label: 'Energy estimated', type: 'boolean' },
  highMileageConfirmed: { label: 'Odometer confirmed', type: 'boolean' },
  tripId: { label: 'Wattmile trip ID', type: 'id' },
  networkId: { label: 'Wattmile network ID', type: 'id' },
  savedLocationId: { label: 'Wattmile location ID', type: 'id' },
  externalStationId: { label: 'Wattmile station ID', type: 'text', requires: 'id' },
};

const TRIP_FIELDS = {
  ...TIME_FIELDS,
  startOdometer: { label: 'Start odometer', type: 'distance' },
  endOdometer: { label: 'End odometer', type: 'distance' },
  startPct: { label: 'Start battery', type: 'percentage', storedName: 'startBatteryPct' },
  endPct: { label: 'End battery', type: 'percentage', storedName: 'endBatteryPct' },
  startAddress: { label: 'Start location', type: 'text' },
  endAddress: { label: 'End location', type: 'text' },
  purpose: { label: 'Purpose', type: 'purpose' },
  title: { label: 'Title', type: 'text' },
  homeEnergyPrice: { label: 'Electricity price', type: 'money' },
  batteryKwh: { label: 'Battery size', type: 'energy' },
  startLat: { label: 'Start latitude', type: 'coordinate' },
  startLng: { label: 'Start longitude', type: 'coordinate' },
  endLat: { label: 'End latitude', type: 'coordinate' },
  endLng: { label: 'End longitude', type: 'coordinate' },
  ...COMMON_FIELDS,
};

/** Reads the limits out of the form's schema, because running yup on every row is slow. */
function getLimits(recordField, formField) {
  const formLimits = formField?.describe().tests.map(test => test.params) ?? [];
  const { min, max, maxLength = MAX_NAME_LENGTH } = recordField ?? {};
  return Object.assign({ min, max, maxLength }, ...formLimits);
}

function defineKind(tableKey, { fields, formSchema, exportColumns, ...kind }) {
  const completeFields = Object.entries(fields).map(([name, { storedName = name, ...field }]) => {
    const exportHeader = exportColumns.find(column => column.field === storedName)?.header;
    const sourceHeaders = Object.values(SOURCES).flatMap(source => source.headers[name] ?? []);
    return {
      ...field,
      ...getLimits(RECORD_FIELDS[tableKey][storedName], formSchema.fields[storedName]),
      name,
      headers: [exportHeader?.replace(/ \(.*\)$/, '') ?? [], sourceHeaders].flat(),
    };
  });
  return { ...kind, fields: completeFields };
}

/**
 * What a file can hold, by table key. A file needs one field of each list in `requiredFields`.
 * `amountField` holds money, and `identityField` tells apart two records with the same start.
 */
export const IMPORT_KINDS = {
  chargingStops: defineKind('chargingStops', {
    fields: STOP_FIELDS,
    formSchema: stopSchema.shape({ addedKwh: stopSchema.fields.kwh }),
    exportColumns: listStopColumns('mi'),
    requiredFields: [['startAt'], ['kwh', 'addedKwh']],
    amountField: 'cost',
    identityField: 'kwh',
  }),
  trips: defineKind('trips', {
    fields: TRIP_FIELDS,
    formSchema: completedTripSchema,
    exportColumns: listTripColumns('mi'),
    requiredFields: [['startAt'], ['startOdometer'], ['endOdometer'], ['startPct'], ['endPct']],
    amountField: 'homeEnergyPrice',
    identityField: 'startOdometer',
  }),
};

export function getImportField(kind, name) {
  return IMPORT_KINDS[kind].fields.find(field => field.name === name);
}
