import { useEffect, useState } from 'react';
import { Animated, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from './AppText';
import IconAction from './IconAction';
import { RADIUS, SPACING } from '../../config/theme';
import useModalPresence from '../../hooks/useModalPresence';

const MAX_HEIGHT_FRACTION = 0.85;
const SLIDE_DISTANCE = 80;
const SLIDE_DURATION_MS = 180;

/** Mount it only while it is open. It renders in a Portal, outside the screen's contexts. */
export default function BottomSheet({ title, onDismiss, children }) {
  const { colors, animation } = useTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE * animation.scale));

  useModalPresence();
  useEffect(() => {
    Keyboard.dismiss();
    const slide = Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      useNativeDriver: true,
    });
    slide.start();
    return slide.stop;
  }, [translateY]);

  // A percentage would resolve against the inner of the two views that Paper renders on iOS.
  const sheetStyle = {
    maxHeight: (windowHeight - insets.top) * MAX_HEIGHT_FRACTION,
    backgroundColor: colors.background,
    borderColor: colors.outlineVariant,
    paddingBottom: insets.bottom + 12,
    transform: [{ translateY }],
  };

  return (
    <Portal>
      <Modal
        visible
        overlayAccessibilityLabel="Dismiss"
        style={styles.overlay}
        onDismiss={onDismiss}
      >
        <Animated.View role="dialog" aria-label={title} style={[styles.sheet, sheetStyle]}>
          <View style={styles.header}>
            <AppText variant="titleLarge" role="heading" style={styles.title}>
              {title}
            </AppText>
            <IconAction icon="close" label="Close" onPress={onDismiss} />
          </View>
          {children}
        </Animated.View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    borderWidth: StyleSheet.hairlineWidth,
    paddingHorizontal: SPACING.screen,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -12, paddingVertical: 8 },
  title: { flex: 1 },
});
