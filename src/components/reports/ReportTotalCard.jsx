import { StyleSheet, View } from 'react-native';

import Card from '../common/Card';
import Figure from '../common/Figure';
import FigureRow from '../common/FigureRow';
import SecondaryText from '../common/SecondaryText';

/** A report's result, `figure` under its `label`, above the `figures` that it rests on. */
export default function ReportTotalCard({ label, figure, figures }) {
  return (
    <Card color="header" role="group" aria-label="Totals" style={styles.card}>
      <View accessible>
        <SecondaryText color="onHeaderVariant">{label}</SecondaryText>
        <Figure {...figure} variant="displaySmall" color="onHeader" />
      </View>
      <FigureRow figures={figures} isOnHeader />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 18 },
});
