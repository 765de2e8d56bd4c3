import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import AppText from './AppText';
import { TOUCH_TARGET_SIZE } from '../../config/theme';

export default function SwitchRow({ label, value, onChange }) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <AppText style={styles.label} aria-hidden>
        {label}
      </AppText>
      <Switch
        accessibilityLabel={label}
        trackColor={{ false: colors.outline, true: colors.charge }}
        thumbColor={colors.onHeader}
        ios_backgroundColor={colors.outline}
        value={value}
        onValueChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
});
