import { createContext, useContext } from 'react';

export const FeedbackContext = createContext(null);

/**
 * Returns the app's snackbar and dialog functions:
 *
 * - `showMessage(text, { label, onPress }?)` confirms an action, optionally with a button.
 * - `requestConfirmation({ title, message, confirmLabel, cancelLabel?, isDestructive? })` resolves
 *   to whether the person confirmed.
 * - `runAction(operation)` awaits `operation()` and shows its failure, if any.
 */
export default function useFeedback() {
  return useContext(FeedbackContext);
}
