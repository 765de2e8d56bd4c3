import { StyleSheet, View } from 'react-native';

import AppIcon from './AppIcon';
import Card from './Card';
import RowContent from './RowContent';
import Touchable from './Touchable';

/**
 * A card that holds a RowContent, with `children` beneath it. `action` is a second control, such
 * as an OverflowMenu; it sits beside the pressable area so that screen readers reach both.
 */
export default function ListRow({ icon, action, children, onPress, ...contentProps }) {
  const Container = onPress ? Touchable : View;
  return (
    <Card style={styles.card}>
      <Container style={[styles.body, action && styles.bodyBeforeAction]} onPress={onPress}>
        <RowContent leading={icon && <AppIcon name={icon} color="primary" />} {...contentProps} />
        {children}
      </Container>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 12,
    justifyContent: 'center',
    gap: 10,
  },
  bodyBeforeAction: { paddingRight: 0 },
});
