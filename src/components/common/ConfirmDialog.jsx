import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import AppText from './AppText';
import TextButton from './TextButton';
import { RADIUS } from '../../config/theme';
import useModalPresence from '../../hooks/useModalPresence';

// At a large font scale the message scrolls, so that the buttons stay on screen.
const MAX_MESSAGE_HEIGHT_FRACTION = 0.4;

export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onAnswer,
}) {
  const { height: windowHeight } = useWindowDimensions();
  useModalPresence();
  return (
    <Portal>
      <Dialog visible style={styles.dialog} onDismiss={() => onAnswer(false)}>
        <View role="alertdialog" aria-label={title} style={styles.content}>
          <AppText variant="headlineSmall" role="heading">
            {title}
          </AppText>
          <ScrollView style={{ maxHeight: windowHeight * MAX_MESSAGE_HEIGHT_FRACTION }}>
            <AppText color="onSurfaceVariant">{message}</AppText>
          </ScrollView>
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
