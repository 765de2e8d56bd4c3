import { StyleSheet } from 'react-native';

import { FLOATING_SHADOW, SPACING } from '../../config/theme';
import Card from '../common/Card';

/** A row of controls that floats over a map. */
export default function FloatingCard({ children }) {
  return (
    <Card color="surfaceRaised" style={styles.card}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SPACING.card,
    paddingVertical: 2,
    paddingHorizontal: 2,
    gap: 0,
    flexDirection: 'row',
    alignItems: 'center',
    boxShadow: FLOATING_SHADOW,
  },
});
