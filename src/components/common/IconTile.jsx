import { StyleSheet, View } from 'react-native';

import AppIcon from './AppIcon';
import AppText from './AppText';
import { RADIUS, TONES } from '../../config/theme';
import useTone from '../../hooks/useTone';

/** A tinted square, or circle, that holds an `icon` or a short `monogram`. */
export default function IconTile({ icon, monogram, tone = 'info', size = 44, isRound = false }) {
  const { background } = useTone(tone);
  const shape = { width: size, height: size, borderRadius: isRound ? size / 2 : RADIUS.field };

  return (
    <View style={[styles.tile, shape, { backgroundColor: background }]} aria-hidden>
      {icon ? (
        <AppIcon name={icon} size={Math.round(size / 2)} color={TONES[tone].content} />
      ) : (
        <AppText variant="labelLarge" color={TONES[tone].content} allowFontScaling={false}>
          {monogram}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
