import AppError from '../../domain/AppError';

const CHUNK_BYTES = 1024 * 1024;
const MAX_CONTINUATION_BYTES = 3;
const BYTE_ORDER_MARK_PATTERN = /^\uFEFF/;

// A Blob stays in native memory and is decoded there. react-native-fs decodes in JavaScript, through
// two arrays with one element per byte.
async function consumeBlob(path, consume) {
  const response = await fetch(`file://${encodeURI(path)}`);
  const blob = await response.blob();
  try {
    return await consume(blob);
  } finally {
    blob.close();
  }
}

async function decodeBlob(blob) {
  const text = await new Response(blob).text();
  // iOS returns no string for invalid UTF-8. Android substitutes U+FFFD.
  if (typeof text !== 'string') {
    throw new AppError('FILE_NOT_UTF8', 'The file is not valid UTF-8');
  }
  return text.replace(BYTE_ORDER_MARK_PATTERN, '');
}

function isContinuationByte(byte) {
  return byte >= 0x80 && byte < 0xc0;
}

/** Returns the first offset at or after `offset` that does not split a UTF-8 sequence. */
async function findCharacterBoundary(blob, offset) {
  if (offset >= blob.size) {
    return blob.size;
  }
  const slice = blob.slice(offset, offset + MAX_CONTINUATION_BYTES);
  const bytes = new Uint8Array(await new Response(slice).arrayBuffer());
  const boundaryIndex = bytes.findIndex(byte => !isContinuationByte(byte));
  return offset + (boundaryIndex === -1 ? bytes.length : boundaryIndex);
}

export function readText(path) {
  return consumeBlob(path, decodeBlob);
}

/** Calls and awaits `onChunk(text)` for each consecutive part of about CHUNK_BYTES. */
export function readTextChunks(path, onChunk) {
  return consumeBlob(path, async blob => {
    let start = 0;
    while (start < blob.size) {
      const end = await findCharacterBoundary(blob, start + CHUNK_BYTES);
      await onChunk(await decodeBlob(blob.slice(start, end)));
      start = end;
    }
  });
}
