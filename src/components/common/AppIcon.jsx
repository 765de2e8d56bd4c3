import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';
import { useTheme } from 'react-native-paper';

/**
 * A decorative icon; the control around it carries the label.
 * `color` names a colour of the theme, or is the colour value that Paper passes.
 */
export default function AppIcon({ name, size = 24, color = 'onSurface' }) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color] ?? color}
      allowFontScaling={false}
      aria-hidden
    />
  );
}
