import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import AppIcon from './AppIcon';
import AppText from './AppText';
import Touchable from './Touchable';
import { RADIUS, TONES, TOUCH_TARGET_SIZE } from '../../config/theme';

const DISABLED_TONE = { background: 'surfaceDisabled', content: 'onSurfaceDisabled' };

/** A filled button. Unlike Paper's, its label wraps at large font scales. */
export default function AppButton({
  label,
  icon,
  tone = 'primary',
  isLoading = false,
  isDisabled = false,
  style,
  onPress,
}) {
  const { colors } = useTheme();
  const { background, content } = isDisabled ? DISABLED_TONE : TONES[tone];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      onPress={() => onPress()}
    >
      {isLoading && <ActivityIndicator color={colors[content]} aria-hidden />}
      {!isLoading && icon && <AppIcon name={icon} size={22} color={content} />}
      <AppText variant="titleMedium" color={content} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE + 4,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
