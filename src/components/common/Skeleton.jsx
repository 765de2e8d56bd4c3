import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import Card from './Card';
import { RADIUS, SPACING } from '../../config/theme';

/** Placeholder rows. `isInset` adds the screen's side margins. */
export default function Skeleton({ rowCount = 4, isInset = false }) {
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.surfaceVariant };

  return (
    <View role="progressbar" aria-label="Loading" style={[styles.list, isInset && styles.inset]}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <View style={[styles.tile, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, fill]} />
            <View style={[styles.line, styles.shortLine, fill]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.gap },
  inset: { padding: SPACING.screen },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 12, gap: 12 },
  tile: { width: 44, height: 44, borderRadius: RADIUS.field },
  lines: { flex: 1, gap: 8 },
  line: { width: '70%', height: 12, borderRadius: 6 },
  shortLine: { width: '40%' },
});
