import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import IconAction from '../common/IconAction';
import FloatingCard from '../map/FloatingCard';
import LocationButton from '../map/LocationButton';

/** `onSearch` gets 'origin' or 'destination'. */
export default function RouteEndsCard({ origin, destination, onSearch, onSwap }) {
  const navigation = useNavigation();
  const hasBothEnds = Boolean(origin && destination);

  return (
    <FloatingCard>
      <IconAction icon="arrow-left" label="Back" onPress={navigation.goBack} />
      <View style={[styles.ends, !hasBothEnds && styles.endsWithoutSwap]}>
        <LocationButton
          label="From"
          icon="circle-outline"
          location={origin}
          placeholder="Starting point"
          onPress={() => onSearch('origin')}
        />
        <Divider />
        <LocationButton
          label="To"
          icon="map-marker"
          location={destination}
          placeholder="Destination"
          onPress={() => onSearch('destination')}
        />
      </View>
      {hasBothEnds && (
        <IconAction icon="swap-vertical" label="Swap start and destination" onPress={onSwap} />
      )}
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  ends: { flex: 1 },
  endsWithoutSwap: { marginRight: 16 },
});
