import { useWatch } from 'react-hook-form';

import useVehicles from '../../hooks/useVehicles';
import { getVehicleOptions } from '../../utils/vehicleText';
import SectionHeader from '../common/SectionHeader';
import NumberField from '../form/NumberField';
import SelectField from '../form/SelectField';
import TextField from '../form/TextField';

const NEW_VEHICLE_OPTION = { value: null, label: 'Add a new vehicle' };

/** Asks which vehicle a `reference` of the file means. `name` is the answer's path in the form. */
export default function VehicleQuestion({ name, reference, isOnlyReference }) {
  const { activeVehicles } = useVehicles();
  const vehicleId = useWatch({ name: `${name}.vehicleId` });
  const fileName = reference.name ?? (reference.vin && `VIN ${reference.vin}`);

  return (
    <>
      <SectionHeader
        title={fileName ?? (isOnlyReference ? 'Your vehicle' : 'Rows with no vehicle')}
      />
      {activeVehicles.length > 0 && (
        <SelectField
          name={`${name}.vehicleId`}
          label="Vehicle"
          options={[NEW_VEHICLE_OPTION, ...getVehicleOptions(activeVehicles)]}
        />
      )}
      {vehicleId === null && (
        <NumberField
          name={`${name}.batteryKwh`}
          label="Battery size"
          unit="kWh"
          hint="The import adds this vehicle."
        />
      )}
      {vehicleId === null && !reference.name && (
        <TextField name={`${name}.name`} label="Name" placeholder="My EV" autoCapitalize="words" />
      )}
    </>
  );
}
