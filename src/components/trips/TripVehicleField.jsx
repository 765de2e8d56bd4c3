import { useFormContext, useFormState } from 'react-hook-form';

import useFeedback from '../../hooks/useFeedback';
import useVehicles from '../../hooks/useVehicles';
import { useLazyGetLatestReadingsQuery } from '../../store/vehicleEndpoints';
import { getVehicleOptions } from '../../utils/vehicleText';
import SelectField from '../form/SelectField';

/** Choosing a vehicle copies its battery size and, into a new trip, its latest readings. */
export default function TripVehicleField() {
  const { setValue } = useFormContext();
  const { defaultValues } = useFormState();
  const { runAction } = useFeedback();
  const { getVehicle, listVehiclesWith } = useVehicles();
  const [getLatestReadings] = useLazyGetLatestReadingsQuery();

  async function copyVehicleValues(vehicleId) {
    setValue('batteryKwh', getVehicle(vehicleId).batteryKwh);
    if (defaultValues.id === null) {
      const readings = await getLatestReadings({ vehicleId }).unwrap();
      setValue('startOdometer', readings.odometer);
      setValue('startBatteryPct', readings.batteryPct);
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
