import { parseCurrency } from './cellValues';
import { findColumnSeparator, findDateOrder, findOnlyItem } from './columnEvidence';
import { listSignCurrencies } from './currencySigns';
import { findHeaderUnit, getHeaderZone } from './headerText';
import { IMPORT_KINDS } from './importFields';
import { isNumberType } from './numberCells';

// A column here is a matched field with its `index`, `header` and `evidence`.

function findColumnUnit({ header, type, evidence }) {
  if (type === 'percentage' && evidence.units.size === 0) {
    return evidence.hasFraction && !evidence.hasValueAboveOne ? 'fraction' : '%';
  }
  return findHeaderUnit(header, type) ?? findOnlyItem(evidence.units);
}

/** Adds the `dateOrder`, or the `decimalSeparator` and `unit`, that the file proves, or null. */
export function decideColumnFormats(columns) {
  const distanceColumns = columns.filter(column => column.type === 'distance');
  const sharedDistanceUnit = findOnlyItem(distanceColumns.map(findColumnUnit).filter(Boolean));

  return columns.map(column => {
    if (column.type === 'date') {
      const headerZone = getHeaderZone(column.header);
      return { ...column, headerZone, dateOrder: findDateOrder(column, columns) };
    }
    if (isNumberType(column.type)) {
      const unit =
        findColumnUnit(column) ?? (column.type === 'distance' ? sharedDistanceUnit : null);
      return { ...column, unit, decimalSeparator: findColumnSeparator(column, columns) };
    }
    return column;
  });
}

/**
 * Returns the `currency` of amounts that name none, and `isGuess` if the person has to confirm it.
 * `hasRowWithoutCurrency` is whether any row lacks a cell in a currency column.
 */
export function decideCurrency(kind, columns, { hasRowWithoutCurrency, preferredCurrency }) {
  const amountColumn = columns.find(column => column.name === IMPORT_KINDS[kind].amountField);
  const currencyColumn = columns.find(column => column.name === 'currency');
  const amountSigns = amountColumn
    ? [amountColumn.unit ?? [], [...amountColumn.evidence.units]]
    : [];
  const signs = [...(currencyColumn?.evidence.units ?? []), ...amountSigns.flat(2)];
  const namedCurrencies = signs.map(sign => parseCurrency(sign, preferredCurrency));

  // Beside a currency column, a shared sign such as $ on an amount says nothing more.
  const unclearSign = signs.find(
    (sign, index) =>
      !namedCurrencies[index] &&
      listSignCurrencies(sign) &&
      (hasRowWithoutCurrency || currencyColumn.evidence.units.has(sign)),
  );
  if (unclearSign) {
    return { currency: listSignCurrencies(unclearSign)[0], isGuess: true };
  }
  const onlyCurrency = findOnlyItem(namedCurrencies.filter(Boolean));
  const hasBareAmount = hasRowWithoutCurrency && Boolean(amountColumn?.evidence.hasCellWithoutUnit);
  return { currency: onlyCurrency ?? preferredCurrency, isGuess: !onlyCurrency && hasBareAmount };
}

export function needsDistanceUnit(column) {
  return column.type === 'distance' && column.unit === null && column.evidence.hasCellWithoutUnit;
}

/** Completes the formats of `columns` with the person's `answers`, for `readCell`. */
export function applyFormatAnswers(columns, answers, preferredCurrency) {
  return columns.map(column => ({
    ...column,
    dateOrder: column.dateOrder ?? answers.dateOrder,
    decimalSeparator: column.decimalSeparator ?? answers.decimalSeparators[column.name],
    unit: needsDistanceUnit(column) ? answers.unit : column.unit,
    preferredCurrency,
    timeConverters: new Map(),
  }));
}
