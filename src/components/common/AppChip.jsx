import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import AppIcon from './AppIcon';
import AppText from './AppText';
import Touchable from './Touchable';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../config/theme';

/** A pill inside a full-size touch target. Other props, such as `role`, go to the target. */
export default function AppChip({ label, icon, trailingIcon, isSelected = false, ...props }) {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'onPrimaryContainer' : 'onSurface';
  const pillStyle = {
    backgroundColor: isSelected ? colors.primaryContainer : colors.background,
    borderColor: isSelected ? colors.primaryContainer : colors.outlineVariant,
  };

  return (
    <Touchable style={styles.target} {...props}>
      <View style={[styles.pill, pillStyle]}>
        {icon && <AppIcon name={icon} size={16} color={contentColor} />}
        <AppText variant="labelMedium" color={contentColor} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <AppIcon name={trailingIcon} size={18} color={contentColor} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, maxWidth: 220, flexShrink: 1, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  label: { flexShrink: 1 },
});
