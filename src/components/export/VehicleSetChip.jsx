import { useState } from 'react';

import VehicleSetSheet from './VehicleSetSheet';
import useFormatter from '../../hooks/useFormatter';
import useVehicles from '../../hooks/useVehicles';
import AppChip from '../common/AppChip';

/** `value` is a list of vehicle ids, or null for all. Renders nothing for a single vehicle. */
export default function VehicleSetChip({ value, onChange }) {
  const { vehicles, getVehicle } = useVehicles();
  const { formatCount } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);

  function getLabel() {
    if (value === null) {
      return 'All vehicles';
    }
    return value.length === 1 ? getVehicle(value[0]).name : formatCount(value.length, 'vehicle');
  }

  return (
    vehicles.length > 1 && (
      <>
        <AppChip
          label={getLabel()}
          aria-label={`Vehicles: ${getLabel()}`}
          trailingIcon="menu-down"
          isSelected={value !== null}
          onPress={() => setIsOpen(true)}
        />
        {isOpen && (
          <VehicleSetSheet
            vehicles={vehicles}
            value={value}
            onSelect={onChange}
            onDismiss={() => setIsOpen(false)}
          />
        )}
      </>
    )
  );
}
