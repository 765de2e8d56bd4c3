import yieldToInterface from '../../utils/yieldToInterface';

// Below SQLite's limit of 999 variables, so that one query can look up a whole chunk.
const CHUNK_SIZE = 500;

/** Awaits `onChunk(items)` for each chunk. `onProgress(fraction)` stops the work if it throws. */
export default async function processInChunks(items, onChunk, onProgress) {
  for (let start = 0; start < items.length; start += CHUNK_SIZE) {
    await onChunk(items.slice(start, start + CHUNK_SIZE));
    onProgress(Math.min((start + CHUNK_SIZE) / items.length, 1));
    await yieldToInterface();
  }
}
