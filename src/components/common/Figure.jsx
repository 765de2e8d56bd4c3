import { Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import AppText from './AppText';

/** A prominent `value` with its `unit` set smaller. */
export default function Figure({ value, unit, variant = 'headlineMedium', color }) {
  // Android gives a line the height of its last span, so the unit repeats that of the value.
  const { lineHeight } = useTheme().fonts[variant];
  return (
    <AppText variant={variant} color={color} style={styles.value}>
      {value}
      {unit && (
        <AppText
          variant="labelMedium"
          color={color}
          style={Platform.OS === 'android' && { lineHeight }}
        >
          {` ${unit}`}
        </AppText>
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  value: { fontVariant: ['tabular-nums'] },
});
