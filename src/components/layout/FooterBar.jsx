import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../config/theme';

const PADDING = 12;

/** Holds a screen's main action beneath its scrolling content, clear of the home bar. */
export default function FooterBar({ children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const footerStyle = {
    backgroundColor: colors.background,
    borderColor: colors.outlineVariant,
    paddingBottom: insets.bottom + PADDING,
  };
  return <View style={[styles.footer, footerStyle]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: SPACING.screen,
    paddingTop: PADDING,
    borderTopWidth: StyleSheet.hairlineWidth,
    gap: SPACING.gap,
  },
});
