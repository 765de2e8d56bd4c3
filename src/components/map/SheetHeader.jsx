import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import AppText from '../common/AppText';
import IconAction from '../common/IconAction';
import SecondaryText from '../common/SecondaryText';

/** `closeAction` is the `{ label, onPress }` that returns to the whole list. */
export default function SheetHeader({ title, subtitle, closeAction }) {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText variant="titleLarge" role="heading" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle ? <SecondaryText numberOfLines={2}>{subtitle}</SecondaryText> : null}
      </View>
      {closeAction && <IconAction icon="close" {...closeAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    paddingLeft: SPACING.screen,
    paddingRight: 8,
    paddingBottom: 8,
    flexDirection: 'row',
    alignItems: 'center',
  },
  text: { flex: 1 },
});
