import { useEffect, useState } from 'react';
import { Animated, Keyboard, StyleSheet, View } from 'react-native';
import { Modal, Portal, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from './AppText';
import IconAction from './IconAction';
import { RADIUS, SPACING } from '../../config/theme';

const SLIDE_DISTANCE = 80;
const SLIDE_DURATION_MS = 180;

/** Mount it only while it is open. It renders in a Portal, outside the screen's contexts. */
export default function BottomSheet({ title, onDismiss, children }) {
  const { colors, animation } = useTheme();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE * animation.scale));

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

  const sheetStyle = {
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
        contentContainerStyle={styles.container}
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
  container: { maxHeight: '85%' },
  sheet: {
    flexShrink: 1,
    borderWidth: StyleSheet.hairlineWidth,
    paddingHorizontal: SPACING.screen,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -12, paddingVertical: 8 },
  title: { flex: 1 },
});
