import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../../config/theme';

/** The navy block at the top of a HeroScreen. `header` spans its full width. */
export default function Hero({ header, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.hero, { backgroundColor: colors.header, paddingTop: insets.top }]}>
      <View style={[styles.decoration, { backgroundColor: colors.headerDecoration }]} />
      {header}
      <View style={[styles.content, !header && styles.contentWithoutHeader]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
    overflow: 'hidden',
  },
  decoration: {
    position: 'absolute',
    top: -110,
    right: -60,
    width: 220,
    height: 220,
    borderRadius: 110,
  },
  content: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.screen, gap: 14 },
  contentWithoutHeader: { paddingTop: 12 },
});
