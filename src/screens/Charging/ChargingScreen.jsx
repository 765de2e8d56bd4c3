import StopList from '../../components/charging/StopList';
import FloatingButton, { FLOATING_BUTTON_CLEARANCE } from '../../components/common/FloatingButton';
import IconAction from '../../components/common/IconAction';
import Screen from '../../components/layout/Screen';
import TabHeader from '../../components/layout/TabHeader';
import useListFilter from '../../hooks/useListFilter';
import useVehicles from '../../hooks/useVehicles';

export default function ChargingScreen({ navigation }) {
  const listFilter = useListFilter();
  const { defaultVehicle } = useVehicles();
  const mainAction = defaultVehicle
    ? { label: 'Log charge', onPress: () => navigation.navigate('StopEdit') }
    : { label: 'Add vehicle', onPress: () => navigation.navigate('VehicleEdit') };

  return (
    <Screen>
      <TabHeader title="Charging">
        <IconAction icon="magnify" label="Search" onPress={() => listFilter.setSearchText('')} />
        <IconAction
          icon="map-marker-radius"
          label="Nearby chargers"
          onPress={() => navigation.navigate('Nearby')}
        />
      </TabHeader>
      <StopList listFilter={listFilter} bottomClearance={FLOATING_BUTTON_CLEARANCE} />
      <FloatingButton icon="plus" {...mainAction} />
    </Screen>
  );
}
