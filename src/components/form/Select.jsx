import { StyleSheet } from 'react-native';

import FieldFrame, { FIELD_HEIGHT, FIELD_PADDING } from './FieldFrame';
import PickerTrigger from './PickerTrigger';
import AppIcon from '../common/AppIcon';
import AppText from '../common/AppText';

/** A picker that looks like the other fields. `options` must hold `value`. */
export default function Select({ label, error, hint, options, value, trailing, onChange }) {
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <PickerTrigger
        label={label}
        options={options}
        value={value}
        style={styles.trigger}
        onChange={onChange}
      >
        <AppText variant="bodyLarge" numberOfLines={1} style={styles.value}>
          {options.find(option => option.value === value)?.label}
        </AppText>
        <AppIcon name="menu-down" color="onSurfaceVariant" />
      </PickerTrigger>
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  trigger: { flex: 1, minHeight: FIELD_HEIGHT, paddingLeft: FIELD_PADDING, paddingRight: 10 },
  value: { flex: 1 },
});
