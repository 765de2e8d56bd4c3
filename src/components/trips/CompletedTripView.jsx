import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import TripSummary from './TripSummary';
import TripTimeline from './TripTimeline';
import { SPACING } from '../../config/theme';
import useDeleteTrip from '../../hooks/useDeleteTrip';
import useVehicles from '../../hooks/useVehicles';
import { getTripTitle } from '../../utils/tripText';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconAction from '../common/IconAction';
import OverflowMenu from '../common/OverflowMenu';
import SecondaryText from '../common/SecondaryText';
import Screen from '../layout/Screen';
import ScreenHeader from '../layout/ScreenHeader';
import MiniMap from '../map/MiniMap';

export default function CompletedTripView({ trip }) {
  const navigation = useNavigation();
  const { activeVehicles } = useVehicles();
  const deleteTrip = useDeleteTrip(trip);
  const title = getTripTitle(trip);

  const menuItems = [
    activeVehicles.some(vehicle => vehicle.id === trip.vehicleId) && {
      label: 'Repeat trip',
      icon: 'repeat',
      onPress: () => navigation.navigate('PastTrip', { repeatedTrip: trip }),
    },
    {
      label: 'Add a charging stop',
      icon: 'ev-station',
      onPress: () => navigation.navigate('StopEdit', { tripId: trip.id }),
    },
    { label: 'Delete trip', icon: 'delete-outline', isDestructive: true, onPress: deleteTrip },
  ];

  return (
    <Screen>
      <ScreenHeader title={title}>
        <IconAction
          icon="pencil-outline"
          label="Edit trip"
          onPress={() => navigation.navigate('TripEdit', { tripId: trip.id })}
        />
        <OverflowMenu title={title} items={menuItems} />
      </ScreenHeader>
      <TripTimeline
        trip={trip}
        header={
          <View style={styles.header}>
            <MiniMap trip={trip} />
            <TripSummary trip={trip} />
          </View>
        }
        footer={
          trip.notes && (
            <Card style={styles.notes}>
              <SecondaryText>Notes</SecondaryText>
              <AppText selectable>{trip.notes}</AppText>
            </Card>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.screen, gap: 12 },
  notes: { gap: 2 },
});
