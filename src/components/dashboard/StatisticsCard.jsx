import { useNavigation } from '@react-navigation/native';

import useFormatter from '../../hooks/useFormatter';
import { joinDetails } from '../../utils/text';
import { getTripTitle } from '../../utils/tripText';
import ChartCard from '../charts/ChartCard';
import FigureLine from '../charts/FigureLine';
import IconTile from '../common/IconTile';

export default function StatisticsCard({ dashboard, efficiencyUnit }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { trips, stops, vehicleId, period } = dashboard;
  const { longestTrip, mostEfficientTrip } = trips;
  const hasTrips = trips.totals.tripCount > 0;

  function describeTrip(trip) {
    return {
      subtitle: joinDetails(formatter.formatDate(trip.startAt), getTripTitle(trip)),
      onPress: () => navigation.navigate('TripDetail', { tripId: trip.id }),
    };
  }

  const lines = [
    hasTrips && {
      icon: 'road-variant',
      title: 'Trips',
      subtitle: `${formatter.formatDistance(trips.averageDistance)} on average`,
      value: formatter.formatNumber(trips.totals.tripCount),
      onPress: () => navigation.navigate('AllTrips', { vehicleId, period }),
    },
    longestTrip && {
      icon: 'map-marker-distance',
      title: 'Longest',
      value: formatter.formatDistance(longestTrip.distance),
      ...describeTrip(longestTrip),
    },
    mostEfficientTrip && {
      icon: 'leaf',
      title: 'Most efficient',
      value: formatter.formatEfficiency(mostEfficientTrip.efficiency, efficiencyUnit),
      ...describeTrip(mostEfficientTrip),
    },
    stops.totals.stopCount > 0 && {
      icon: 'timer-outline',
      title: 'Time charging',
      subtitle:
        stops.totals.timedStopCount > 0
          ? formatter.formatCount(stops.totals.timedStopCount, 'timed charge')
          : 'Add a duration to your charges',
      value: formatter.formatDuration(stops.totals.durationMs || null),
    },
  ];

  return (
    <ChartCard title={hasTrips ? 'Trip statistics' : 'Charging statistics'}>
      {lines.filter(Boolean).map(({ icon, ...line }) => (
        <FigureLine key={line.title} leading={<IconTile icon={icon} size={36} />} {...line} />
      ))}
    </ChartCard>
  );
}
