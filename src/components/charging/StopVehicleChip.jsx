import { StyleSheet, View } from 'react-native';

import useVehicles from '../../hooks/useVehicles';
import { getVehicleOptions } from '../../utils/vehicleText';
import SelectChip from '../common/SelectChip';

/** Another vehicle takes the stop off its trip. `onEdit(vehicleId)` runs after each change. */
export default function StopVehicleChip({ form, onEdit }) {
  const { stop, initialDraft, setValues, updateEstimate } = form;
  const { listVehiclesWith } = useVehicles();

  function changeVehicle(vehicleId) {
    if (vehicleId !== stop.vehicleId) {
      setValues({ vehicleId, tripId: null, isTripAutomatic: stop.id === null });
      updateEstimate();
      onEdit?.(vehicleId);
    }
  }

  return (
    <View style={styles.container}>
      <SelectChip
        title="Vehicle"
        options={getVehicleOptions(listVehiclesWith(initialDraft.vehicleId))}
        value={stop.vehicleId}
        isHighlighted={false}
        onChange={changeVehicle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, marginRight: 12 },
});
