import MoneyChartCard from './MoneyChartCard';
import { convertRateFromMiles } from '../../domain/units';
import useFormatter from '../../hooks/useFormatter';

export default function CostPerDistanceCard({ trips: { totals, series } }) {
  const { unit, unitName, formatCostPerDistance } = useFormatter();
  return (
    <MoneyChartCard
      title="Cost trend"
      totals={totals.costsPerDistance}
      series={series}
      unitSuffix={` per ${unitName}`}
      scale={convertRateFromMiles(1, unit)}
      getAmounts={bucket => bucket.costsPerDistance}
      formatAmount={formatCostPerDistance}
      emptyMessage={`Add an electricity price to a trip to see your cost per ${unitName}.`}
    />
  );
}
