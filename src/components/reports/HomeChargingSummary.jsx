import ReportTotalCard from './ReportTotalCard';
import VehicleBreakdown from './VehicleBreakdown';
import useFormatter from '../../hooks/useFormatter';
import Notice from '../common/Notice';

export default function HomeChargingSummary({ totals: { total, vehicleRows } }) {
  const { formatAmounts, formatCount, formatEnergy, formatNumber, formatRate, getEnergyFigure } =
    useFormatter();
  const rows = [...vehicleRows]
    .sort((first, second) => second.kwh - first.kwh)
    .map(row => ({
      vehicleId: row.vehicleId,
      subtitle: formatCount(row.stopCount, 'charge'),
      value: formatAmounts(row.costs),
      detail: formatEnergy(row.kwh),
    }));

  return (
    <>
      <ReportTotalCard
        label="Spent charging at home"
        figure={{ value: formatAmounts(total.costs) }}
        figures={[
          { label: 'Energy', ...getEnergyFigure(total.kwh) },
          { label: 'Charges', value: formatNumber(total.stopCount) },
          { label: 'Per kWh', value: formatAmounts(total.pricesPerKwh, formatRate, ' · ') },
        ]}
      />
      {total.missingCostCount > 0 && (
        <Notice
          tone="warning"
          message={`The total leaves out ${formatCount(total.missingCostCount, 'charge')} without a cost. Tap a charge to add it.`}
        />
      )}
      <VehicleBreakdown rows={rows} />
    </>
  );
}
