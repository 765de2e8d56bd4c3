import { Text, useTheme } from 'react-native-paper';

/** `color` names a colour of the theme. */
export default function AppText({ variant = 'bodyMedium', color = 'onSurface', style, ...props }) {
  const { colors } = useTheme();
  return <Text variant={variant} style={[{ color: colors[color] }, style]} {...props} />;
}
