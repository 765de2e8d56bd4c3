import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import AppText from './AppText';
import { TOUCH_TARGET_SIZE } from '../../config/theme';

export default function SwitchRow({ label, value, onChange }) {
  return (
    <View style={styles.row}>
      <AppText style={styles.label} aria-hidden>
        {label}
      </AppText>
      <Switch aria-label={label} value={value} onValueChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
});
