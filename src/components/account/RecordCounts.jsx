import useFormatter from '../../hooks/useFormatter';
import { useCountLiveRecordsQuery } from '../../store/syncEndpoints';
import FigureRow from '../common/FigureRow';
import SecondaryText from '../common/SecondaryText';
import HeroCard from '../layout/HeroCard';

const LABELS = { vehicles: 'Vehicles', trips: 'Trips', chargingStops: 'Charges' };

export default function RecordCounts() {
  const { formatNumber } = useFormatter();
  const { data: counts } = useCountLiveRecordsQuery();
  const figures = Object.entries(LABELS).map(([tableKey, label]) => ({
    label,
    value: formatNumber(counts?.[tableKey]),
  }));

  return (
    <HeroCard>
      <SecondaryText color="onHeaderVariant">On this phone</SecondaryText>
      <FigureRow isOnHeader figures={figures} />
    </HeroCard>
  );
}
