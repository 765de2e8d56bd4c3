import { StyleSheet } from 'react-native';

import AppText from './AppText';

/** A prominent `value` with its `unit` set smaller. */
export default function Figure({ value, unit, variant = 'headlineMedium', color }) {
  return (
    <AppText variant={variant} color={color} style={styles.value}>
      {value}
      {unit && (
        <AppText variant="labelMedium" color={color}>
          {` ${unit}`}
        </AppText>
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  value: { fontVariant: ['tabular-nums'] },
});
