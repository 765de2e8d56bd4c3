import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import { RADIUS, TONES } from '../../config/theme';
import useTone from '../../hooks/useTone';

export default function Badge({ label, tone = 'info' }) {
  const { background } = useTone(tone);
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      <AppText variant="labelSmall" color={TONES[tone].content}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: RADIUS.pill },
});
