import { useState } from 'react';

import { CONNECTORS } from '../../domain/recordFields';
import useFeedback from '../../hooks/useFeedback';
import { useUpdateVehicleMutation } from '../../store/vehicleEndpoints';
import AppButton from '../common/AppButton';
import Card from '../common/Card';
import RowContent from '../common/RowContent';
import MultiSelectChips from '../form/MultiSelectChips';

/** Stores the answer on `vehicle`, so it is asked once. */
export default function PlugQuestion({ vehicle }) {
  const [connectors, setConnectors] = useState([]);
  const { runAction } = useFeedback();
  const [updateVehicle, { isLoading }] = useUpdateVehicleMutation();

  return (
    <Card>
      <RowContent
        title={`Which plugs can ${vehicle.name} use?`}
        subtitle="This route needs a charge. Count your adapters too."
      />
      <MultiSelectChips
        label="Plugs"
        options={CONNECTORS}
        values={connectors}
        onChange={setConnectors}
      />
      <AppButton
        label="Save plugs"
        isDisabled={connectors.length === 0}
        isLoading={isLoading}
        onPress={() => runAction(() => updateVehicle({ id: vehicle.id, connectors }).unwrap())}
      />
    </Card>
  );
}
