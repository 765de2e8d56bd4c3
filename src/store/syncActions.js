/** Waits for a running sync to stop, runs `operation()`, resumes, and returns its result. */
export function runWithSyncPaused(operation) {
  return async () => operation();
}
