import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { sumBy } from '../../domain/arithmetic';
import useCurrentTime from '../../hooks/useCurrentTime';
import useDeleteTrip from '../../hooks/useDeleteTrip';
import useFormatter from '../../hooks/useFormatter';
import useVehicles from '../../hooks/useVehicles';
import { joinDetails } from '../../utils/text';
import { getTripTitle } from '../../utils/tripText';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import FigureRow from '../common/FigureRow';
import OverflowMenu from '../common/OverflowMenu';
import SecondaryText from '../common/SecondaryText';
import Hero from '../layout/Hero';
import HeroCard from '../layout/HeroCard';
import ScreenHeader from '../layout/ScreenHeader';

const CLOCK_INTERVAL_MS = 30000;

export default function ActiveTripHero({ trip }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { getVehicle } = useVehicles();
  const now = useCurrentTime(CLOCK_INTERVAL_MS);
  const discardTrip = useDeleteTrip(trip);
  const title = getTripTitle(trip);
  const lastOdometer = trip.stops.filter(stop => stop.odometer !== null).pop()?.odometer;

  const menuItems = [
    {
      label: 'Edit trip',
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('TripEdit', { tripId: trip.id }),
    },
    { label: 'Discard trip', icon: 'delete-outline', isDestructive: true, onPress: discardTrip },
  ];

  return (
    <Hero
      header={
        <ScreenHeader title={title} color="onHeader">
          <OverflowMenu title={title} items={menuItems} color="onHeader" />
        </ScreenHeader>
      }
    >
      <View style={styles.clock}>
        <Badge label="In progress" tone="accent" />
        <AppText variant="displayMedium" color="onHeader" style={styles.text}>
          {formatter.formatDuration(now - trip.startAt)}
        </AppText>
        <SecondaryText color="onHeaderVariant" style={styles.text}>
          {joinDetails(getVehicle(trip.vehicleId).name, formatter.formatSince(trip.startAt))}
        </SecondaryText>
      </View>
      <HeroCard>
        <FigureRow
          isOnHeader
          figures={[
            {
              label: 'To last stop',
              ...formatter.getDistanceFigure(lastOdometer - trip.startOdometer),
            },
            { label: 'Added', ...formatter.getEnergyFigure(sumBy(trip.stops, stop => stop.kwh)) },
            { label: 'Spent', value: formatter.formatAmounts(trip.costs) },
          ]}
        />
      </HeroCard>
    </Hero>
  );
}

const styles = StyleSheet.create({
  clock: { alignItems: 'center', gap: 4 },
  text: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
