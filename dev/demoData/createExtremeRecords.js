import { subDays } from 'date-fns/subDays';

import { createDemoRecords } from './createDemoRecords';
import { roundTo } from './recordBuilders';

const DAY_COUNT = 120;
const NAME_LENGTH = 60;
const NAME_SUFFIX = ' of the Willamette Valley Agricultural Cooperative Association';
const ODOMETER_OFFSET = 1_000_000;
const SCALE = 25;
const PRICE_SCALE = 25;
const LONG_NOTES = 'Headwind, a roof box, and a detour around the landslide on the pass. '.repeat(
  12,
);

/** Each stop takes the next of these, in turn. */
const COST_VARIANTS = [
  cost => ({ cost }),
  cost => ({ cost: Math.round(cost * 1400), currency: 'KRW' }),
  cost => ({ cost: roundTo(cost * 0.9, 2), currency: 'EUR' }),
  cost => ({
    cost: roundTo(cost * 10.5, 2),
    currency: 'NOK',
    convertedCost: cost,
    convertedCurrency: 'USD',
  }),
  () => ({ cost: null, endAt: null, startPct: null, endPct: null }),
  cost => ({ cost }),
  () => ({ cost: -1.38 }),
];

function lengthenName(name) {
  return (name + NAME_SUFFIX).slice(0, NAME_LENGTH).replace(/ $/, 's');
}

function scaleOdometer(odometer) {
  return ODOMETER_OFFSET + odometer * SCALE;
}

function exaggerateTrip(trip) {
  return {
    ...trip,
    title: lengthenName(trip.title),
    startAddress: lengthenName(trip.startAddress),
    endAddress: lengthenName(trip.endAddress),
    startOdometer: scaleOdometer(trip.startOdometer),
    endOdometer: scaleOdometer(trip.endOdometer),
    batteryKwh: trip.batteryKwh * SCALE,
    homeEnergyPrice: trip.homeEnergyPrice * PRICE_SCALE,
    notes: LONG_NOTES.trim(),
  };
}

function exaggerateStop(stop, index) {
  const getCostFields = COST_VARIANTS[index % COST_VARIANTS.length];
  return {
    ...stop,
    stationName: lengthenName(stop.stationName),
    address: lengthenName(stop.address),
    kwh: roundTo(stop.kwh * SCALE, 1),
    odometer: scaleOdometer(stop.odometer),
    notes: LONG_NOTES.trim(),
    ...getCostFields(roundTo(stop.cost * SCALE * PRICE_SCALE, 2)),
  };
}

function renameRecord(record) {
  return { ...record, name: lengthenName(record.name) };
}

/** Returns the latest demo records with 60-character names, huge figures and mixed currencies. */
export function createExtremeRecords({ now = Date.now() } = {}) {
  const records = createDemoRecords({ now });
  const firstDay = subDays(now, DAY_COUNT).setHours(0, 0, 0, 0);
  const isRecent = record => record.startAt >= firstDay;
  return {
    vehicles: records.vehicles.map(vehicle => ({
      ...renameRecord(vehicle),
      batteryKwh: vehicle.batteryKwh * SCALE,
    })),
    trips: records.trips.filter(isRecent).map(exaggerateTrip),
    chargingStops: records.chargingStops.filter(isRecent).map(exaggerateStop),
    networks: records.networks.map(renameRecord),
    savedLocations: records.savedLocations.map(renameRecord),
  };
}
