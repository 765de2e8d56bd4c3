import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import MapCanvas from './MapCanvas';
import useAdapters from '../../hooks/useAdapters';
import useTripMap from '../../hooks/useTripMap';
import Card from '../common/Card';

const HEIGHT = 190;

/** A still map of `trip` that opens a full-screen one. Renders nothing without a map or a position. */
export default function MiniMap({ trip }) {
  const navigation = useNavigation();
  const { MapView } = useAdapters();
  const [size, setSize] = useState(null);
  const map = useTripMap(useMemo(() => ({ trips: [trip] }), [trip]));
  const openMap = () => navigation.navigate('TripMap', { tripId: trip.id });

  if (!MapView || map.focus.length === 0) {
    return null;
  }
  return (
    <Card color="mapLand" aria-label="Show on the map" style={styles.card} onPress={openMap}>
      <View style={styles.map} aria-hidden onLayout={event => setSize(event.nativeEvent.layout)}>
        {size && <MapCanvas size={size} isInteractive={false} onSelect={openMap} {...map} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  map: { height: HEIGHT, pointerEvents: 'none' },
});
