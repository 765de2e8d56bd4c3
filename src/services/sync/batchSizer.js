const MAX_BATCH_SIZE = 500;
const MIN_BATCH_SIZE = 10;
const FAILURE_DIVISOR = 5;

// Twice as many rows then still fit well within the request timeout of 15 seconds.
const FAST_RESPONSE_MS = 4000;

/**
 * Adapts the number of rows per request to the connection, from one sync to the next. Any failure
 * shrinks it, because Android reports a timeout as a lost connection.
 */
export function createBatchSizer() {
  let size = MAX_BATCH_SIZE;

  /** Returns the result of `sendRequest()`, and adjusts the size to how it went. */
  async function measureRequest(sendRequest) {
    const startTime = Date.now();
    try {
      const response = await sendRequest();
      if (Date.now() - startTime < FAST_RESPONSE_MS) {
        size = Math.min(size * 2, MAX_BATCH_SIZE);
      }
      return response;
    } catch (error) {
      size = Math.max(Math.floor(size / FAILURE_DIVISOR), MIN_BATCH_SIZE);
      throw error;
    }
  }

  return { getSize: () => size, measureRequest };
}
