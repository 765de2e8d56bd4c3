import {
  defineColumn,
  defineDistanceColumn,
  defineEfficiencyColumn,
  defineEnergyColumn,
  defineFieldColumn,
  defineOdometerColumn,
  defineRateColumn,
  listStopColumns,
} from './exportColumns';
import { calculateMileageAmount } from './mileage';

const HOME_CHARGE_HEADERS = [
  'Local start',
  'Local end',
  'Vehicle',
  'Station',
  'Address',
  'Energy (kWh)',
  'Energy estimated',
  'Price per kWh',
  'Cost',
  'Currency',
  'Converted cost',
  'Converted currency',
  'Notes',
];

function findAmount(amounts, currency) {
  return amounts.find(entry => entry.currency === currency)?.amount ?? null;
}

/** Currencies are never added together, so each that occurs in `rows` has its own columns. */
function listCurrencies(rows, preferredCurrency) {
  const currencies = rows.flatMap(row => row.costs.map(cost => cost.currency));
  return [...new Set([preferredCurrency, ...currencies.sort()])].filter(currency =>
    currencies.includes(currency),
  );
}

/** Returns `columns`, which read totals, as columns that read the totals in `row[key]`. */
function nestColumns(key, columns) {
  return columns.map(column => ({
    ...column,
    getValue: row => (row[key] ? column.getValue(row[key]) : null),
  }));
}

function listTripTotalColumns(rows, { unit, currency }) {
  return [
    defineFieldColumn('Trips', 'number', 'tripCount'),
    defineDistanceColumn('Distance', 'distance', unit),
    defineEnergyColumn('Trip energy', 'energyKwh'),
    defineEfficiencyColumn(unit),
    ...listCurrencies(rows, currency).flatMap(code => [
      defineColumn(`Trip cost (${code})`, 'money', row => findAmount(row.costs, code)),
      defineRateColumn(
        `Cost per ${unit} (${code})`,
        row => findAmount(row.costsPerDistance, code),
        unit,
      ),
    ]),
    defineFieldColumn('Trips missing a cost', 'number', 'missingCostCount'),
  ];
}

/** @returns {import('./exportColumns').Column[]} The columns for `rows` of stop totals. */
export function listStopTotalColumns(rows, { currency }) {
  return [
    defineFieldColumn('Charging stops', 'number', 'stopCount'),
    defineEnergyColumn('Energy charged', 'kwh'),
    ...listCurrencies(rows, currency).flatMap(code => [
      defineColumn(`Charging spend (${code})`, 'money', row => findAmount(row.costs, code)),
      defineColumn(
        `Price per kWh (${code})`,
        'number',
        row => findAmount(row.pricesPerKwh, code),
        4,
      ),
    ]),
    defineFieldColumn('Stops missing a cost', 'number', 'missingCostCount'),
  ];
}

/** Each of `rows` is `{ trips, stops }`, two totals of which either can be absent. */
export function listVehicleSummaryColumns(rows, settings) {
  const listTotals = key => rows.map(row => row[key]).filter(Boolean);
  return [
    ...nestColumns('trips', listTripTotalColumns(listTotals('trips'), settings)),
    ...nestColumns('stops', listStopTotalColumns(listTotals('stops'), settings)),
  ];
}

export function listPeriodColumns({ from, to }) {
  return from === undefined
    ? []
    : [defineColumn('From', 'date', () => from), defineColumn('To', 'date', () => to - 1)];
}

function listAmountColumns(distanceField, { unit, currency, mileageRate }) {
  const getAmount = row => calculateMileageAmount(row[distanceField], mileageRate);
  return mileageRate === null
    ? []
    : [
        defineRateColumn(`Rate per ${unit} (${currency})`, () => mileageRate, unit),
        defineColumn(`Amount (${currency})`, 'money', getAmount),
      ];
}

export function listMileageColumns(settings) {
  const { unit } = settings;
  return [
    defineColumn('Date', 'date', trip => trip.startAt),
    defineFieldColumn('Vehicle', 'text', 'vehicleName'),
    defineFieldColumn('Title', 'text', 'title'),
    defineFieldColumn('Origin', 'text', 'startAddress'),
    defineFieldColumn('Destination', 'text', 'endAddress'),
    defineOdometerColumn('Start odometer', 'startOdometer', unit),
    defineOdometerColumn('End odometer', 'endOdometer', unit),
    defineDistanceColumn('Distance', 'distance', unit),
    ...listAmountColumns('distance', settings),
    defineFieldColumn('Notes', 'text', 'notes'),
  ];
}

export function listMileageSummaryColumns(settings) {
  const getPercentage = ({ businessShare }) => businessShare && businessShare * 100;
  return [
    defineFieldColumn('Business trips', 'number', 'tripCount'),
    defineDistanceColumn('Business distance', 'businessDistance', settings.unit),
    defineDistanceColumn('Total distance', 'totalDistance', settings.unit),
    defineColumn('Business share (%)', 'number', getPercentage, 1),
    ...listAmountColumns('businessDistance', settings),
  ];
}

export function listHomeChargeColumns({ unit }) {
  const stopColumns = listStopColumns(unit);
  return HOME_CHARGE_HEADERS.map(header => stopColumns.find(column => column.header === header));
}
