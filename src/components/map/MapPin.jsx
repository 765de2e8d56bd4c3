import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, TONES, TOUCH_TARGET_SIZE } from '../../config/theme';
import useTone from '../../hooks/useTone';
import AppIcon from '../common/AppIcon';
import AppText from '../common/AppText';

// These are close to the map's own colours, so their outline carries the contrast.
const OUTLINED_TONES = ['info', 'success'];

const HALO_SIZE = 76;

/**
 * A disc that holds an `icon` or `text`, or a plain dot. With `hasPointer` it stands above its
 * position, and with `hasHalo` it shows from under other pins. The transparent frame widens the
 * touch target.
 */
export default function MapPin({
  tone,
  icon,
  text,
  hasPointer = false,
  hasHalo = false,
  isSmall = false,
  isSelected = false,
}) {
  const { colors } = useTheme();
  const { background } = useTone(tone);
  const contentColor = TONES[tone].content;
  const isOutlined = OUTLINED_TONES.includes(tone);
  const outlineColor = isOutlined ? colors[contentColor] : colors.background;
  const borderColor = isSelected ? colors.onSurface : outlineColor;

  return (
    <View style={[styles.frame, hasPointer && styles.pointerFrame, hasHalo && styles.haloFrame]}>
      {hasHalo && <View style={[styles.halo, { backgroundColor: background }]} />}
      {hasPointer && (
        <View
          style={[
            styles.pointer,
            { backgroundColor: isSelected || isOutlined ? borderColor : background },
          ]}
        />
      )}
      <View
        style={[
          styles.body,
          !icon && !text && styles.dot,
          text && styles.label,
          isOutlined && styles.outlined,
          isSmall && styles.small,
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
  pointerFrame: { justifyContent: 'flex-end', paddingBottom: 6 },
  haloFrame: { width: HALO_SIZE, height: HALO_SIZE },
  halo: { position: 'absolute', inset: 0, borderRadius: RADIUS.pill, opacity: 0.16 },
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
  outlined: { borderWidth: 1.5 },
  small: { minWidth: 11, minHeight: 11 },
  label: { paddingHorizontal: 7 },
  selected: { minWidth: 34, minHeight: 34, borderWidth: 3 },
  pointer: {
    position: 'absolute',
    bottom: 2,
    width: 10,
    height: 10,
    transform: [{ rotate: '45deg' }],
  },
});
