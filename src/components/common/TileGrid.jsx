import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';

export default function TileGrid({ children }) {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.gap / 2 },
});
