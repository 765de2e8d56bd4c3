import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import PlanChips from './PlanChips';
import PlanDetails from './PlanDetails';
import RouteStationList from './RouteStationList';
import { getTripTitle } from '../../utils/tripText';
import AppButton from '../common/AppButton';
import Notice from '../common/Notice';
import SecondaryText from '../common/SecondaryText';
import SectionHeader from '../common/SectionHeader';
import FooterBar from '../layout/FooterBar';
import DataCredit from '../map/DataCredit';

/** For the device's own position, Start Trip takes a new fix and looks up its address. */
function createPrefill(origin, destination) {
  const [startAddress, endAddress] = [origin, destination].map(end =>
    end.isUnnamed ? null : end.name,
  );
  return {
    title: getTripTitle({ startAddress, endAddress }),
    ...(startAddress && { startAddress, startLat: origin.lat, startLng: origin.lng }),
  };
}

/** The plan and the chargers of a route. Without a `vehicle` there is no plan. */
export default function PlanSheet({ stations, onVehicleChange, ...details }) {
  const navigation = useNavigation();
  const { origin, destination, vehicle, plan, assumptions, onAdjust } = details;

  function startTrip() {
    navigation.navigate('StartTrip', {
      vehicleId: vehicle.id,
      prefill: { ...createPrefill(origin, destination), startBatteryPct: assumptions.startPct },
    });
  }

  function getMainAction() {
    if (!vehicle) {
      const addVehicle = () => navigation.navigate('VehicleEdit');
      return { label: 'Add vehicle', icon: 'plus', onPress: addVehicle };
    }
    if (!plan.gap) {
      return { label: 'Start this trip', icon: 'play', tone: 'accent', onPress: startTrip };
    }
    const hasPlugs = vehicle.connectors.length > 0;
    return hasPlugs && { label: 'Adjust the plan', icon: 'tune-variant', onPress: onAdjust };
  }

  const mainAction = getMainAction();
  const header = (
    <>
      {vehicle ? (
        <>
          <PlanChips {...{ vehicle, assumptions, onVehicleChange, onAdjust }} />
          <PlanDetails {...details} />
        </>
      ) : (
        <Notice
          icon="car-electric-outline"
          message="Add your vehicle to see the energy this takes and where to charge."
        />
      )}
      <DataCredit hasRoute />
      <SectionHeader title="Chargers on the way">
        <SecondaryText>{stations.length > 0 ? stations.length : 'None known'}</SecondaryText>
      </SectionHeader>
    </>
  );

  return (
    <>
      <View style={styles.list}>
        <RouteStationList stations={stations} header={header} />
      </View>
      {mainAction && (
        <FooterBar>
          <AppButton {...mainAction} />
        </FooterBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
