import { useIsFocused } from '@react-navigation/native';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * The root of every screen. It keeps content below the status bar, unless `isUnderStatusBar`.
 * `hasDarkTop` asks for light status bar icons.
 */
export default function Screen({ isUnderStatusBar = false, hasDarkTop = false, children }) {
  const { colors, dark } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const screenStyle = {
    backgroundColor: colors.background,
    paddingTop: isUnderStatusBar ? 0 : insets.top,
  };

  return (
    <View style={[styles.screen, screenStyle]}>
      {isFocused && <StatusBar barStyle={dark || hasDarkTop ? 'light-content' : 'dark-content'} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
