import { StyleSheet, View } from 'react-native';

import AppText from './AppText';

/** `children` sit at the trailing edge: a total or a TextButton. */
export default function SectionHeader({ title, children }) {
  return (
    <View style={styles.header}>
      <AppText variant="titleLarge" role="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 40,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  title: { flexShrink: 1 },
});
