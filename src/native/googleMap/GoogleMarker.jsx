import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import { convertToCoordinate } from './coordinates';

/**
 * Google Maps shows a marker as a bitmap of its content. Tracking would redraw every bitmap on
 * every frame, so it is off, and the bitmap is drawn again once the content has a size.
 */
export default function GoogleMarker({ marker }) {
  const markerRef = useRef(null);
  const [layout, setLayout] = useState(null);

  useEffect(() => {
    if (!layout) {
      return undefined;
    }
    // The layout event precedes the mounting of the native views.
    const frameId = requestAnimationFrame(() => markerRef.current.redraw());
    return () => cancelAnimationFrame(frameId);
  }, [layout]);

  return (
    <Marker
      ref={markerRef}
      coordinate={convertToCoordinate(marker)}
      anchor={{ x: 0.5, y: marker.anchorY }}
      zIndex={marker.zIndex}
      accessibilityLabel={marker.label}
      tracksViewChanges={false}
      onPress={marker.onPress}
      stopPropagation
    >
      <View collapsable={false} onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}>
        {marker.content}
      </View>
    </Marker>
  );
}
