import { groupBy } from '../domain/arithmetic';

/** Returns a SELECT list from an object that maps each result name to its SQL expression. */
export function buildColumnList(expressionsByName) {
  return Object.entries(expressionsByName)
    .map(([name, expression]) => `${expression} AS ${name}`)
    .join(', ');
}

/** Returns `{ [keyName]: key, ...combineRows(rows) }` for the rows of each key. */
export function combineByKey(rows, keyName, combineRows) {
  return [...groupBy(rows, row => row[keyName])].map(([key, keyRows]) => ({
    [keyName]: key,
    ...combineRows(keyRows),
  }));
}
