import fs from 'node:fs';

import {
  blobs,
  cacheDirectory,
  createCancelError,
  files,
  nativePicker,
  setPickedDocument,
} from '../../test/native/fakeFileModules';

const MEBIBYTE = 1024 * 1024;

function pickDocument(contents, metadata) {
  setPickedDocument(contents, metadata);
  return files.pickFile();
}

async function collectChunks(file) {
  const chunks = [];
  await file.readTextChunks(chunk => chunks.push(chunk));
  return chunks;
}

describe('pickFile', () => {
  it('resolves null on cancel', async () => {
    nativePicker.pick.mockRejectedValue(createCancelError());

    expect(await files.pickFile()).toBeNull();
  });

  it('rejects when the dialog fails', async () => {
    nativePicker.pick.mockRejectedValue(new Error('No document provider'));

    await expect(files.pickFile()).rejects.toThrow('No document provider');
  });

  it('offers files of every type', async () => {
    await pickDocument('a,b');

    expect(nativePicker.pick.mock.lastCall[0].type).toEqual(['public.item']);
  });

  it('returns the name and the size in bytes', async () => {
    expect(await pickDocument('café')).toMatchObject({ name: 'log.csv', size: 5 });
  });

  it('measures a file whose provider gives no size', async () => {
    expect(await pickDocument('café', { size: null })).toMatchObject({ size: 5 });
  });

  it('copies nothing before the file is read', async () => {
    await pickDocument('a,b');

    expect(nativePicker.keepLocalCopy).not.toHaveBeenCalled();
  });
});

describe('readText', () => {
  it.each([
    ['decodes UTF-8', 'Café 🚗', 'Café 🚗'],
    ['drops a byte order mark', '\uFEFFa,b', 'a,b'],
    ['reads an empty file', '', ''],
  ])('%s', async (description, contents, expectedText) => {
    const file = await pickDocument(contents);

    expect(await file.readText()).toBe(expectedText);
  });

  it('rejects with FILE_NOT_UTF8 when the platform refuses the bytes', async () => {
    const file = await pickDocument(Uint8Array.of(0x43, 0xe9, 0x2c));

    await expect(file.readText()).rejects.toMatchObject({ code: 'FILE_NOT_UTF8' });
  });

  it('rejects when keepLocalCopy resolves with an error status', async () => {
    const file = await pickDocument('a,b');
    nativePicker.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'Disk full' }]);

    await expect(file.readText()).rejects.toThrow('Disk full');
  });

  it('copies once for two reads, because iOS moves the picked file', async () => {
    const file = await pickDocument('a,b');

    await file.readText();
    await file.readText();

    expect(nativePicker.keepLocalCopy).toHaveBeenCalledTimes(1);
  });

  it('leaves only the latest copy in the cache directory', async () => {
    await (await pickDocument('first')).readText();
    await (await pickDocument('second')).readText();

    expect(fs.readdirSync(cacheDirectory)).toEqual(['picked']);
  });

  it('releases the native memory', async () => {
    await (await pickDocument('a,b')).readText();

    expect(blobs.size).toBe(0);
  });
});

describe('readTextChunks', () => {
  it('delivers chunks of one mebibyte', async () => {
    const chunks = await collectChunks(await pickDocument('a'.repeat(2 * MEBIBYTE + 5)));

    expect(chunks.map(chunk => chunk.length)).toEqual([MEBIBYTE, MEBIBYTE, 5]);
  });

  it.each([1, 2, 3, 4])('keeps a character whole that starts %i bytes early', async byteCount => {
    const file = await pickDocument(`${'a'.repeat(MEBIBYTE - byteCount)}🚗end`);

    const chunks = await collectChunks(file);

    expect(chunks.map(chunk => chunk.slice(-3))).toEqual(['a🚗', 'end']);
  });

  it('rejects when an asynchronous onChunk rejects', async () => {
    const file = await pickDocument('a,b');

    await expect(file.readTextChunks(() => Promise.reject(new Error('Bad row')))).rejects.toThrow(
      'Bad row',
    );
  });
});
