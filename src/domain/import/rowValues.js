import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { readCell, RowProblem } from './cellValues';
import { findSignCurrency } from './currencySigns';
import { splitNumberCell } from './numberCells';
import { ODOMETER_ROUNDING_MILES } from '../tripSchemas';

// Noon keeps a day without a time on that day in every nearby time zone.
const DEFAULT_TIME_OF_DAY = 12 * millisecondsInHour;
const FEE_ITEM = /^(?:parking|congestion|idle)/i;
const FEE_QUANTITY = /\d\s*min/i;

/** Returns `{ startAt, endAt }`. An end that has only a time of day is within a day of the start. */
function combineTimes({ startAt: start, startClock, endAt: end, endClock }) {
  const startTime = startClock ?? start.timeOfDay ?? DEFAULT_TIME_OF_DAY;
  const startAt = start.convertWallTime(start.dayStart + startTime);
  if (end) {
    const endTime = endClock ?? end.timeOfDay ?? startTime;
    return { startAt, endAt: end.convertWallTime(end.dayStart + endTime) };
  }
  if (Number.isFinite(endClock)) {
    const dayStart = start.dayStart + (endClock < startTime ? millisecondsInDay : 0);
    return { startAt, endAt: start.convertWallTime(dayStart + endClock) };
  }
  return { startAt, endAt: null };
}

/** Half a position is none, and loggers write 0, 0 when they have no fix. */
function getPosition(values, latitudeName, longitudeName) {
  const [lat, lng] = [values[latitudeName] ?? null, values[longitudeName] ?? null];
  const isKnown = lat !== null && lng !== null && (lat !== 0 || lng !== 0);
  return { [latitudeName]: isKnown ? lat : null, [longitudeName]: isKnown ? lng : null };
}

function findMissingValue(values, names) {
  const name = names.find(fieldName => (values[fieldName] ?? null) === null);
  return name && new RowProblem('MISSING_VALUE', name);
}

function completeStop(values) {
  const kwh = values.kwh || (values.addedKwh ?? values.kwh);
  if (Number.isFinite(values.endPct) && values.endPct < values.startPct) {
    return new RowProblem('BATTERY_DECREASES');
  }
  const isConverted = Number.isFinite(values.convertedCost) && Boolean(values.convertedCurrency);
  return (
    findMissingValue({ kwh }, ['kwh']) ||
    Object.assign(values, getPosition(values, 'lat', 'lng'), {
      kwh,
      endAt: values.endAt === values.startAt ? null : values.endAt,
      // evcc writes 0 for an unknown odometer. Only Wattmile's own rows have an id.
      odometer: values.odometer === 0 && !values.id ? null : values.odometer,
      convertedCost: isConverted ? values.convertedCost : null,
      convertedCurrency: isConverted ? values.convertedCurrency : null,
    })
  );
}

function completeTrip(values) {
  const problem = findMissingValue(values, ['startOdometer', 'endOdometer', 'startPct', 'endPct']);
  if (problem) {
    return problem;
  }
  if (values.endOdometer < values.startOdometer - ODOMETER_ROUNDING_MILES) {
    return new RowProblem('ODOMETER_DECREASES');
  }
  return Object.assign(
    values,
    getPosition(values, 'startLat', 'startLng'),
    getPosition(values, 'endLat', 'endLng'),
    {
      status: 'completed',
      // A finished trip needs an end after its start, which a log of whole days lacks.
      endAt: values.endAt > values.startAt ? values.endAt : values.startAt + millisecondsInMinute,
      startBatteryPct: values.startPct,
      endBatteryPct: values.endPct,
      purpose: values.purpose ?? 'personal',
    },
  );
}

/** Tesla lists a fee as another row of the charge's invoice, with minutes in place of energy. */
function isFeeRow(cells, indexes) {
  const quantity = cells[indexes.kwh] ?? '';
  return (
    'invoiceNumber' in indexes &&
    (FEE_ITEM.test(cells[indexes.invoiceItem] ?? '') || FEE_QUANTITY.test(quantity))
  );
}

/**
 * Returns `readRow(cells)`, which gives a RowProblem or the row's values by stored name. A fee has
 * `isFee`. `currency` applies to amounts that name none.
 */
export function createRowReader({ kind, indexes, columns, columnCount, amountField, currency }) {
  function findAmountCurrency(cells) {
    const sign = splitNumberCell(cells[indexes[amountField]] ?? '')?.affix;
    return findSignCurrency(sign, columns[0].preferredCurrency);
  }

  return cells => {
    if (cells.length > columnCount && cells.slice(columnCount).some(Boolean)) {
      return new RowProblem('TOO_MANY_CELLS');
    }
    const values = { isFee: isFeeRow(cells, indexes) };
    for (const column of columns) {
      const isMinutes = values.isFee && column.type === 'energy';
      const value = isMinutes ? null : readCell(cells[column.index] ?? '', column);
      if (value instanceof RowProblem) {
        return value;
      }
      values[column.name] = value;
    }
    if (values.startAt === null) {
      return new RowProblem('MISSING_VALUE', 'startAt');
    }
    Object.assign(values, combineTimes(values));
    if (values.endAt !== null && values.endAt < values.startAt) {
      return new RowProblem('END_BEFORE_START');
    }
    values.currency ??= findAmountCurrency(cells) ?? currency;
    if (values.isFee) {
      return values;
    }
    return kind === 'trips' ? completeTrip(values) : completeStop(values);
  };
}
