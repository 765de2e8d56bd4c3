import { StyleSheet } from 'react-native';

import Card from './Card';
import Figure from './Figure';
import SecondaryText from './SecondaryText';

/** A labelled figure for a TileGrid. `children` go beneath it, as its basis or its trend. */
export default function StatTile({ label, value, unit, children }) {
  return (
    <Card style={styles.tile} role="group" aria-label={label}>
      <SecondaryText>{label}</SecondaryText>
      <Figure value={value} unit={unit} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  // A tile whose figure needs more than half the row takes a row of its own.
  tile: { flexGrow: 1, minWidth: '48%', maxWidth: '100%', gap: 2, paddingVertical: 14 },
});
