import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../config/theme';

export default function FloatingChips({ style, children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={style}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: SPACING.card, paddingTop: 2, gap: 8 },
});
