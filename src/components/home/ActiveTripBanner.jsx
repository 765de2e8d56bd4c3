import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import useFormatter from '../../hooks/useFormatter';
import useVehicles from '../../hooks/useVehicles';
import { joinDetails } from '../../utils/text';
import AppIcon from '../common/AppIcon';
import AppText from '../common/AppText';
import Card from '../common/Card';

export default function ActiveTripBanner({ trip }) {
  const navigation = useNavigation();
  const { formatSince } = useFormatter();
  const { getVehicle } = useVehicles();

  return (
    <Card
      color="tertiary"
      style={styles.banner}
      onPress={() => navigation.navigate('ActiveTrip', { tripId: trip.id })}
    >
      <AppIcon name="navigation-variant" color="onTertiary" />
      <View style={styles.text}>
        <AppText variant="titleMedium" color="onTertiary">
          Trip in progress
        </AppText>
        <AppText variant="bodySmall" color="onTertiary" numberOfLines={2}>
          {joinDetails(trip.title, getVehicle(trip.vehicleId).name, formatSince(trip.startAt))}
        </AppText>
      </View>
      <AppIcon name="chevron-right" color="onTertiary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  text: { flex: 1 },
});
