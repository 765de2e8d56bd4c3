import { useEffect, useRef, useState } from 'react';

import useAdapters from './useAdapters';
import AppError from '../domain/AppError';

/**
 * Runs one long job at a time. `runJob(title, operation)` awaits `operation(onProgress)` and keeps
 * its failure in `error`. Meanwhile `progress` is `{ title, fraction }`. After `cancelJob()`, or
 * once the screen is gone, `onProgress` throws, which ends the job.
 */
export default function useFileJob() {
  const { crashReporter } = useAdapters();
  const [progress, setProgress] = useState(null);
  const [error, setError] = useState(null);
  const isRunning = useRef(false);
  const isCanceled = useRef(false);

  function cancelJob() {
    isCanceled.current = true;
  }

  useEffect(() => cancelJob, []);

  async function runJob(title, operation) {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    isCanceled.current = false;
    let shownPercentage = null;

    function reportProgress(fraction) {
      if (isCanceled.current) {
        throw new AppError('CANCELED', 'The job was canceled');
      }
      const percentage = Math.floor(fraction * 100);
      if (percentage !== shownPercentage) {
        shownPercentage = percentage;
        setProgress({ title, fraction });
      }
    }

    setError(null);
    reportProgress(0);
    try {
      await operation(reportProgress);
    } catch (jobError) {
      if (!(jobError instanceof AppError)) {
        crashReporter.recordError(jobError);
      }
      setError(jobError.code === 'CANCELED' ? null : jobError);
    } finally {
      isRunning.current = false;
      setProgress(null);
    }
  }

  return { progress, error, runJob, cancelJob };
}
