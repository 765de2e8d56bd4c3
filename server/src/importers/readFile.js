import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';

/**
 * Yields what the last of `transforms` emits for the file's content. Any failure names the file and
 * the expected `format`.
 */
export async function* readFile(filePath, format, transforms) {
  try {
    // The callback is unused because pipeline destroys the last stream with the same error.
    yield* pipeline(createReadStream(filePath), ...transforms, () => {});
  } catch (error) {
    throw new Error(`Cannot read ${filePath} as ${format}: ${error.message}`, { cause: error });
  }
}

export async function* decodeUtf8(chunks) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of chunks) {
    yield decoder.decode(chunk, { stream: true });
  }
}
