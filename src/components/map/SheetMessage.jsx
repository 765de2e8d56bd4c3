import { StyleSheet, View } from 'react-native';

import AppButton from '../common/AppButton';
import AppText from '../common/AppText';
import IconTile from '../common/IconTile';
import ScrollContent from '../layout/ScrollContent';

/** An empty or error state that fits a map's sheet. `action` holds AppButton's props. */
export default function SheetMessage({ icon, tone, title, message, action, children }) {
  return (
    <ScrollContent gap={14}>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} size={52} />
        <View style={styles.text}>
          <AppText variant="titleLarge" role="heading">
            {title}
          </AppText>
          {message && <AppText color="onSurfaceVariant">{message}</AppText>}
        </View>
      </View>
      {action && <AppButton {...action} />}
      {children}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 14 },
  text: { flex: 1, justifyContent: 'center', gap: 2 },
});
