import { useState } from 'react';
import { useDispatch } from 'react-redux';

import useFeedback from './useFeedback';
import useFormatter from './useFormatter';
import * as actions from '../store/accountActions';
import { getErrorMessage } from '../utils/errorMessages';
import { ACCOUNT_ERROR_MESSAGES } from '../utils/syncText';

/** Takes the result of useSyncStatus. `runningAction` names the action in progress, if any. */
export default function useAccountActions({ account, ownerEmail, pendingCount, rejectedCount }) {
  const dispatch = useDispatch();
  const { requestConfirmation, showMessage } = useFeedback();
  const { formatCount } = useFormatter();
  const [runningAction, setRunningAction] = useState(null);
  const unsentCount = pendingCount + rejectedCount;
  const unsentChanges = formatCount(unsentCount, 'change');

  async function runAction(name, successMessage, confirmation) {
    if (runningAction || (confirmation && !(await requestConfirmation(confirmation)))) {
      return;
    }
    setRunningAction(name);
    try {
      await dispatch(actions[name]());
      showMessage(successMessage);
    } catch (error) {
      showMessage(getErrorMessage(error, ACCOUNT_ERROR_MESSAGES));
    } finally {
      setRunningAction(null);
    }
  }

  return {
    runningAction,
    addRecords: () => runAction('addRecordsToAccount', 'Adding the records to your account'),
    cancelSignIn: () => runAction('signOut', 'Signed out. Nothing was sent.'),
    removeRecords: () =>
      runAction('removeRecordsFromPhone', 'Records removed from this phone', {
        title: 'Remove the records from this phone?',
        message:
          unsentCount > 0
            ? `${unsentChanges} never synced to ${ownerEmail} and will be lost for good.`
            : `This can’t be undone. Unless it was deleted, the account ${ownerEmail} keeps its copy.`,
        confirmLabel: 'Remove',
        isDestructive: true,
      }),
    signOut: () =>
      runAction('signOut', 'Signed out', {
        title: 'Sign out of sync?',
        message:
          unsentCount > 0
            ? `Your records stay on this phone. ${unsentChanges} won’t reach your other phones until you sign in again.`
            : 'Your records stay on this phone and in your account.',
        confirmLabel: 'Sign out',
      }),
    deleteAccount: () =>
      runAction('deleteAccount', 'Account deleted', {
        title: 'Delete your account?',
        message: `This erases ${account.email} and its records from the server for good, and signs out all your phones. Each phone keeps the records it has.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      }),
  };
}
