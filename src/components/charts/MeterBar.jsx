import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

/** A decorative bar filled to `fraction`; the text beside it carries the value. */
export default function MeterBar({ fraction, colorIndex = 0 }) {
  const { colors } = useTheme();
  const fillStyle = {
    width: `${Math.max(fraction ?? 0, 0) * 100}%`,
    backgroundColor: colors.chartSeries[colorIndex],
  };

  return (
    <View style={[styles.track, { backgroundColor: colors.outlineVariant }]}>
      <View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: 3 },
  fill: { height: 6, borderRadius: 3 },
});
