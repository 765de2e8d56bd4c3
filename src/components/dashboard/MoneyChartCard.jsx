import { useState } from 'react';

import { findAmount } from '../../domain/statistics';
import useFormatter from '../../hooks/useFormatter';
import ChartCard from '../charts/ChartCard';
import SeriesChart from '../charts/SeriesChart';
import AppChip from '../common/AppChip';
import ChipRow from '../common/ChipRow';

/**
 * Charts one currency at a time, with a chip for each of the `{ currency, amount }` `totals`.
 * `getAmounts(bucket)` returns a bucket's entries, which `scale` converts to the shown unit.
 */
export default function MoneyChartCard({
  title,
  totals,
  series,
  unitSuffix = '',
  scale = 1,
  getAmounts,
  formatAmount,
  ...chartProps
}) {
  const { formatRoundMoney } = useFormatter();
  const [chosenCurrency, setChosenCurrency] = useState(null);
  const total = totals.find(entry => entry.currency === chosenCurrency) ?? totals[0];
  const currency = total?.currency;
  const buckets = series.buckets.map(bucket => {
    const amount = findAmount(getAmounts(bucket), currency);
    const value = amount === null ? null : amount * scale;
    return { from: bucket.from, to: bucket.to, value, text: formatAmount(amount, currency) };
  });

  return (
    <ChartCard title={title} figure={total && { value: formatAmount(total.amount, currency) }}>
      <SeriesChart
        {...chartProps}
        title={title}
        unit={`${currency}${unitSuffix}`}
        series={{ ...series, buckets }}
        formatTick={(value, digitCount) =>
          // One decimal looks wrong on money: $0.10, not $0.1.
          formatRoundMoney(value, currency, digitCount === 1 ? 2 : digitCount)
        }
      />
      {totals.length > 1 && (
        <ChipRow role="radiogroup" aria-label="Currency">
          {totals.map(entry => (
            <AppChip
              key={entry.currency}
              label={entry.currency}
              role="radio"
              aria-checked={entry === total}
              isSelected={entry === total}
              onPress={() => setChosenCurrency(entry.currency)}
            />
          ))}
        </ChipRow>
      )}
    </ChartCard>
  );
}
