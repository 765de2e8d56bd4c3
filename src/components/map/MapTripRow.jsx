import { listTripSites } from '../../domain/tripGeometry';
import useFormatter from '../../hooks/useFormatter';
import useVehicles from '../../hooks/useVehicles';
import { joinDetails } from '../../utils/text';
import { getTripTitle } from '../../utils/tripText';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';

export default function MapTripRow({ trip, onPress }) {
  const { formatDate, formatDistance } = useFormatter();
  const { vehicles, getVehicle } = useVehicles();
  const hasSites = listTripSites(trip).length > 0;

  return (
    <ListRow
      leading={<IconTile icon={hasSites ? 'map-marker-path' : 'map-marker-off-outline'} />}
      title={getTripTitle(trip)}
      subtitle={joinDetails(
        formatDate(trip.startAt),
        vehicles.length > 1 && getVehicle(trip.vehicleId).name,
        !hasSites && 'No position',
      )}
      value={formatDistance(trip.distance)}
      onPress={onPress}
    />
  );
}
