import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import Card from './Card';
import RowContent from './RowContent';

/** Shows long work. `fraction` is from 0 to 1. */
export default function ProgressCard({ title, message, fraction }) {
  const { colors } = useTheme();
  const percentage = Math.round(fraction * 100);

  return (
    <Card accessible role="progressbar" aria-label={title} aria-valuenow={percentage}>
      <RowContent title={title} subtitle={message} value={`${percentage}%`} />
      <View style={[styles.track, { backgroundColor: colors.outlineVariant }]}>
        <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors.charge }]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: 4 },
  fill: { height: 8, borderRadius: 4 },
});
