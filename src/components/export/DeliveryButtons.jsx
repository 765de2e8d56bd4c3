import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import AppButton from '../common/AppButton';

/** Calls `onDeliver('share')` or `onDeliver('save')`. */
export default function DeliveryButtons({ saveLabel = 'Save file', isDisabled, onDeliver }) {
  return (
    <View style={styles.row}>
      <AppButton
        label="Share"
        icon="share-variant-outline"
        tone="info"
        isDisabled={isDisabled}
        style={styles.button}
        onPress={() => onDeliver('share')}
      />
      <AppButton
        label={saveLabel}
        icon="tray-arrow-down"
        tone="accent"
        isDisabled={isDisabled}
        style={styles.button}
        onPress={() => onDeliver('save')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  button: { flexGrow: 1, maxWidth: '100%' },
});
