import { divideOrNull, groupBy, sumBy } from '../domain/arithmetic';
import { sortByCurrency, sumByCurrency } from '../domain/money';

// The order of floating-point additions can move a sum across half a cent. Rounding far below a
// cent makes every grouping of the same records give the same total.
const SUM_PRECISION = 1e6;

/** A row that lacks `columnName` adds nothing. */
export function sumColumn(rows, columnName) {
  return Math.round(sumBy(rows, row => row[columnName] ?? 0) * SUM_PRECISION) / SUM_PRECISION;
}

/**
 * Returns one row for each combination of `keys` among the rows of `source` that match
 * `condition`. `keys` and `aggregates` map result names to SQL expressions.
 */
export function querySums(database, { source, condition, keys, aggregates }) {
  const columns = Object.entries({ ...keys, ...aggregates }).map(
    ([name, expression]) => `${expression} AS ${name}`,
  );
  const keyPositions = Object.keys(keys).map((_, index) => index + 1);
  return database.executeQuery(
    `SELECT ${columns.join(', ')} FROM ${source}
    WHERE ${condition.sql} GROUP BY ${keyPositions.join(', ')}`,
    condition.parameters,
  );
}

/** Returns `{ [keyName]: key, ...combineRows(keyRows) }` for the rows of each key. */
export function combineByKey(rows, keyName, combineRows) {
  return [...groupBy(rows, row => row[keyName])].map(([key, keyRows]) => ({
    [keyName]: key,
    ...combineRows(keyRows),
  }));
}

/** Returns the sum of `amount` in each currency that has one, with `currency` first. */
export function combineCosts(rows, currency) {
  const costs = combineByKey(
    rows.filter(row => row.amount !== null),
    'currency',
    currencyRows => ({ amount: sumColumn(currencyRows, 'amount') }),
  );
  return sumByCurrency(costs, currency);
}

/** Returns one column's sum divided by another's, in each currency where that is defined. */
export function combineRates(rows, currency, [numeratorName, denominatorName]) {
  const rates = combineByKey(rows, 'currency', currencyRows => ({
    amount: divideOrNull(
      sumColumn(currencyRows, numeratorName),
      sumColumn(currencyRows, denominatorName),
    ),
  }));
  return sortByCurrency(
    rates.filter(rate => rate.amount !== null),
    currency,
  );
}

/** Returns the rows of `listRows(periodFilter)` for each of `periods`, as one array per period. */
export function listByPeriod(periods, filter, listRows) {
  return Promise.all(periods.map(period => listRows({ ...filter, ...period })));
}
