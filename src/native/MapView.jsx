import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { useTheme } from 'react-native-paper';

import { convertToNativeCamera } from './googleMap/coordinates';
import GoogleLine from './googleMap/GoogleLine';
import GoogleMarker from './googleMap/GoogleMarker';
import { createMapStyle } from './googleMap/mapStyle';
import { hasMapsKey } from '../config/environment';
import { MAX_ZOOM, MIN_ZOOM } from '../domain/mapCamera';

const CAMERA_DURATION_MS = 350;

/**
 * Fills its parent.
 *
 * - `camera` is `{ lat, lng, zoom }`. The map moves there whenever it gets a new object, and
 *   reports where it comes to rest, after a gesture too, to `onCameraChange(camera)`.
 * - `padding` is the `{ top, bottom }` that other views cover. The camera centers on the rest.
 * - `markers` are `{ key, lat, lng, label, anchorY, zIndex, content, onPress }`. `content` is drawn
 *   once for each `key`, so the key must change when the content does.
 * - `lines` are `{ key, points, color, width, isDashed }`.
 * - `isVisible` is false while another screen covers the map.
 */
function MapView({
  camera,
  padding,
  markers,
  lines,
  isInteractive,
  isVisible,
  onCameraChange,
  onPress,
}) {
  const { colors, animation } = useTheme();
  const mapRef = useRef(null);
  const latestCameraRef = useRef(camera);
  const [initialCamera] = useState(() => convertToNativeCamera(camera));
  const [isReady, setIsReady] = useState(false);
  const [lineZoom, setLineZoom] = useState(Math.round(camera.zoom));

  useEffect(() => {
    latestCameraRef.current = camera;
    if (!isReady) {
      return;
    }
    if (animation.scale === 0) {
      mapRef.current.setCamera(convertToNativeCamera(camera));
    } else {
      mapRef.current.animateCamera(convertToNativeCamera(camera), { duration: CAMERA_DURATION_MS });
    }
  }, [animation.scale, camera, isReady]);

  // The event carries a region, which has no zoom.
  async function reportCamera() {
    const { center, zoom } = await mapRef.current.getCamera();
    setLineZoom(Math.round(zoom));
    latestCameraRef.current = { lat: center.latitude, lng: center.longitude, zoom };
    onCameraChange(latestCameraRef.current);
  }

  // Android recreates a map that was covered from its saved state, which lacks any later move.
  function restoreCamera() {
    mapRef.current.setCamera(convertToNativeCamera(latestCameraRef.current));
  }

  // On Android, a map that is covered before it is ready never draws its markers or lines.
  if (!isReady && !isVisible) {
    return null;
  }

  return (
    <NativeMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={createMapStyle(colors)}
      initialCamera={initialCamera}
      mapPadding={{ left: 0, right: 0, ...padding }}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsIndoors={false}
      moveOnMarkerPress={false}
      onMapReady={isReady ? restoreCamera : () => setIsReady(true)}
      // getCamera() rejects until the map is ready.
      onRegionChangeComplete={isReady ? reportCamera : undefined}
      onPress={() => onPress()}
    >
      {lines.map(line => (
        <GoogleLine key={line.key} line={line} zoom={line.isDashed ? lineZoom : null} />
      ))}
      {markers.map(marker => (
        <GoogleMarker key={marker.key} marker={marker} />
      ))}
    </NativeMapView>
  );
}

// Google Maps crashes natively without a key, so such a build has no map component.
export default hasMapsKey ? MapView : null;
