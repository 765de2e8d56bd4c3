import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, TONES, TOUCH_TARGET_SIZE } from '../../config/theme';
import useTone from '../../hooks/useTone';
import AppIcon from '../common/AppIcon';
import AppText from '../common/AppText';

const POINTER_SIZE = 6;

/**
 * A disc that holds an `icon` or `text`, or a plain dot. With `hasPointer` it stands above its
 * position. The transparent frame widens the touch target.
 */
export default function MapPin({ tone, icon, text, hasPointer = false, isSelected = false }) {
  const { colors } = useTheme();
  const { background } = useTone(tone);
  const contentColor = TONES[tone].content;
  const borderColor = isSelected ? colors.onSurface : colors.background;

  return (
    <View style={[styles.frame, hasPointer && styles.pointerFrame]}>
      <View
        style={[
          styles.body,
          !icon && !text && styles.dot,
          text && styles.label,
          isSelected && styles.selected,
          { backgroundColor: background, borderColor },
        ]}
      >
        {icon && <AppIcon name={icon} size={15} color={contentColor} />}
        {text && (
          <AppText variant="labelSmall" color={contentColor} allowFontScaling={false}>
            {text}
          </AppText>
        )}
      </View>
      {hasPointer && (
        <View
          style={[styles.pointer, { backgroundColor: isSelected ? borderColor : background }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minWidth: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pointerFrame: { justifyContent: 'flex-end', paddingBottom: 2 },
  body: {
    minWidth: 28,
    minHeight: 28,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { minWidth: 20, minHeight: 20, borderWidth: 3 },
  label: { paddingHorizontal: 7 },
  selected: { minWidth: 34, minHeight: 34, borderWidth: 3 },
  pointer: {
    width: POINTER_SIZE * 1.5,
    height: POINTER_SIZE * 1.5,
    marginTop: -POINTER_SIZE,
    transform: [{ rotate: '45deg' }],
  },
});
