import useVehicles from '../../hooks/useVehicles';
import { getVehicleOptions } from '../../utils/vehicleText';
import SelectChip from '../common/SelectChip';

/** `value` is a vehicle id, or null for all vehicles. Renders nothing for a single vehicle. */
export default function VehicleFilterChip(props) {
  const { vehicles } = useVehicles();
  const options = [{ value: null, label: 'All vehicles' }, ...getVehicleOptions(vehicles)];
  return vehicles.length > 1 && <SelectChip title="Vehicle" options={options} {...props} />;
}
