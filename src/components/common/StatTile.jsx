import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Card from './Card';
import Figure from './Figure';
import SecondaryText from './SecondaryText';
import { SPACING } from '../../config/theme';

/** A labelled figure for a TileGrid. `children` go beneath it, as its basis or its trend. */
export default function StatTile({ label, value, unit, children }) {
  const { width, fontScale } = useWindowDimensions();
  // Text beneath the figure wraps rather than widening the tile.
  const maxWidth = ((width - SPACING.gap) / 2 - SPACING.screen - 2 * SPACING.card) * fontScale;

  return (
    <View style={styles.cell}>
      <Card style={styles.tile} role="group" aria-label={label}>
        <SecondaryText>{label}</SecondaryText>
        <Figure value={value} unit={unit} />
        {children && <View style={{ maxWidth }}>{children}</View>}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  // A tile whose figure needs more than half the row takes a row of its own.
  cell: { flexGrow: 1, minWidth: '49.9%', maxWidth: '100%', padding: SPACING.gap / 2 },
  tile: { flexGrow: 1, gap: 2, paddingVertical: 14 },
});
