import { Buffer, isUtf8 } from 'node:buffer';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { NativeModules } from 'react-native';

// The space makes a path differ from its percent-encoded URI.
export const cacheDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'wattmile cache '));

function describeEntry(entryPath) {
  const { mtimeMs, size } = fs.statSync(entryPath);
  return { path: entryPath, mtime: mtimeMs / 1000, size };
}

NativeModules.RNFSManager = {
  RNFSCachesDirectoryPath: cacheDirectory,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  appendFile: async (filePath, data) => fs.appendFileSync(filePath, data, 'base64'),
  exists: async filePath => fs.existsSync(filePath),
  mkdir: async directory => fs.mkdirSync(directory, { recursive: true }),
  moveFile: async (source, destination) => fs.renameSync(source, destination),
  readDir: async directory =>
    fs.readdirSync(directory).map(name => describeEntry(path.join(directory, name))),
  stat: async filePath => describeEntry(filePath),
  unlink: async filePath => fs.rmSync(filePath, { recursive: true }),
  writeFile: async (filePath, data) => fs.writeFileSync(filePath, data, 'base64'),
};

export const nativeShare = { getConstants: () => ({}), open: jest.fn() };
NativeModules.RNShare = nativeShare;

export const nativePicker = {
  pick: jest.fn(),
  writeDocuments: jest.fn(),
  keepLocalCopy: jest.fn(),
};
NativeModules.RNDocumentPicker = nativePicker;

export function createCancelError() {
  return Object.assign(new Error('The dialog was cancelled'), { code: 'OPERATION_CANCELED' });
}

/** Makes the next document dialog return `contents`, with `metadata` over the usual fields. */
export function setPickedDocument(contents, metadata) {
  const size = Buffer.byteLength(contents);
  nativePicker.pick.mockResolvedValue([{ uri: 'content://1', name: 'log.csv', size, ...metadata }]);
  nativePicker.keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => {
    if (size === 0) {
      return [{ status: 'error', copyError: 'No data was copied to the destination file' }];
    }
    const copyPath = path.join(fs.mkdtempSync(path.join(cacheDirectory, 'copy-')), fileName);
    fs.writeFileSync(copyPath, contents);
    return [{ status: 'success', localUri: pathToFileURL(copyPath).href }];
  });
}

// React Native's own Blob, FileReader and Response run over the two native modules below.
export const blobs = new Map();

function getBlobBytes({ blobId, offset, size }) {
  return blobs.get(blobId).subarray(offset, offset + size);
}

NativeModules.BlobModule = {
  getConstants: () => ({}),
  createFromParts: jest.fn(),
  release: blobId => blobs.delete(blobId),
};
NativeModules.FileReaderModule = {
  // As on iOS, invalid UTF-8 gives no string.
  readAsText: async blob => (isUtf8(getBlobBytes(blob)) ? getBlobBytes(blob).toString() : null),
  readAsDataURL: async blob => `data:;base64,${getBlobBytes(blob).toString('base64')}`,
};

global.Blob = jest.requireActual('react-native/Libraries/Blob/Blob').default;
global.FileReader = jest.requireActual('react-native/Libraries/Blob/FileReader').default;
global.Response = jest.requireActual('whatwg-fetch').Response;
const BlobManager = jest.requireActual('react-native/Libraries/Blob/BlobManager').default;

global.fetch = async uri => {
  const bytes = fs.readFileSync(fileURLToPath(uri));
  blobs.set(uri, bytes);
  return new Response(
    BlobManager.createFromOptions({ blobId: uri, offset: 0, size: bytes.length }),
  );
};

beforeEach(() => {
  jest.clearAllMocks();
  fs.mkdirSync(cacheDirectory, { recursive: true });
});

afterEach(() => fs.rmSync(cacheDirectory, { recursive: true }));

export const { files } = require('../../src/native/files');
