import { setTimeout as delay } from 'node:timers/promises';

const DEFAULT_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 10;

/** Polls `getValue` and resolves with its first truthy result. */
export async function waitUntil(getValue, timeoutMs = DEFAULT_TIMEOUT_MS) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`No truthy result within ${timeoutMs} ms from ${getValue}`);
}
