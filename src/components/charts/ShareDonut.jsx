import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { useTheme } from 'react-native-paper';

import useFormatter from '../../hooks/useFormatter';
import AppText from '../common/AppText';
import SecondaryText from '../common/SecondaryText';

const RADIUS = 58;
const INNER_RADIUS = 40;

/**
 * A ring beside its legend. `slices` are `{ key, label, share, color }`, and `total` is the
 * `{ value, unit }` in the middle.
 */
export default function ShareDonut({ title, slices, total }) {
  const { colors } = useTheme();
  const { formatPercent } = useFormatter();
  const summary = slices.map(({ label, share }) => `${label} ${formatPercent(share)}`).join(', ');

  return (
    <View accessible role="img" aria-label={`${title}: ${summary}.`} style={styles.row}>
      <View style={styles.ring}>
        <PieChart
          donut
          data={slices.map(({ share, color }) => ({ value: share, color }))}
          radius={RADIUS}
          innerRadius={INNER_RADIUS}
          innerCircleColor={colors.surface}
          strokeWidth={slices.length > 1 ? 2 : 0}
          strokeColor={colors.surface}
        />
        <View style={[StyleSheet.absoluteFill, styles.center]}>
          <AppText variant="labelLarge" allowFontScaling={false}>
            {total.value}
          </AppText>
          <SecondaryText variant="labelSmall" allowFontScaling={false}>
            {total.unit}
          </SecondaryText>
        </View>
      </View>
      <View style={styles.legend}>
        {slices.map(({ key, label, share, color }) => (
          <View key={key} style={styles.entry}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <AppText variant="bodySmall" numberOfLines={1} style={styles.label}>
              {label}
            </AppText>
            <AppText variant="labelLarge">{formatPercent(share)}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
  },
  ring: { width: 2 * RADIUS, height: 2 * RADIUS, alignItems: 'center', justifyContent: 'center' },
  center: { alignItems: 'center', justifyContent: 'center' },
  legend: { flexGrow: 1, flexBasis: 160, gap: 4 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  label: { flex: 1 },
});
