import { StatusBar, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import IconTile from '../common/IconTile';

/** Continues the native launch screen while the database opens. */
export default function LaunchScreen() {
  const { colors } = useTheme();
  return (
    <View
      role="progressbar"
      aria-label="Opening Wattmile"
      style={[styles.screen, { backgroundColor: colors.header }]}
    >
      <StatusBar barStyle="light-content" />
      <IconTile icon="lightning-bolt" tone="accent" size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
