import { useNavigation } from '@react-navigation/native';

import useFormatter from '../../hooks/useFormatter';
import useIsNarrow from '../../hooks/useIsNarrow';
import useVehicles from '../../hooks/useVehicles';
import { joinDetails } from '../../utils/text';
import { getPurposeOption, getTripTitle } from '../../utils/tripText';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';

export default function TripRow({ trip }) {
  const navigation = useNavigation();
  const { formatDate, formatCount, formatDistance, formatEfficiency } = useFormatter();
  const { vehicles, getVehicle } = useVehicles();
  const isNarrow = useIsNarrow();
  const vehicle = getVehicle(trip.vehicleId);

  return (
    <ListRow
      leading={!isNarrow && <IconTile icon={getPurposeOption(trip.purpose).icon} />}
      title={getTripTitle(trip)}
      subtitle={joinDetails(
        formatDate(trip.startAt),
        vehicles.length > 1 && vehicle.name,
        trip.stopCount > 0 && formatCount(trip.stopCount, 'stop'),
      )}
      value={formatDistance(trip.distance)}
      detail={formatEfficiency(trip.efficiency, vehicle.efficiencyUnit)}
      onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
    />
  );
}
