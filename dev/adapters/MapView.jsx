import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';

import Basemap from './map/Basemap';
import useMapGestures from './map/useMapGestures';
import { projectPosition } from '../../src/domain/mapCamera';

const IDLE_DELAY_MS = 120;

// The stand-in has no world map, so an empty map shows the demo region.
const REGION_CAMERA = { lat: 44.9, lng: -123, zoom: 7 };

/** Takes the props of src/native/MapView.jsx, and draws the demo region in place of Google Maps. */
export default function MapView(props) {
  const { padding, markers, lines, isInteractive, onPress } = props;
  const isEmpty = markers.length === 0 && props.camera.zoom < 2;
  const requestedCamera = isEmpty ? REGION_CAMERA : props.camera;
  const { colors } = useTheme();
  const [size, setSize] = useState(null);
  const [camera, setCamera] = useState(requestedCamera);
  const gestureProps = useMapGestures({ setCamera, onPress });

  useLayoutEffect(() => setCamera(requestedCamera), [requestedCamera]);

  const reportCamera = useEffectEvent(restingCamera => props.onCameraChange(restingCamera));
  useEffect(() => {
    const timer = setTimeout(() => reportCamera(camera), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera]);

  const center = projectPosition(camera, camera.zoom);

  function getScreenPoint(position) {
    const { x, y } = projectPosition(position, camera.zoom);
    return {
      x: x - center.x + size.width / 2,
      y: y - center.y + (size.height + padding.top - padding.bottom) / 2,
    };
  }

  /** Approximates the center and size of a pill that stands above its position, or of a disc. */
  function getMarkerArea(marker) {
    const { x, y } = getScreenPoint(marker);
    return marker.anchorY === 1
      ? { x, y: y - 20, width: 72, height: 24 }
      : { x, y, width: 28, height: 24 };
  }

  function buildPath(positions) {
    const points = positions.map(getScreenPoint);
    return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  }

  function renderMarker(marker) {
    const { x, y } = getScreenPoint(marker);
    const transform = [{ translateX: '-50%' }, { translateY: `${-100 * marker.anchorY}%` }];
    return (
      <Pressable
        key={marker.key}
        role="img"
        aria-label={marker.label}
        tabIndex={-1}
        style={[styles.marker, { left: x, top: y, zIndex: marker.zIndex, transform }]}
        onPress={marker.onPress}
      >
        {marker.content}
      </Pressable>
    );
  }

  return (
    <View
      testID="map"
      style={[StyleSheet.absoluteFill, styles.map, { backgroundColor: colors.mapLand }]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      {...(isInteractive && gestureProps)}
    >
      {size && (
        <Svg width={size.width} height={size.height} aria-hidden>
          <Basemap
            zoom={camera.zoom}
            markerAreas={markers.map(getMarkerArea)}
            getScreenPoint={getScreenPoint}
            buildPath={buildPath}
          />
          {lines.map(({ key, points, color, width, isDashed }) => (
            <Path
              key={key}
              d={buildPath(points)}
              fill="none"
              stroke={color}
              strokeWidth={width}
              strokeLinejoin="round"
              strokeDasharray={isDashed ? '7 7' : undefined}
            />
          ))}
        </Svg>
      )}
      {size && markers.map(renderMarker)}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'clip', userSelect: 'none', touchAction: 'none' },
  marker: { position: 'absolute', width: 'max-content' },
});
