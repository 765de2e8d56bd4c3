import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import SecondaryText from './SecondaryText';

/** The part of the battery that a charge filled. Renders nothing unless both levels are known. */
export default function BatteryBar({ startPct, endPct }) {
  const { colors } = useTheme();
  if (startPct === null || endPct === null) {
    return null;
  }
  const fillStyle = {
    marginLeft: `${Math.min(startPct, 98)}%`,
    width: `${Math.max(endPct - startPct, 2)}%`,
    backgroundColor: colors.charge,
  };

  return (
    <View style={styles.row} role="img" aria-label={`Battery ${startPct}% to ${endPct}%`}>
      <SecondaryText style={styles.level}>{startPct}%</SecondaryText>
      <View style={[styles.track, { backgroundColor: colors.outlineVariant }]}>
        <View style={[styles.fill, fillStyle]} />
      </View>
      <SecondaryText style={[styles.level, styles.endLevel]}>{endPct}%</SecondaryText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  level: { minWidth: 36, fontVariant: ['tabular-nums'] },
  endLevel: { textAlign: 'right' },
  track: { flex: 1, borderRadius: 4 },
  fill: { height: 8, borderRadius: 4 },
});
