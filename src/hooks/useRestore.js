import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import useFeedback from './useFeedback';
import useFileJob from './useFileJob';
import { selectIsSignedIn } from '../store/accountSlice';
import { restoreRecords } from '../store/backupActions';
import { getRestoreConfirmation } from '../utils/backupText';

/**
 * `startRestore(mode)` confirms, restores the picked `file`, and opens the trips. Going back calls
 * `onClose()`, and is refused while the restore runs.
 */
export default function useRestore(file, onClose) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const { requestConfirmation, showMessage } = useFeedback();
  const job = useFileJob();
  const isFinished = useRef(false);

  usePreventRemove(true, ({ data }) => {
    if (isFinished.current) {
      navigation.dispatch(data.action);
    } else if (job.progress) {
      showMessage('Wait for the restore to finish.');
    } else {
      onClose();
    }
  });

  async function startRestore(mode) {
    if (!(await requestConfirmation(getRestoreConfirmation(mode, isSignedIn)))) {
      return;
    }
    await job.runJob('Restoring', async onProgress => {
      const hasChanges = await dispatch(restoreRecords({ file, mode, onProgress }));
      showMessage(hasChanges ? 'Backup restored' : 'You already have everything in this backup.');
      isFinished.current = true;
      navigation.popTo('Tabs', { screen: 'Trips' });
    });
  }

  return { job, startRestore };
}
