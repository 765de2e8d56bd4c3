import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, TAB_BAR_OVERLAP } from '../../config/theme';
import AppIcon from '../common/AppIcon';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';

const DISC_SIZE = 58;
const SLIDE_DURATION_MS = 200;

/** A round-topped tab bar whose active icon rises in a sliding disc. */
export default function TabBar({ state, descriptors, navigation, insets }) {
  const { colors, animation } = useTheme();
  const [tabWidth, setTabWidth] = useState(0);
  const [discIndex] = useState(() => new Animated.Value(state.index));
  const getIcon = route => descriptors[route.key].options.icon;

  useEffect(() => {
    const slide = Animated.timing(discIndex, {
      toValue: state.index,
      duration: SLIDE_DURATION_MS * animation.scale,
      useNativeDriver: true,
    });
    slide.start();
    return slide.stop;
  }, [animation.scale, discIndex, state.index]);

  function selectTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  const discStyle = {
    left: (tabWidth - DISC_SIZE) / 2,
    backgroundColor: colors.primary,
    borderColor: colors.surfaceVariant,
    transform: [{ translateX: Animated.multiply(discIndex, tabWidth) }],
  };

  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: colors.surfaceVariant, paddingBottom: insets.bottom }]}
      onLayout={({ nativeEvent }) => setTabWidth(nativeEvent.layout.width / state.routes.length)}
    >
      {state.routes.map((route, index) => (
        <Touchable
          key={route.key}
          role="tab"
          aria-selected={index === state.index}
          style={styles.tab}
          onPress={() => selectTab(route)}
        >
          <AppIcon name={getIcon(route)} color="onSurfaceVariant" />
          <AppText
            variant="labelSmall"
            color={index === state.index ? 'primary' : 'onSurfaceVariant'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.3}
            style={styles.label}
          >
            {route.name}
          </AppText>
        </Touchable>
      ))}
      {tabWidth > 0 && (
        <Animated.View style={[styles.disc, discStyle]} aria-hidden>
          <AppIcon name={getIcon(state.routes[state.index])} color="onPrimary" />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginTop: -TAB_BAR_OVERLAP,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  tab: { flex: 1, alignItems: 'center', paddingTop: 12, paddingBottom: 8, gap: 6 },
  label: { letterSpacing: -0.2 },
  disc: {
    position: 'absolute',
    top: -16,
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: DISC_SIZE / 2,
    borderWidth: 5,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
