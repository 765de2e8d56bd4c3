import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import useFormatter from '../../hooks/useFormatter';
import useMileageRate from '../../hooks/useMileageRate';
import useVehicles from '../../hooks/useVehicles';
import { joinDetails } from '../../utils/text';
import { getTripTitle } from '../../utils/tripText';
import AppIcon from '../common/AppIcon';
import ListRow from '../common/ListRow';
import SecondaryText from '../common/SecondaryText';

export default function MileageTripRow({ trip }) {
  const navigation = useNavigation();
  const { formatDate, formatDistance, formatOdometer } = useFormatter();
  const { formatClaim } = useMileageRate();
  const { vehicles, getVehicle } = useVehicles();
  const lines = [
    { icon: 'circle-outline', text: trip.startAddress ?? 'No start', odometer: trip.startOdometer },
    {
      icon: 'flag-checkered',
      text: trip.endAddress ?? 'No destination',
      odometer: trip.endOdometer,
    },
    trip.notes && { icon: 'note-text-outline', text: trip.notes },
  ].filter(Boolean);

  return (
    <ListRow
      title={getTripTitle(trip)}
      subtitle={joinDetails(
        formatDate(trip.startAt),
        vehicles.length > 1 && getVehicle(trip.vehicleId).name,
      )}
      value={formatDistance(trip.distance)}
      detail={formatClaim(trip.distance)}
      onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
    >
      <View style={styles.lines}>
        {lines.map(({ icon, text, odometer }) => (
          <View key={icon} style={styles.line}>
            <AppIcon name={icon} size={16} color="primary" />
            <SecondaryText numberOfLines={2} style={styles.text}>
              {text}
            </SecondaryText>
            {odometer !== undefined && (
              <SecondaryText style={styles.odometer}>{formatOdometer(odometer)}</SecondaryText>
            )}
          </View>
        ))}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 4 },
  line: { flexDirection: 'row', gap: 8 },
  text: { flex: 1 },
  odometer: { maxWidth: '45%', textAlign: 'right', fontVariant: ['tabular-nums'] },
});
