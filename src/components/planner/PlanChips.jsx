import { StyleSheet } from 'react-native';

import { SPACING } from '../../config/theme';
import useVehicles from '../../hooks/useVehicles';
import { getVehicleOptions } from '../../utils/vehicleText';
import AppChip from '../common/AppChip';
import SelectChip from '../common/SelectChip';
import FloatingChips from '../map/FloatingChips';

export default function PlanChips({ vehicle, assumptions, onVehicleChange, onAdjust }) {
  const { activeVehicles } = useVehicles();
  const label = `${assumptions.startPct}% · ${assumptions.reservePct}% reserve`;

  return (
    <FloatingChips style={styles.chips}>
      <AppChip
        label={label}
        aria-label={`Adjust the plan: ${label}`}
        icon="tune-variant"
        onPress={() => onAdjust()}
      />
      {activeVehicles.length > 1 && (
        <SelectChip
          title="Vehicle"
          options={getVehicleOptions(activeVehicles)}
          value={vehicle.id}
          isHighlighted={false}
          onChange={onVehicleChange}
        />
      )}
    </FloatingChips>
  );
}

const styles = StyleSheet.create({
  chips: { marginHorizontal: -SPACING.card, marginTop: -6 },
});
