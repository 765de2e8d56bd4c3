import { StyleSheet } from 'react-native';

import useVehicles from '../../hooks/useVehicles';
import { getVehicleOptions } from '../../utils/vehicleText';
import AppChip from '../common/AppChip';
import ChipRow from '../common/ChipRow';
import SelectChip from '../common/SelectChip';

export default function PlanChips({ vehicle, assumptions, onVehicleChange, onAdjust }) {
  const { activeVehicles } = useVehicles();
  const label = `${assumptions.startPct}% · ${assumptions.reservePct}% reserve`;

  return (
    <ChipRow style={styles.chips}>
      {activeVehicles.length > 1 && (
        <SelectChip
          title="Vehicle"
          options={getVehicleOptions(activeVehicles)}
          value={vehicle.id}
          isHighlighted={false}
          onChange={onVehicleChange}
        />
      )}
      <AppChip
        label={label}
        aria-label={`Adjust the plan: ${label}`}
        icon="tune-variant"
        onPress={() => onAdjust()}
      />
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  chips: { flexWrap: 'nowrap', marginTop: -4 },
});
