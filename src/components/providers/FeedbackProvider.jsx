import { useMemo, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { v4 as createUuid } from 'uuid';

import ModalHost from './ModalHost';
import { RADIUS } from '../../config/theme';
import { FeedbackContext } from '../../hooks/useFeedback';
import { getErrorMessage } from '../../utils/errorMessages';
import ConfirmDialog from '../common/ConfirmDialog';

const MESSAGE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 7000;

/** Hosts the one snackbar and the one confirmation dialog. See useFeedback. */
export default function FeedbackProvider({ children }) {
  const [message, setMessage] = useState(null);
  const [confirmation, setConfirmation] = useState(null);

  const feedback = useMemo(() => {
    function showMessage(text, action) {
      setMessage({ id: createUuid(), text, action });
      // The snackbar is a live region, which only Android announces.
      if (Platform.OS === 'ios') {
        AccessibilityInfo.announceForAccessibility(text);
      }
    }

    function requestConfirmation(dialogProps) {
      return new Promise(resolve => setConfirmation({ dialogProps, resolve }));
    }

    async function runAction(operation) {
      try {
        await operation();
      } catch (error) {
        showMessage(getErrorMessage(error));
      }
    }

    return { showMessage, requestConfirmation, runAction };
  }, []);

  function answerConfirmation(isConfirmed) {
    setConfirmation(null);
    confirmation.resolve(isConfirmed);
  }

  return (
    <FeedbackContext value={feedback}>
      <ModalHost>
        {children}
        {confirmation && (
          <ConfirmDialog {...confirmation.dialogProps} onAnswer={answerConfirmation} />
        )}
        {message && (
          <Snackbar
            key={message.id}
            visible
            action={message.action}
            duration={message.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
            wrapperStyle={styles.snackbarWrapper}
            style={styles.snackbar}
            onDismiss={() => setMessage(null)}
          >
            {message.text}
          </Snackbar>
        )}
      </ModalHost>
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  // Clears both the tab bar and a FooterBar.
  snackbarWrapper: { bottom: 76 },
  snackbar: { marginHorizontal: 16, borderRadius: RADIUS.field },
});
