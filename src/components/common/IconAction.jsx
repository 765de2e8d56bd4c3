import { StyleSheet } from 'react-native';

import AppIcon from './AppIcon';
import Touchable from './Touchable';
import { TOUCH_TARGET_SIZE } from '../../config/theme';

export default function IconAction({ icon, label, color = 'onSurface', onPress }) {
  return (
    <Touchable aria-label={label} style={styles.button} onPress={() => onPress()}>
      <AppIcon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
