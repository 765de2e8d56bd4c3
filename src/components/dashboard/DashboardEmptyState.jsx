import { useNavigation } from '@react-navigation/native';

import useVehicles from '../../hooks/useVehicles';
import EmptyState from '../common/EmptyState';

/** For a log, or the vehicle with `vehicleId`, that has no trip and no stop at all. */
export default function DashboardEmptyState({ vehicleId }) {
  const navigation = useNavigation();
  const { activeVehicles, defaultVehicle } = useVehicles();
  const vehicle = activeVehicles.find(({ id }) => id === vehicleId) ?? defaultVehicle;
  const action = vehicle
    ? {
        label: 'Start trip',
        icon: 'play',
        onPress: () => navigation.navigate('StartTrip', { vehicleId: vehicle.id }),
      }
    : { label: 'Add vehicle', icon: 'plus', onPress: () => navigation.navigate('VehicleEdit') };

  return (
    <EmptyState
      icon="chart-line"
      title="Log a trip to see trends"
      message="Your efficiency, your costs and what would lower them show here."
      action={action}
    />
  );
}
