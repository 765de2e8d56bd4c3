import { useNavigation } from '@react-navigation/native';

import ActiveTripBanners from './ActiveTripBanners';
import RecentSummary from './RecentSummary';
import VehicleSwitcher from './VehicleSwitcher';
import useVehicles from '../../hooks/useVehicles';
import { useListActiveTripsQuery } from '../../store/tripEndpoints';
import AppButton from '../common/AppButton';
import Hero from '../layout/Hero';

export default function HomeHero() {
  const navigation = useNavigation();
  const { activeVehicles, defaultVehicle } = useVehicles();
  const { data: activeTrips = [] } = useListActiveTripsQuery();
  const idleVehicle = [defaultVehicle, ...activeVehicles].find(
    vehicle => !activeTrips.some(trip => trip.vehicleId === vehicle.id),
  );

  return (
    <Hero>
      <VehicleSwitcher vehicle={defaultVehicle} />
      <RecentSummary vehicle={defaultVehicle} />
      <ActiveTripBanners trips={activeTrips} />
      {idleVehicle && (
        <AppButton
          label="Start trip"
          icon="play"
          tone={activeTrips.length === 0 ? 'accent' : 'info'}
          onPress={() => navigation.navigate('StartTrip', { vehicleId: idleVehicle.id })}
        />
      )}
    </Hero>
  );
}
