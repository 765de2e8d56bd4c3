import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useListRecentTripsQuery } from '../../store/tripEndpoints';
import EmptyState from '../common/EmptyState';
import QueryView from '../common/QueryView';
import SectionHeader from '../common/SectionHeader';
import TextButton from '../common/TextButton';
import TripRow from '../trips/TripRow';

export default function RecentTrips() {
  const navigation = useNavigation();
  const query = useListRecentTripsQuery();
  const addPastTrip = () => navigation.navigate('PastTrip');

  function renderTrips(trips) {
    if (trips.length === 0) {
      return (
        <EmptyState
          icon="road-variant"
          title="No finished trips yet"
          message="End a trip to see what it cost."
          action={{ label: 'Add a past trip', icon: 'plus', tone: 'info', onPress: addPastTrip }}
        />
      );
    }
    return (
      <>
        <SectionHeader title="Recent trips">
          <TextButton label="See all" onPress={() => navigation.navigate('AllTrips')} />
        </SectionHeader>
        <View style={styles.list}>
          {trips.map(trip => (
            <TripRow key={trip.id} trip={trip} />
          ))}
          <TextButton label="Add a past trip" icon="plus" onPress={addPastTrip} />
        </View>
      </>
    );
  }

  return (
    <View>
      <QueryView query={query}>{renderTrips}</QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
});
