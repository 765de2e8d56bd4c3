import { useEffect, useMemo, useState } from 'react';
import { Animated, PanResponder, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { FLOATING_SHADOW, RADIUS } from '../../config/theme';
import Touchable from '../common/Touchable';

const SLIDE_DURATION_MS = 200;
const DRAG_THRESHOLD = 8;

/** A sheet over the foot of a map. A swipe on its handle or `header`, or a tap, resizes it. */
export default function MapSheet({ heights, isExpanded, header, children, onExpandedChange }) {
  const { colors, animation } = useTheme();
  const targetHeight = isExpanded ? heights.expanded : heights.collapsed;
  const [height] = useState(() => new Animated.Value(targetHeight));

  useEffect(() => {
    const slide = Animated.timing(height, {
      toValue: targetHeight,
      duration: SLIDE_DURATION_MS * animation.scale,
      useNativeDriver: false,
    });
    slide.start();
    return slide.stop;
  }, [animation.scale, height, targetHeight]);

  const swipe = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
          Math.abs(dy) > Math.max(DRAG_THRESHOLD, Math.abs(dx)),
        onPanResponderMove: (_, { dy }) => dy !== 0 && onExpandedChange(dy < 0),
      }),
    [onExpandedChange],
  );

  return (
    <Animated.View style={[styles.sheet, { height, backgroundColor: colors.background }]}>
      <View {...swipe.panHandlers}>
        <Touchable
          aria-label={isExpanded ? 'Shrink the list' : 'Enlarge the list'}
          style={styles.handle}
          hitSlop={12}
          onPress={() => onExpandedChange(!isExpanded)}
        >
          <View style={[styles.grip, { backgroundColor: colors.outline }]} />
        </Touchable>
        {header}
      </View>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: FLOATING_SHADOW,
  },
  handle: { height: 24, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 40, height: 4, borderRadius: 2, opacity: 0.5 },
});
