import { useDispatch } from 'react-redux';

import useAdapters from './useAdapters';
import useFeedback from './useFeedback';
import useFileJob from './useFileJob';
import useSettings from './useSettings';
import { writeExport } from '../services/export/writeExport';
import { runWithSyncPaused } from '../store/syncActions';

const SUCCESS_MESSAGES = { save: 'File saved', share: 'File shared' };

/** `exportFile(kind, method)` writes the records under `filter`. `method` is 'save' or 'share'. */
export default function useExport(filter) {
  const dispatch = useDispatch();
  const adapters = useAdapters();
  const settings = useSettings();
  const { showMessage } = useFeedback();
  const job = useFileJob();

  function exportFile(kind, method) {
    return job.runJob('Making your file', async onProgress => {
      // A pull between two pages would leave totals that disagree with the rows.
      const file = await dispatch(
        runWithSyncPaused(() => writeExport(adapters, { kind, filter, settings, onProgress })),
      );
      if (await file[method]()) {
        showMessage(SUCCESS_MESSAGES[method]);
      }
    });
  }

  return { job, exportFile };
}
