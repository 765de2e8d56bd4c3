import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import MapCanvas from './MapCanvas';
import MapSheet from './MapSheet';
import MapUnavailable, { MAP_UNAVAILABLE_HEIGHT } from './MapUnavailable';
import { RADIUS, SPACING } from '../../config/theme';
import useAdapters from '../../hooks/useAdapters';
import Screen from '../layout/Screen';

const MIN_SHEET_HEIGHT = 250;

/**
 * A screen that is a map, with `controls` floating over its top and a sheet over its foot.
 * `map` holds MapCanvas's props. The sheet takes `sheetRatio` of the height until it is enlarged,
 * and holds `sheetHeader` and `children`.
 */
export default function MapLayout({ map, controls, sheetRatio, sheetHeader, children }) {
  const { MapView } = useAdapters();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [{ width, height }, setFrame] = useState(useSafeAreaFrame());
  const [controlsHeight, setControlsHeight] = useState(0);
  const [isExpanded, setIsExpanded] = useState(false);

  // A new subject, such as a trip chosen from the enlarged list, needs the map in view.
  const [shownFocus, setShownFocus] = useState(map.focus);
  if (shownFocus !== map.focus) {
    setShownFocus(map.focus);
    setIsExpanded(false);
  }

  const top = insets.top + controlsHeight;
  const heights = {
    collapsed: MapView
      ? Math.max(height * sheetRatio, MIN_SHEET_HEIGHT)
      : height - top - MAP_UNAVAILABLE_HEIGHT,
    expanded: height - top - SPACING.gap,
  };
  // The map continues behind the sheet's rounded corners.
  const mapHeight = height - heights.collapsed + RADIUS.sheet;
  const size = useMemo(() => ({ width, height: mapHeight }), [mapHeight, width]);
  const padding = useMemo(() => ({ top, bottom: RADIUS.sheet }), [top]);

  return (
    <Screen isUnderStatusBar>
      <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
        <View style={[styles.map, { height: mapHeight, backgroundColor: colors.mapLand }]}>
          {MapView ? (
            <MapCanvas size={size} padding={padding} {...map} />
          ) : (
            <MapUnavailable padding={padding} />
          )}
        </View>
        <View
          style={[styles.controls, { top: insets.top }]}
          onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}
        >
          {controls}
        </View>
        <MapSheet
          heights={heights}
          isExpanded={isExpanded}
          header={sheetHeader}
          onExpandedChange={setIsExpanded}
        >
          {children}
        </MapSheet>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  map: { overflow: 'hidden' },
  controls: { position: 'absolute', left: 0, right: 0, paddingTop: 8, pointerEvents: 'box-none' },
});
