import { calculateRange, getSeasonMonths, getSeasonName } from '../../domain/seasons';
import { MIN_RELIABLE_TRIP_MILES } from '../../domain/statistics';
import useFormatter from '../../hooks/useFormatter';
import { getDeviceLocale, getRegion } from '../../utils/deviceLocale';
import { joinDetails } from '../../utils/text';
import ChartCard from '../charts/ChartCard';
import FigureLine from '../charts/FigureLine';
import MeterBar from '../charts/MeterBar';
import IconTile from '../common/IconTile';
import SecondaryText from '../common/SecondaryText';

const region = getRegion(getDeviceLocale());

const SEASON_LABELS = {
  winter: { title: 'Winter', icon: 'snowflake' },
  spring: { title: 'Spring', icon: 'flower-outline' },
  summer: { title: 'Summer', icon: 'white-balance-sunny' },
  fall: { title: 'Fall', icon: 'leaf-maple' },
};

export default function SeasonRangeCard({ vehicle: { batteryKwh, efficiencyUnit }, seasons }) {
  const formatter = useFormatter();
  const ranges = seasons.map(season => calculateRange(season.efficiency, batteryKwh));
  const longestRange = Math.max(...ranges);

  function renderSeason({ seasonIndex, tripCount, efficiency }, index) {
    const { title, icon } = SEASON_LABELS[getSeasonName(seasonIndex, region)];
    const months = getSeasonMonths(seasonIndex).map(month =>
      formatter.formatShortMonth(new Date(2000, month, 15)),
    );
    const range = ranges[index];
    return (
      <FigureLine
        key={title}
        leading={<IconTile icon={icon} size={36} />}
        title={title}
        subtitle={joinDetails(
          months.join('–'),
          tripCount > 0 ? formatter.formatCount(tripCount, 'trip') : 'No trips yet',
        )}
        value={formatter.formatRoundDistance(range)}
        detail={range !== null && formatter.formatEfficiency(efficiency, efficiencyUnit)}
      >
        {range !== null && <MeterBar fraction={range / longestRange} />}
      </FigureLine>
    );
  }

  return (
    <ChartCard title="Range by season">
      {seasons.map(renderSeason)}
      <SecondaryText>
        {`A full ${formatter.formatNumber(batteryKwh, 1)} kWh battery at your efficiency on trips of ${formatter.formatRoundDistance(MIN_RELIABLE_TRIP_MILES)} or more.`}
      </SecondaryText>
    </ChartCard>
  );
}
