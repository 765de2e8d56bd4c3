import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import IconTile from './IconTile';
import RowContent from './RowContent';
import Touchable from './Touchable';

const MARKER_SIZE = 36;

/** One event of a vertical timeline. It takes RowContent's props, with `children` beneath. */
export default function TimelineItem({ icon, tone, isLast, children, onPress, ...contentProps }) {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;

  return (
    <Container style={styles.item} onPress={onPress}>
      <View style={styles.rail}>
        <IconTile icon={icon} tone={tone} size={MARKER_SIZE} isRound />
        {!isLast && <View style={[styles.line, { backgroundColor: colors.outlineVariant }]} />}
      </View>
      <View style={styles.body}>
        <RowContent {...contentProps} />
        {children}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: 12 },
  rail: { alignItems: 'center' },
  line: { flexGrow: 1, width: 2, marginVertical: 3 },
  body: { flex: 1, paddingBottom: 18, gap: 6 },
});
