const DEBOUNCE_MS = 1000;
const FIRST_RETRY_DELAY_MS = 4000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Doubles with each failure. The jitter keeps phones from returning to a server all at once. */
function getRetryDelayMs(failureCount) {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/**
 * Runs one `runJob(signal)` at a time. The job resolves to `{ shouldRetry }` and never rejects.
 * A timer exists only for a debounce or a retry, and none while disabled or paused.
 */
export function createScheduler(runJob) {
  let isEnabled = false;
  let isRerunRequested = false;
  let pauseCount = 0;
  let failureCount = 0;
  let timer;
  let abortController = null;
  let runPromise = null;

  function isActive() {
    return isEnabled && pauseCount === 0;
  }

  function runAfter(delayMs) {
    clearTimeout(timer);
    if (isActive()) {
      timer = setTimeout(runNow, delayMs);
    }
  }

  async function executeRun() {
    abortController = new AbortController();
    isRerunRequested = false;
    const { shouldRetry } = await runJob(abortController.signal);
    abortController = null;
    failureCount = shouldRetry ? failureCount + 1 : 0;
    if (isRerunRequested) {
      runNow();
    } else if (shouldRetry) {
      runAfter(getRetryDelayMs(failureCount));
    }
  }

  function runNow() {
    clearTimeout(timer);
    if (abortController) {
      isRerunRequested = true;
    } else if (isActive()) {
      runPromise = executeRun();
    }
  }

  function stopRun() {
    clearTimeout(timer);
    abortController?.abort();
  }

  /** Enabling starts a run, and disabling aborts the current one. */
  function setEnabled(shouldEnable) {
    if (shouldEnable === isEnabled) {
      return;
    }
    isEnabled = shouldEnable;
    if (isEnabled) {
      failureCount = 0;
      runNow();
    } else {
      stopRun();
    }
  }

  async function runPaused(operation) {
    pauseCount++;
    try {
      stopRun();
      await runPromise;
      return await operation();
    } finally {
      pauseCount--;
      runNow();
    }
  }

  return { runNow, runDebounced: () => runAfter(DEBOUNCE_MS), runPaused, setEnabled };
}
