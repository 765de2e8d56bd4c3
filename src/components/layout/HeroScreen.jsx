import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Screen from './Screen';

/**
 * A screen whose scrolling content starts with a Hero. `children(scrollProps)` renders the scroll
 * view; once it has scrolled, a navy strip keeps the content out of the status bar.
 */
export default function HeroScreen({ children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollProps = {
    bounces: false,
    scrollEventThrottle: 32,
    onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0),
  };

  return (
    <Screen isUnderStatusBar hasDarkTop>
      {children(scrollProps)}
      {isScrolled && (
        <View style={[styles.strip, { height: insets.top, backgroundColor: colors.header }]} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', top: 0, left: 0, right: 0 },
});
