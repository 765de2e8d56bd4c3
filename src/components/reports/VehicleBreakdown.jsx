import { useState } from 'react';

import useVehicles from '../../hooks/useVehicles';
import Card from '../common/Card';
import RowContent from '../common/RowContent';
import TextButton from '../common/TextButton';

const COLLAPSED_ROW_COUNT = 4;

/** Each of `rows` has a `vehicleId` and RowContent's `subtitle`, `value` and `detail`. */
export default function VehicleBreakdown({ rows }) {
  const { vehicles, getVehicle } = useVehicles();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    vehicles.length > 1 && (
      <Card role="group" aria-label="By vehicle">
        {(isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)).map(({ vehicleId, ...row }) => (
          <RowContent key={vehicleId} title={getVehicle(vehicleId).name} {...row} />
        ))}
        {rows.length > COLLAPSED_ROW_COUNT && (
          <TextButton
            label={isExpanded ? 'Show fewer' : `Show all ${rows.length} vehicles`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Card>
    )
  );
}
