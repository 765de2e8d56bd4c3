import MoneyChartCard from './MoneyChartCard';
import useFormatter from '../../hooks/useFormatter';

export default function SpendCard({ stops: { totals, series } }) {
  const { formatMoney } = useFormatter();
  return (
    <MoneyChartCard
      title="Spent on charging"
      totals={totals.costs}
      series={series}
      hasBars
      getAmounts={bucket => bucket.costs}
      formatAmount={formatMoney}
      emptyMessage="Add a cost to a charge to see what you spend each month."
    />
  );
}
