import { getRecentPeriod } from '../../domain/periods';
import useFormatter from '../../hooks/useFormatter';
import { useGetTripTotalsQuery } from '../../store/tripEndpoints';
import FigureRow from '../common/FigureRow';
import SecondaryText from '../common/SecondaryText';
import HeroCard from '../layout/HeroCard';

const DAY_COUNT = 30;

export default function RecentSummary({ vehicle }) {
  const { currency, unitName, getDistanceFigure, getEfficiencyFigure, formatCostsPerDistance } =
    useFormatter();
  const { data: totals } = useGetTripTotalsQuery({
    filter: { vehicleId: vehicle.id, ...getRecentPeriod(DAY_COUNT, Date.now()) },
    currency,
  });
  const efficiency = getEfficiencyFigure(totals?.efficiency, vehicle.efficiencyUnit);

  return (
    <HeroCard>
      <SecondaryText color="onHeaderVariant">Last {DAY_COUNT} days</SecondaryText>
      <FigureRow
        isOnHeader
        figures={[
          { label: 'Driven', ...getDistanceFigure(totals?.distance) },
          { label: efficiency.unit ?? 'Efficiency', value: efficiency.value },
          {
            label: `Per ${unitName}`,
            value: formatCostsPerDistance(totals?.costsPerDistance ?? []),
          },
        ]}
      />
    </HeroCard>
  );
}
