import { StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import AppText from './AppText';
import TextButton from './TextButton';
import { RADIUS } from '../../config/theme';
import useModalPresence from '../../hooks/useModalPresence';

export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onAnswer,
}) {
  useModalPresence();
  return (
    <Portal>
      <Dialog visible style={styles.dialog} onDismiss={() => onAnswer(false)}>
        <View role="alertdialog" aria-label={title} style={styles.content}>
          <AppText variant="headlineSmall" role="heading">
            {title}
          </AppText>
          <AppText color="onSurfaceVariant">{message}</AppText>
          <View style={styles.actions}>
            <TextButton label={cancelLabel} onPress={() => onAnswer(false)} />
            <TextButton
              label={confirmLabel}
              color={isDestructive ? 'error' : 'primary'}
              onPress={() => onAnswer(true)}
            />
          </View>
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: RADIUS.sheet },
  content: { paddingHorizontal: 24, paddingBottom: 12, gap: 10 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: 28 },
});
