import { saveDocuments } from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import { v4 as createUuid } from 'uuid';

import { resolveNullOnCancel } from './resolveNullOnCancel';

// react-native-share can share only from the cache directory.
const EXPORTS_DIRECTORY = `${RNFS.CachesDirectoryPath}/exports`;
// On Android the receiving app reads a shared file after `share()` has resolved.
const EXPORT_RETENTION_MS = 60 * 60 * 1000;
// react-native-fs parses a path as a URI on Android.
const URI_DELIMITER_PATTERN = /[%#?:/\\]/g;

// react-native-fs encodes in JavaScript, one character at a time. These built-ins are native.
function encodeUtf8Base64(text) {
  return global.btoa(unescape(encodeURIComponent(text)));
}

async function deleteExpiredExports() {
  const entries = await RNFS.readDir(EXPORTS_DIRECTORY);
  const expiredEntries = entries.filter(entry => Date.now() - entry.mtime > EXPORT_RETENTION_MS);
  await Promise.all(expiredEntries.map(entry => RNFS.unlink(entry.path)));
}

/** Creates an empty file in the cache directory. `save` and `share` resolve false on cancel. */
export async function createFile({ name, mimeType }) {
  const fileName = name.replace(URI_DELIMITER_PATTERN, '-');
  const directory = `${EXPORTS_DIRECTORY}/${createUuid()}`;
  const path = `${directory}/${fileName}`;
  const uri = `file://${encodeURI(path)}`;

  await RNFS.mkdir(directory);
  await deleteExpiredExports();
  await RNFS.writeFile(path, '');

  return {
    appendText: async text => RNFS.appendFile(path, encodeUtf8Base64(text), 'base64'),
    appendBase64: data => RNFS.appendFile(path, data, 'base64'),

    async save() {
      const results = await resolveNullOnCancel(
        saveDocuments({ sourceUris: [uri], fileName, mimeType, copy: true }),
      );
      if (results?.[0].error) {
        throw new Error(`saveDocuments failed: ${results[0].error}`);
      }
      return results !== null;
    },

    async share() {
      const { success } = await Share.open({ url: uri, type: mimeType, failOnCancel: false });
      return success;
    },
  };
}
