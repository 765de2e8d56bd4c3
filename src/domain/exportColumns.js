import { millisecondsInMinute } from 'date-fns/constants';

import { calculateStopMetrics } from './stopMetrics';
import {
  convertEfficiency,
  convertFromMiles,
  convertRateFromMiles,
  getDefaultEfficiencyUnit,
} from './units';

/**
 * A column of an exported table. `field` names the input that the importer reads from it: a
 * record's field, `vehicleName` or `networkName`. A column without `field` is computed, and the
 * importer ignores it.
 *
 * CSV spells each `type` as follows, and null as an empty cell:
 * - `number`, `money`: a decimal point and no grouping.
 * - `boolean`: `yes` or `no`.
 * - `instant`: ISO 8601 with milliseconds and offset, `2024-05-01T00:01:00.000+02:00`. It is exact
 *   in any time zone, and spreadsheets keep it as text.
 * - `localTime`, `date`: `2024-05-01 00:01:00`, `2024-05-01`, which spreadsheets read as dates.
 * - `text`: as `escapeFormula` returns it. `unescapeFormula` undoes that.
 *
 * @typedef {{ header: string, type: string, getValue: Function, field?: string,
 *   fractionDigits?: number, shownDigits?: number }} Column
 */

// Leading apostrophes are part of the pattern, so that text that already has one survives.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Prefixes an apostrophe to text that a spreadsheet would evaluate as a formula. */
export function escapeFormula(text) {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text) {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

/** `fractionDigits` rounds a ratio. Values that are summed or imported stay unrounded. */
export function defineColumn(header, type, getValue, fractionDigits) {
  return { header, type, getValue, fractionDigits };
}

export function defineFieldColumn(header, type, field) {
  return { header, type, field, getValue: record => record[field] };
}

/** A workbook shows the column with `shownDigits` decimals, and keeps the whole value. */
function limitShownDigits(column, shownDigits) {
  return { ...column, shownDigits };
}

/** Returns `convert(value, unit)`, or null for a null `value`. */
function convertOptional(convert, value, unit) {
  return value === null ? null : convert(value, unit);
}

export function defineOdometerColumn(name, field, unit) {
  return {
    ...defineFieldColumn(`${name} (${unit})`, 'number', field),
    shownDigits: 1,
    getValue: record => convertOptional(convertFromMiles, record[field], unit),
  };
}

export function defineDistanceColumn(name, field, unit) {
  const getValue = row => convertFromMiles(row[field], unit);
  return limitShownDigits(defineColumn(`${name} (${unit})`, 'number', getValue), 1);
}

export function defineEnergyColumn(name, field) {
  return limitShownDigits(
    defineColumn(`${name} (kWh)`, 'number', row => row[field]),
    2,
  );
}

export function defineEfficiencyColumn(unit) {
  const efficiencyUnit = getDefaultEfficiencyUnit(unit);
  const getValue = row => convertOptional(convertEfficiency, row.efficiency, efficiencyUnit);
  return defineColumn(`Efficiency (${efficiencyUnit})`, 'number', getValue, 2);
}

export function defineRateColumn(header, getAmountPerMile, unit) {
  const getValue = row => convertOptional(convertRateFromMiles, getAmountPerMile(row), unit);
  return defineColumn(header, 'number', getValue, 4);
}

function describeTripCost({ totalCost, missingCostCount }) {
  const notes = [
    totalCost === null && 'Plus stops in another currency',
    missingCostCount > 0 && 'A cost is missing',
  ];
  return notes.filter(Boolean).join('. ') || null;
}

function getDurationMinutes(stop) {
  const { durationMs } = calculateStopMetrics(stop);
  return durationMs === null ? null : durationMs / millisecondsInMinute;
}

/** @returns {Column[]} The columns for completed trips that carry a `vehicleName`. */
export function listTripColumns(unit) {
  return [
    defineColumn('Local start', 'localTime', trip => trip.startAt),
    defineColumn('Local end', 'localTime', trip => trip.endAt),
    defineFieldColumn('Vehicle', 'text', 'vehicleName'),
    defineFieldColumn('Title', 'text', 'title'),
    defineDistanceColumn('Distance', 'distance', unit),
    defineEnergyColumn('Trip energy', 'energyKwh'),
    defineEfficiencyColumn(unit),
    defineColumn('Trip cost', 'money', trip => trip.ownCurrencyCost),
    defineRateColumn(`Cost per ${unit}`, trip => trip.costPerDistance, unit),
    defineFieldColumn('Currency', 'text', 'currency'),
    defineColumn('Cost note', 'text', describeTripCost),
    defineColumn('Charging stops', 'number', trip => trip.stopCount),
    defineFieldColumn('Purpose', 'text', 'purpose'),
    defineOdometerColumn('Start odometer', 'startOdometer', unit),
    defineOdometerColumn('End odometer', 'endOdometer', unit),
    defineFieldColumn('Start battery (%)', 'number', 'startBatteryPct'),
    defineFieldColumn('End battery (%)', 'number', 'endBatteryPct'),
    defineFieldColumn('Battery size (kWh)', 'number', 'batteryKwh'),
    defineFieldColumn('Home price per kWh', 'number', 'homeEnergyPrice'),
    defineFieldColumn('Start address', 'text', 'startAddress'),
    defineFieldColumn('End address', 'text', 'endAddress'),
    defineFieldColumn('Notes', 'text', 'notes'),
    defineFieldColumn('Start latitude', 'number', 'startLat'),
    defineFieldColumn('Start longitude', 'number', 'startLng'),
    defineFieldColumn('End latitude', 'number', 'endLat'),
    defineFieldColumn('End longitude', 'number', 'endLng'),
    defineFieldColumn('Start time', 'instant', 'startAt'),
    defineFieldColumn('End time', 'instant', 'endAt'),
    defineFieldColumn('ID', 'text', 'id'),
    defineFieldColumn('Vehicle ID', 'text', 'vehicleId'),
  ];
}

/** @returns {Column[]} The columns for stops from `listStops` that carry a `vehicleName`. */
export function listStopColumns(unit) {
  return [
    defineColumn('Local start', 'localTime', stop => stop.startAt),
    defineColumn('Local end', 'localTime', stop => stop.endAt),
    defineFieldColumn('Vehicle', 'text', 'vehicleName'),
    defineFieldColumn('Network', 'text', 'networkName'),
    defineColumn('Duration (min)', 'number', getDurationMinutes, 1),
    defineColumn('Average power (kW)', 'number', stop => calculateStopMetrics(stop).averageKw, 1),
    defineColumn('Price per kWh', 'number', stop => calculateStopMetrics(stop).pricePerKwh, 4),
    { ...defineEnergyColumn('Energy', 'kwh'), field: 'kwh' },
    defineFieldColumn('Cost', 'money', 'cost'),
    defineFieldColumn('Currency', 'text', 'currency'),
    defineFieldColumn('Converted cost', 'money', 'convertedCost'),
    defineFieldColumn('Converted currency', 'text', 'convertedCurrency'),
    defineFieldColumn('Start battery (%)', 'number', 'startPct'),
    defineFieldColumn('End battery (%)', 'number', 'endPct'),
    defineOdometerColumn('Odometer', 'odometer', unit),
    defineFieldColumn('Station', 'text', 'stationName'),
    defineFieldColumn('Address', 'text', 'address'),
    defineFieldColumn('Notes', 'text', 'notes'),
    defineFieldColumn('Energy estimated', 'boolean', 'isEnergyEstimated'),
    defineFieldColumn('Odometer confirmed', 'boolean', 'highMileageConfirmed'),
    defineFieldColumn('Latitude', 'number', 'lat'),
    defineFieldColumn('Longitude', 'number', 'lng'),
    defineFieldColumn('Start time', 'instant', 'startAt'),
    defineFieldColumn('End time', 'instant', 'endAt'),
    defineFieldColumn('ID', 'text', 'id'),
    { ...defineFieldColumn('Trip ID', 'text', 'tripId'), getValue: stop => stop.liveTripId },
    defineFieldColumn('Vehicle ID', 'text', 'vehicleId'),
    defineFieldColumn('Network ID', 'text', 'networkId'),
    defineFieldColumn('Saved location ID', 'text', 'savedLocationId'),
    defineFieldColumn('Station ID', 'text', 'externalStationId'),
  ];
}
