import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import AppText from './AppText';
import Touchable from './Touchable';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../config/theme';

/** A single choice among a few short `options`, which are `{ value, label }`. */
export default function SegmentedControl({ label, options, value, onChange }) {
  const { colors } = useTheme();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surface }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={styles.segment}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.pill, isSelected && { backgroundColor: colors.primary }]}>
              <AppText
                variant="labelLarge"
                color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.sheet },
  segment: { flex: 1, minHeight: TOUCH_TARGET_SIZE, padding: 4 },
  pill: { flexGrow: 1, justifyContent: 'center', borderRadius: RADIUS.sheet - 4 },
  label: { textAlign: 'center' },
});
