import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import MapCanvas from './MapCanvas';
import useAdapters from '../../hooks/useAdapters';
import useTripMap from '../../hooks/useTripMap';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import Touchable from '../common/Touchable';

const HEIGHT = 190;

/** A still map of `trip` that opens a full one. Renders nothing without a map or a position. */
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
    <Card color="mapLand" style={styles.card}>
      <View style={styles.map} aria-hidden onLayout={event => setSize(event.nativeEvent.layout)}>
        {size && <MapCanvas size={size} isInteractive={false} onSelect={openMap} {...map} />}
      </View>
      <Touchable aria-label="Show on the map" style={styles.cover} onPress={openMap}>
        <IconTile icon="arrow-expand" size={32} isRound />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  cover: { position: 'absolute', inset: 0, padding: 10, alignItems: 'flex-end' },
  map: { height: HEIGHT, pointerEvents: 'none' },
});
