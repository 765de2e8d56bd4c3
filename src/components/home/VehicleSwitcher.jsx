import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import useFeedback from '../../hooks/useFeedback';
import useFormatter from '../../hooks/useFormatter';
import useVehicles from '../../hooks/useVehicles';
import {
  useGetLatestReadingsQuery,
  useSetDefaultVehicleMutation,
} from '../../store/vehicleEndpoints';
import { joinDetails } from '../../utils/text';
import { describeModel, getVehicleOptions } from '../../utils/vehicleText';
import AppButton from '../common/AppButton';
import AppIcon from '../common/AppIcon';
import AppText from '../common/AppText';
import OptionSheet from '../common/OptionSheet';
import SecondaryText from '../common/SecondaryText';
import Touchable from '../common/Touchable';

export default function VehicleSwitcher({ vehicle }) {
  const navigation = useNavigation();
  const { runAction } = useFeedback();
  const { formatDistance, formatNumber } = useFormatter();
  const { activeVehicles } = useVehicles();
  const [setDefaultVehicle] = useSetDefaultVehicleMutation();
  const { currentData: readings } = useGetLatestReadingsQuery({ vehicleId: vehicle.id });
  const [isOpen, setIsOpen] = useState(false);
  const model = describeModel(vehicle);
  const isModelWorthShowing = model !== '' && model !== vehicle.name;

  function addVehicle() {
    setIsOpen(false);
    navigation.navigate('VehicleEdit');
  }

  return (
    <>
      <Touchable accessibilityHint="Switches the default vehicle" onPress={() => setIsOpen(true)}>
        <SecondaryText color="onHeaderVariant">Default vehicle</SecondaryText>
        <View style={styles.nameRow}>
          <AppText variant="headlineLarge" color="onHeader" numberOfLines={2} style={styles.name}>
            {vehicle.name}
          </AppText>
          <AppIcon name="chevron-down" color="onHeader" />
        </View>
        <SecondaryText color="onHeaderVariant">
          {joinDetails(
            isModelWorthShowing ? model : `${formatNumber(vehicle.batteryKwh, 1)} kWh battery`,
            readings?.odometer && formatDistance(readings.odometer),
          )}
        </SecondaryText>
      </Touchable>
      {isOpen && (
        <OptionSheet
          title="Default vehicle"
          options={getVehicleOptions(activeVehicles)}
          value={vehicle.id}
          footer={
            <AppButton
              label="Add vehicle"
              icon="plus"
              tone="info"
              style={styles.addButton}
              onPress={addVehicle}
            />
          }
          onSelect={id => runAction(() => setDefaultVehicle(id).unwrap())}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  addButton: { marginTop: 12 },
});
