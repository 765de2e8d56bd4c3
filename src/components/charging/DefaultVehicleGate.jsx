import { useNavigation } from '@react-navigation/native';

import useVehicles from '../../hooks/useVehicles';
import EmptyState from '../common/EmptyState';
import Screen from '../layout/Screen';
import ScreenHeader from '../layout/ScreenHeader';

/** Renders the screen `children(defaultVehicle)`, or asks for a vehicle while none is active. */
export default function DefaultVehicleGate({ title, children }) {
  const navigation = useNavigation();
  const { defaultVehicle } = useVehicles();

  if (defaultVehicle) {
    return children(defaultVehicle);
  }
  return (
    <Screen>
      <ScreenHeader title={title} />
      <EmptyState
        icon="car-electric"
        title="Add a vehicle first"
        message="Every charge belongs to a vehicle. All you need is its battery size."
        action={{
          label: 'Add vehicle',
          icon: 'plus',
          onPress: () => navigation.navigate('VehicleEdit'),
        }}
      />
    </Screen>
  );
}
