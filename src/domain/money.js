import { groupBy, sumBy } from './arithmetic';

/**
 * Adds `{ currency, amount }` entries without ever adding two currencies together.
 * The result has one entry per currency, with `preferredCurrency` first.
 */
export function sumByCurrency(amounts, preferredCurrency) {
  const totals = [...groupBy(amounts, entry => entry.currency)].map(([currency, entries]) => ({
    currency,
    amount: sumBy(entries, entry => entry.amount),
  }));
  const nonZeroTotals = totals.filter(total => total.amount !== 0);
  const sortedTotals = sortByCurrency(
    nonZeroTotals.length > 0 ? nonZeroTotals : totals,
    preferredCurrency,
  );
  // Zero is the same amount in every currency, so it is listed only when it is the whole total.
  return nonZeroTotals.length > 0 ? sortedTotals : sortedTotals.slice(0, 1);
}

export function sortByCurrency(amounts, preferredCurrency) {
  const getSortKey = ({ currency }) => (currency === preferredCurrency ? '' : currency);
  return [...amounts].sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)));
}
