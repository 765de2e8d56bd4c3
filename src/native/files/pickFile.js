import { keepLocalCopy, pick, types } from '@react-native-documents/picker';
import RNFS from 'react-native-fs';

import { readText, readTextChunks } from './readTextFile';
import { resolveNullOnCancel } from './resolveNullOnCancel';

const COPY_DIRECTORY = `${RNFS.CachesDirectoryPath}/picked`;
const COPY_NAME = 'contents.txt';
const COPY_PATH = `${COPY_DIRECTORY}/${COPY_NAME}`;

async function replaceLocalCopy(document) {
  if (await RNFS.exists(COPY_DIRECTORY)) {
    await RNFS.unlink(COPY_DIRECTORY);
  }
  // `keepLocalCopy` fails on an empty file on Android.
  if (document.size === 0) {
    await RNFS.mkdir(COPY_DIRECTORY);
    await RNFS.writeFile(COPY_PATH, '');
    return;
  }
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  // The library creates a new directory for every copy and never deletes it.
  const libraryDirectory = decodeURIComponent(copy.localUri).replace(`/${COPY_NAME}`, '');
  await RNFS.moveFile(libraryDirectory, COPY_DIRECTORY);
}

/** Resolves null on cancel. The result is readable until another picked file is read. */
export async function pickFile() {
  // Document providers give CSV and JSON files many MIME types, so no filter is reliable.
  const documents = await resolveNullOnCancel(pick({ type: types.allFiles }));
  if (documents === null) {
    return null;
  }
  const [document] = documents;

  // Copying on first use lets the caller refuse an oversized file without waiting for the copy.
  let copyPromise = null;
  async function getCopyPath() {
    copyPromise ??= replaceLocalCopy(document);
    await copyPromise;
    return COPY_PATH;
  }

  return {
    name: document.name ?? '',
    size: document.size ?? (await RNFS.stat(await getCopyPath())).size,
    readText: async () => readText(await getCopyPath()),
    readTextChunks: async onChunk => readTextChunks(await getCopyPath(), onChunk),
  };
}
