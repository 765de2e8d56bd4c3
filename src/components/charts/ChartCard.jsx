import { StyleSheet, View } from 'react-native';

import AppText from '../common/AppText';
import Card from '../common/Card';
import Figure from '../common/Figure';

/** A titled card. A `{ value, unit }` figure, a `badge` or a `control` sits beside the title. */
export default function ChartCard({ title, figure, badge, control, children }) {
  return (
    <Card role="group" aria-label={title}>
      <View style={styles.header}>
        <AppText
          variant="titleMedium"
          role="heading"
          style={control ? styles.titleBeforeControl : styles.title}
        >
          {title}
        </AppText>
        {figure && <Figure variant="titleLarge" {...figure} />}
        {badge}
        {control && <View style={styles.control}>{control}</View>}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  title: { flexShrink: 1 },
  titleBeforeControl: { flex: 1 },
  // A touch target is taller than the title, and reaches into the card's padding.
  control: { marginVertical: -6, maxWidth: '55%' },
});
