import { EFFICIENCY_UNITS } from './units';

export const MAX_NAME_LENGTH = 200;
export const MAX_NOTES_LENGTH = 2000;

export const CONNECTORS = ['CCS', 'CHAdeMO', 'Type 2', 'J1772', 'Tesla'];
export const TRIP_PURPOSES = ['personal', 'business', 'commute'];

const id = { type: 'id' };
const flag = { type: 'boolean' };
const name = { type: 'text', maxLength: MAX_NAME_LENGTH };
const notes = { type: 'text', maxLength: MAX_NOTES_LENGTH };
const currency = { type: 'currency' };
// The range of a Date.
const instant = { type: 'integer', min: -8.64e15, max: 8.64e15 };
const amount = { type: 'number' };
const quantity = { type: 'number', min: 0 };
const capacity = { type: 'number', min: Number.MIN_VALUE };
const percentage = { type: 'integer', min: 0, max: 100 };
const minuteOfDay = { type: 'integer', min: 0, max: 1439 };
const latitude = { type: 'number', min: -90, max: 90 };
const longitude = { type: 'number', min: -180, max: 180 };

function allowNull(field) {
  return { ...field, isNullable: true };
}

const syncFields = { updatedAt: instant, deletedAt: allowNull(instant) };

/**
 * The fields that are stored, synced and backed up, by the table's name in the API.
 * Instants are epoch milliseconds and distances are miles. A trip's derived fields are not listed.
 */
export const RECORD_FIELDS = {
  vehicles: {
    id,
    name,
    make: allowNull(name),
    model: allowNull(name),
    year: allowNull({ type: 'integer', min: 0, max: 9999 }),
    vin: allowNull(name),
    batteryKwh: capacity,
    efficiencyUnit: allowNull({ type: 'enum', values: EFFICIENCY_UNITS }),
    connectors: { type: 'list', values: CONNECTORS },
    isDefault: flag,
    archived: flag,
    createdAt: instant,
    ...syncFields,
  },
  networks: {
    id,
    name,
    builtIn: flag,
    externalOperatorId: allowNull({ type: 'integer' }),
    ...syncFields,
  },
  savedLocations: {
    id,
    name,
    lat: allowNull(latitude),
    lng: allowNull(longitude),
    address: allowNull(name),
    networkId: id,
    currency,
    pricePerKwh: allowNull(amount),
    pricePerMinute: allowNull(amount),
    fixedFee: allowNull(amount),
    offPeakPricePerKwh: allowNull(amount),
    offPeakStartMinute: allowNull(minuteOfDay),
    offPeakEndMinute: allowNull(minuteOfDay),
    ...syncFields,
  },
  trips: {
    id,
    vehicleId: id,
    title: allowNull(name),
    status: { type: 'enum', values: ['active', 'completed'] },
    startAt: instant,
    endAt: allowNull(instant),
    startOdometer: quantity,
    endOdometer: allowNull(quantity),
    startBatteryPct: percentage,
    endBatteryPct: allowNull(percentage),
    startLat: allowNull(latitude),
    startLng: allowNull(longitude),
    startAddress: allowNull(name),
    endLat: allowNull(latitude),
    endLng: allowNull(longitude),
    endAddress: allowNull(name),
    homeEnergyPrice: allowNull(amount),
    batteryKwh: capacity,
    currency,
    purpose: { type: 'enum', values: TRIP_PURPOSES },
    notes: allowNull(notes),
    ...syncFields,
  },
  chargingStops: {
    id,
    tripId: allowNull(id),
    vehicleId: id,
    networkId: id,
    stationName: allowNull(name),
    externalStationId: allowNull(name),
    lat: allowNull(latitude),
    lng: allowNull(longitude),
    address: allowNull(name),
    startAt: instant,
    endAt: allowNull(instant),
    kwh: quantity,
    cost: allowNull(amount),
    currency,
    convertedCost: allowNull(amount),
    convertedCurrency: allowNull(currency),
    startPct: allowNull(percentage),
    endPct: allowNull(percentage),
    odometer: allowNull(quantity),
    highMileageConfirmed: flag,
    savedLocationId: allowNull(id),
    isEnergyEstimated: flag,
    notes: allowNull(notes),
    ...syncFields,
  },
};

/** Returns a record of `tableKey` in which every field is null, false or an empty list. */
export function createEmptyRecord(tableKey) {
  return Object.fromEntries(
    Object.entries(RECORD_FIELDS[tableKey]).map(([fieldName, { type }]) => [
      fieldName,
      { boolean: false, list: [] }[type] ?? null,
    ]),
  );
}
