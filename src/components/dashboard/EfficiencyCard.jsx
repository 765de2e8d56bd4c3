import { MIN_RELIABLE_TRIP_MILES } from '../../domain/statistics';
import { convertEfficiency } from '../../domain/units';
import useFormatter from '../../hooks/useFormatter';
import ChartCard from '../charts/ChartCard';
import SeriesChart from '../charts/SeriesChart';

export default function EfficiencyCard({ trips: { totals, series }, efficiencyUnit }) {
  const { formatRoundDistance, formatEfficiency, formatNumber, getEfficiencyFigure } =
    useFormatter();
  const buckets = series.buckets.map(({ from, to, efficiency }) => ({
    from,
    to,
    value: efficiency === null ? null : convertEfficiency(efficiency, efficiencyUnit),
    text: formatEfficiency(efficiency, efficiencyUnit),
  }));
  const minDistance = formatRoundDistance(MIN_RELIABLE_TRIP_MILES);

  return (
    <ChartCard
      title="Efficiency trend"
      figure={getEfficiencyFigure(totals.efficiency, efficiencyUnit)}
    >
      <SeriesChart
        title="Efficiency"
        unit={efficiencyUnit}
        basis={`trips from ${minDistance}`}
        series={{ ...series, buckets }}
        formatTick={(value, digitCount) => formatNumber(value, digitCount, digitCount)}
        emptyMessage={`The trend starts with your first trip of ${minDistance} or more.`}
      />
    </ChartCard>
  );
}
