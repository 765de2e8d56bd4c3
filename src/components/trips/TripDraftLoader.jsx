import useSettings from '../../hooks/useSettings';
import useVehicles from '../../hooks/useVehicles';
import { useGetLatestReadingsQuery } from '../../store/vehicleEndpoints';
import RecordLoader from '../layout/RecordLoader';

/** Renders `children(context)` with what a trip draft needs, for `vehicleId` or the default. */
export default function TripDraftLoader({ title, vehicleId, children }) {
  const settings = useSettings();
  const { defaultVehicle, getVehicle } = useVehicles();
  const vehicle = vehicleId ? getVehicle(vehicleId) : defaultVehicle;
  const query = useGetLatestReadingsQuery({ vehicleId: vehicle.id });

  return (
    <RecordLoader title={title} query={query}>
      {readings => children({ vehicle, readings, settings, now: Date.now() })}
    </RecordLoader>
  );
}
