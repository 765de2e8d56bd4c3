import { deleteExpiredRateLimits } from '../repositories/rateLimitRepository.js';
import { deleteExpiredCodes } from '../repositories/signInCodeRepository.js';

const CLEANUP_INTERVAL_MS = 5 * 60_000;

/** Deletes expired codes and rate-limit counters now and periodically. Returns a stop function. */
export function startCleanupJob(pool, logger) {
  async function deleteExpiredRows() {
    try {
      await deleteExpiredCodes(pool);
      await deleteExpiredRateLimits(pool);
    } catch (error) {
      logger.warn({ err: error }, 'Deleting expired rows failed; the next run retries');
    }
  }

  let latestRun = deleteExpiredRows();
  const timer = setInterval(() => {
    latestRun = deleteExpiredRows();
  }, CLEANUP_INTERVAL_MS);

  return async function stopCleanupJob() {
    clearInterval(timer);
    await latestRun;
  };
}
