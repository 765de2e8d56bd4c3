import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import AppText from '../common/AppText';
import IconAction from '../common/IconAction';

/** The header of a screen above the tabs. `children` are its actions. */
export default function ScreenHeader({ title, isForm = false, color, children }) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconAction
        icon={isForm ? 'close' : 'arrow-left'}
        label={isForm ? 'Cancel' : 'Back'}
        color={color}
        onPress={navigation.goBack}
      />
      <AppText
        variant="headlineSmall"
        role="heading"
        color={color}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: 8, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, marginHorizontal: 4 },
  actions: { maxWidth: '45%', flexDirection: 'row', alignItems: 'center' },
});
