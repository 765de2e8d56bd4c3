import { randomUUID } from 'node:crypto';

const VEHICLE_ID = '7d0c1c9e-5b0a-4f43-9d55-0c6f1f6f2a01';
const BUILT_IN_NETWORK_ID = '00000000-0000-4000-8000-000000000001';

const ROWS_BY_TABLE = {
  vehicles: {
    name: 'Family car',
    make: 'Hyundai',
    model: 'Ioniq 5',
    year: 2023,
    vin: null,
    batteryKwh: 77.4,
    efficiencyUnit: 'kWh/100 km',
    connectors: ['CCS', 'J1772'],
    isDefault: true,
    archived: false,
    createdAt: 1_700_000_000_000,
  },
  trips: {
    vehicleId: VEHICLE_ID,
    title: 'Coast run',
    status: 'completed',
    startAt: 1_700_000_000_000,
    endAt: 1_700_010_000_000,
    startOdometer: 1000,
    endOdometer: 1149.12908613696,
    startBatteryPct: 80,
    endBatteryPct: 40,
    startLat: 45.5152,
    startLng: -122.6784,
    startAddress: '1 High St, Portland',
    endLat: null,
    endLng: null,
    endAddress: null,
    homeEnergyPrice: 0.1446,
    batteryKwh: 75,
    currency: 'USD',
    purpose: 'personal',
    notes: null,
  },
  chargingStops: {
    tripId: null,
    vehicleId: VEHICLE_ID,
    networkId: BUILT_IN_NETWORK_ID,
    stationName: 'Depot A',
    externalStationId: 'st_42',
    lat: 51.5,
    lng: -0.12,
    address: null,
    startAt: 1_700_000_000_000,
    endAt: null,
    kwh: 50,
    cost: 15650,
    currency: 'KRW',
    convertedCost: 11.9,
    convertedCurrency: 'USD',
    startPct: 15,
    endPct: 80,
    odometer: null,
    highMileageConfirmed: false,
    savedLocationId: null,
    isEnergyEstimated: false,
    notes: null,
  },
  networks: { name: 'Depot Charger', builtIn: false, externalOperatorId: null },
  savedLocations: {
    name: 'Home',
    lat: null,
    lng: null,
    address: null,
    networkId: BUILT_IN_NETWORK_ID,
    currency: 'EUR',
    pricePerKwh: 0.31,
    pricePerMinute: null,
    fixedFee: null,
    offPeakPricePerKwh: -0.02,
    offPeakStartMinute: 1380,
    offPeakEndMinute: 300,
  },
};

export const SYNC_TABLES = Object.keys(ROWS_BY_TABLE);

function toItem(table, row) {
  return { table, rowId: row.id, op: row.deletedAt ? 'delete' : 'upsert', row };
}

/** Returns a valid push item with a new id. A field set to undefined is omitted on the wire. */
export function createItem(table, fields) {
  const commonFields = { id: randomUUID(), updatedAt: 1000, deletedAt: null };
  return toItem(table, { ...commonFields, ...ROWS_BY_TABLE[table], ...fields });
}

export function createItems(itemCount, table, fields) {
  return Array.from({ length: itemCount }, () => createItem(table, fields));
}

export function editItem({ table, row }, fields) {
  return toItem(table, { ...row, ...fields });
}
