import { Buffer } from 'buffer';

const DEFAULT_CHUNK_LENGTH = 1024 * 1024;

/** Returns the result of `pickFile()` for `contents`, a string or a Buffer. */
export function buildPickedFile(
  contents,
  { name = 'picked-file', chunkLength = DEFAULT_CHUNK_LENGTH } = {},
) {
  const bytes = Buffer.from(contents);
  const text = bytes.toString('utf8').replace(/^\uFEFF/, '');
  return {
    name,
    size: bytes.length,
    readText: async () => text,
    async readTextChunks(onChunk) {
      for (let start = 0; start < text.length; start += chunkLength) {
        await onChunk(text.slice(start, start + chunkLength));
      }
    },
  };
}

/**
 * Returns the `files` adapter in memory. `deliveredFiles` lists each saved or shared file as
 * `{ name, mimeType, method, bytes, text }`. `pickFile()` resolves null, as on cancel, until
 * `setPickedFile(contents, options)` is called. With `shouldCancel`, saving and sharing cancel.
 */
export function createMemoryFiles({ shouldCancel = false } = {}) {
  const deliveredFiles = [];
  let pickedFile = null;

  async function createFile({ name, mimeType }) {
    const parts = [];

    async function deliverFile(method) {
      if (!shouldCancel) {
        const bytes = Buffer.concat(parts);
        deliveredFiles.push({ name, mimeType, method, bytes, text: bytes.toString('utf8') });
      }
      return !shouldCancel;
    }

    return {
      async appendText(text) {
        parts.push(Buffer.from(text));
      },
      async appendBase64(data) {
        parts.push(Buffer.from(data, 'base64'));
      },
      save: () => deliverFile('save'),
      share: () => deliverFile('share'),
    };
  }

  return {
    deliveredFiles,
    createFile,
    pickFile: async () => pickedFile,
    setPickedFile(contents, options) {
      pickedFile = buildPickedFile(contents, options);
    },
  };
}
