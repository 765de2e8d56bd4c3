import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppButton from '../../components/common/AppButton';
import Notice from '../../components/common/Notice';
import SectionHeader from '../../components/common/SectionHeader';
import FieldRow from '../../components/form/FieldRow';
import FooterBar from '../../components/layout/FooterBar';
import HeroScreen from '../../components/layout/HeroScreen';
import ActiveTripHero from '../../components/trips/ActiveTripHero';
import CompletedTripView from '../../components/trips/CompletedTripView';
import TripLoader from '../../components/trips/TripLoader';
import TripTimeline from '../../components/trips/TripTimeline';
import { SPACING } from '../../config/theme';
import { selectIsOnline } from '../../store/connectivitySlice';

const OFFLINE_NOTICE = {
  tone: 'warning',
  icon: 'cloud-off-outline',
  message: 'You’re offline. Stops are saved on this phone, and addresses fill in later.',
};

const NO_STOPS_NOTICE = {
  icon: 'ev-station',
  message: 'Charging on the way? Add each stop, and it counts toward this trip’s cost.',
};

/** Params: `tripId`. */
export default function ActiveTripScreen({ navigation, route }) {
  const isOnline = useSelector(selectIsOnline);
  const { tripId } = route.params;

  function renderActiveTrip(trip, scrollProps) {
    const notice = isOnline ? trip.stops.length === 0 && NO_STOPS_NOTICE : OFFLINE_NOTICE;
    return (
      <>
        <TripTimeline
          trip={trip}
          header={
            <>
              <ActiveTripHero trip={trip} />
              <View style={styles.heading}>
                <SectionHeader title="So far" />
              </View>
            </>
          }
          footer={notice && <Notice {...notice} />}
          {...scrollProps}
        />
        <FooterBar>
          <FieldRow>
            <AppButton
              label="End trip"
              icon="flag-checkered"
              tone="info"
              onPress={() => navigation.navigate('EndTrip', { tripId })}
            />
            <AppButton
              label="Add stop"
              icon="plus"
              tone="accent"
              onPress={() => navigation.navigate('StopEdit', { tripId })}
            />
          </FieldRow>
        </FooterBar>
      </>
    );
  }

  // Another device can end the trip while this screen is open.
  return (
    <TripLoader title="Trip">
      {trip =>
        trip.status === 'active' ? (
          <HeroScreen>{scrollProps => renderActiveTrip(trip, scrollProps)}</HeroScreen>
        ) : (
          <CompletedTripView trip={trip} />
        )
      }
    </TripLoader>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.screen, paddingTop: 14, paddingBottom: 6 },
});
