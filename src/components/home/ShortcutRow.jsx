import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import AppText from '../common/AppText';
import IconTile from '../common/IconTile';
import Touchable from '../common/Touchable';

const SHORTCUTS = [
  { label: 'Log charge', icon: 'ev-station', tone: 'success', routeName: 'StopEdit' },
  { label: 'Home charge', icon: 'home-lightning-bolt', tone: 'success', routeName: 'HomeCharge' },
  { label: 'Nearby', icon: 'map-marker-radius', routeName: 'Nearby' },
  { label: 'Plan route', icon: 'sign-direction', routeName: 'RoutePlanner' },
  { label: 'Vehicles', icon: 'car-electric', routeName: 'Vehicles' },
];

export default function ShortcutRow() {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ label, icon, tone, routeName }) => (
        <Touchable
          key={label}
          style={styles.shortcut}
          onPress={() => navigation.navigate(routeName)}
        >
          <IconTile icon={icon} tone={tone} size={50} />
          <AppText variant="labelSmall" maxFontSizeMultiplier={1.4} style={styles.label}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -8 },
  shortcut: { flex: 1, alignItems: 'center', gap: 6 },
  label: { marginHorizontal: 3, textAlign: 'center' },
});
