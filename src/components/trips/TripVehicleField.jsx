import { useFormContext, useFormState } from 'react-hook-form';

import { getChangesForReadings } from '../../domain/tripDrafts';
import useFeedback from '../../hooks/useFeedback';
import useVehicles from '../../hooks/useVehicles';
import { useLazyGetLatestReadingsQuery } from '../../store/vehicleEndpoints';
import { getVehicleOptions } from '../../utils/vehicleText';
import SelectField from '../form/SelectField';

/** Choosing a vehicle copies its battery size and, into a new trip, its latest readings. */
export default function TripVehicleField() {
  const { getValues, setValue } = useFormContext();
  const { defaultValues } = useFormState();
  const { runAction } = useFeedback();
  const { getVehicle, listVehiclesWith } = useVehicles();
  const [getLatestReadings] = useLazyGetLatestReadingsQuery();

  async function copyVehicleValues(vehicleId) {
    setValue('batteryKwh', getVehicle(vehicleId).batteryKwh);
    if (defaultValues.id === null) {
      const readings = await getLatestReadings({ vehicleId }).unwrap();
      const changes = getChangesForReadings(getValues(), readings);
      Object.entries(changes).forEach(([name, value]) => setValue(name, value));
    }
  }

  return (
    <SelectField
      name="vehicleId"
      label="Vehicle"
      options={getVehicleOptions(listVehiclesWith(defaultValues.vehicleId))}
      onEdit={vehicleId => runAction(() => copyVehicleValues(vehicleId))}
    />
  );
}
