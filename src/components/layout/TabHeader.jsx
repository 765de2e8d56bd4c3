import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import AppText from '../common/AppText';

/** The header of a tab. `children` are its actions. */
export default function TabHeader({ title, children }) {
  return (
    <View style={styles.header}>
      <AppText variant="headlineLarge" role="heading" maxFontSizeMultiplier={1.4}>
        {title}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    paddingLeft: SPACING.screen,
    paddingRight: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  actions: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});
