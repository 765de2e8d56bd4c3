import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../config/theme';
import useBottomClearance from '../../hooks/useBottomClearance';

/** The scrolling body of a screen, with the side margins and the gap between cards. */
export default function ScrollContent({ gap = SPACING.gap, ...props }) {
  const paddingBottom = useBottomClearance();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { gap, paddingBottom }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.screen, paddingTop: 8 },
});
