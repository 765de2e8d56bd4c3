import { StyleSheet, View } from 'react-native';

import Figure from './Figure';
import SecondaryText from './SecondaryText';

/** `figures` are `{ label, value, unit }`. They share a row, and wrap when they do not fit. */
export default function FigureRow({ figures, isOnHeader = false }) {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, unit }) => (
        <View key={label} style={styles.figure} accessible>
          <Figure value={value} unit={unit} color={isOnHeader ? 'onHeader' : 'onSurface'} />
          <SecondaryText color={isOnHeader ? 'onHeaderVariant' : 'onSurfaceVariant'}>
            {label}
          </SecondaryText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: 8 },
  figure: { flexGrow: 1, maxWidth: '100%' },
});
