import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS } from '../../config/theme';
import AppText from '../common/AppText';

export const FIELD_HEIGHT = 54;
export const FIELD_PADDING = 14;

/**
 * The outline, label and message that every kind of field shares. The control inside carries the
 * accessible label. `error` replaces `hint`.
 */
export default function FieldFrame({ label, error, hint, isFocused = false, children }) {
  const { colors } = useTheme();
  const accentColor = (error && 'error') || (isFocused && 'primary');

  return (
    <View style={styles.field}>
      <View style={styles.frame}>
        {children}
        <View
          style={[
            styles.outline,
            accentColor && styles.accentOutline,
            { borderColor: colors[accentColor || 'outline'] },
          ]}
        />
        <AppText
          variant="labelSmall"
          color={accentColor || 'onSurfaceVariant'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          aria-hidden
          style={[styles.label, { backgroundColor: colors.background }]}
        >
          {label}
        </AppText>
      </View>
      {error || hint ? (
        <AppText
          variant="bodySmall"
          color={error ? 'error' : 'onSurfaceVariant'}
          role={error ? 'alert' : undefined}
          style={styles.message}
        >
          {error ?? hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: 6 },
  frame: { minHeight: FIELD_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  outline: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1,
    borderRadius: RADIUS.field,
    pointerEvents: 'none',
  },
  accentOutline: { borderWidth: 2 },
  label: {
    position: 'absolute',
    top: -8,
    left: FIELD_PADDING - 4,
    maxWidth: '90%',
    paddingHorizontal: 4,
    pointerEvents: 'none',
  },
  message: { marginTop: 4, marginHorizontal: FIELD_PADDING },
});
