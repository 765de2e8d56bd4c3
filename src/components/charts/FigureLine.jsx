import { StyleSheet, View } from 'react-native';

import useIsNarrow from '../../hooks/useIsNarrow';
import RowContent from '../common/RowContent';
import Touchable from '../common/Touchable';

/** A RowContent inside a ChartCard, with `children` beneath it. It is a button given `onPress`. */
export default function FigureLine({ leading, children, onPress, ...contentProps }) {
  const isNarrow = useIsNarrow();
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible style={styles.line} onPress={onPress}>
      <RowContent leading={!isNarrow && leading} {...contentProps} />
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 48, paddingVertical: 2, justifyContent: 'center', gap: 6 },
});
