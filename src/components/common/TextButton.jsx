import { StyleSheet } from 'react-native';

import AppIcon from './AppIcon';
import AppText from './AppText';
import Touchable from './Touchable';
import { TOUCH_TARGET_SIZE } from '../../config/theme';

export default function TextButton({ label, icon, color = 'primary', style, onPress, ...props }) {
  return (
    <Touchable style={[styles.button, style]} onPress={() => onPress()} {...props}>
      {icon && <AppIcon name={icon} size={20} color={color} />}
      <AppText variant="labelLarge" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
});
