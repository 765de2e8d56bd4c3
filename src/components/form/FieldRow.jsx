import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../config/theme';

const MIN_FIELD_WIDTH = 130;

/** Sets two fields or buttons side by side, or one above the other at large font scales. */
export default function FieldRow({ children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {children.map((child, index) => (
        <View key={index} style={[styles.cell, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  cell: { flexGrow: 1, flexShrink: 1 },
});
