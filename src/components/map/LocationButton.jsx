import { StyleSheet } from 'react-native';

import { TOUCH_TARGET_SIZE } from '../../config/theme';
import AppIcon from '../common/AppIcon';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';

/** Looks like a search field. It shows the name of `location`, or else `placeholder`. */
export default function LocationButton({ label, icon, location, placeholder, style, onPress }) {
  const text = location?.name ?? placeholder;
  return (
    <Touchable
      aria-label={label ? `${label}: ${text}` : text}
      style={[styles.button, style]}
      onPress={() => onPress()}
    >
      <AppIcon name={icon} size={20} color="primary" />
      <AppText
        variant="titleSmall"
        color={location ? 'onSurface' : 'onSurfaceVariant'}
        numberOfLines={1}
        style={styles.text}
      >
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  text: { flex: 1 },
});
