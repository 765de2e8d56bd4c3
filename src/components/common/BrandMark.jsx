import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import IconTile from './IconTile';

export default function BrandMark({ color }) {
  return (
    <View style={styles.mark}>
      <IconTile icon="lightning-bolt" tone="accent" size={38} />
      <AppText variant="titleLarge" color={color}>
        Wattmile
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
