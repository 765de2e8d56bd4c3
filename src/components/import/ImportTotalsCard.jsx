import useFormatter from '../../hooks/useFormatter';
import { getKindOption, joinItems } from '../../utils/importText';
import Card from '../common/Card';
import FigureRow from '../common/FigureRow';
import SecondaryText from '../common/SecondaryText';

function listFigures({ kind, totals }, formatter) {
  const count = {
    label: getKindOption(kind).label,
    value: formatter.formatNumber(totals.recordCount),
  };
  if (kind === 'trips') {
    return [count, { label: 'Distance', ...formatter.getDistanceFigure(totals.distance) }];
  }
  return [
    count,
    { label: 'Energy', ...formatter.getEnergyFigure(totals.kwh) },
    { label: 'Cost', value: formatter.formatAmounts(totals.costs) },
  ];
}

/** The totals of a `plan` that has records, and the vehicles and networks that come with them. */
export default function ImportTotalsCard({ plan }) {
  const formatter = useFormatter();
  const { firstStartAt, lastStartAt, missingCostCount } = plan.totals;
  const dates = new Set([firstStartAt, lastStartAt].map(formatter.formatDate));

  function renderNewRecords(noun, records) {
    const names = joinItems(
      records.map(record => record.name),
      formatter,
    );
    return (
      records.length > 0 && (
        <SecondaryText>{`New ${noun}${records.length > 1 ? 's' : ''}: ${names}`}</SecondaryText>
      )
    );
  }

  return (
    <Card>
      <SecondaryText>{[...dates].join(' – ')}</SecondaryText>
      <FigureRow figures={listFigures(plan, formatter)} />
      {missingCostCount > 0 && (
        <SecondaryText>
          {formatter.formatCount(missingCostCount, 'charge')} without a cost
        </SecondaryText>
      )}
      {renderNewRecords('vehicle', plan.newVehicles)}
      {renderNewRecords('network', plan.newNetworks)}
    </Card>
  );
}
