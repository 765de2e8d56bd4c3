import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import {
  cacheDirectory,
  createCancelError,
  files,
  nativePicker,
  nativeShare,
} from '../../test/native/fakeFileModules';

function createCsvFile(name = 'trips 2027.csv') {
  return files.createFile({ name, mimeType: 'text/csv' });
}

async function getSharedPath(file) {
  await file.share();
  return fileURLToPath(nativeShare.open.mock.lastCall[0].urls[0]);
}

beforeEach(() => {
  nativeShare.open.mockResolvedValue({ success: true });
  nativePicker.writeDocuments.mockResolvedValue([{ uri: 'content://2', error: null }]);
});

describe('writing', () => {
  it('appends text as UTF-8', async () => {
    const file = await createCsvFile();

    await file.appendText('\uFEFFCafé,');
    await file.appendText('東京 🚗 100%');

    expect(fs.readFileSync(await getSharedPath(file), 'utf8')).toBe('\uFEFFCafé,東京 🚗 100%');
  });

  it('appends base64 as bytes', async () => {
    const file = await createCsvFile();

    await file.appendBase64('AP8=');
    await file.appendBase64('gA==');

    expect([...fs.readFileSync(await getSharedPath(file))]).toEqual([0, 255, 128]);
  });

  it('starts empty when the name was used before', async () => {
    await (await createCsvFile()).appendText('earlier export');

    expect(fs.readFileSync(await getSharedPath(await createCsvFile()), 'utf8')).toBe('');
  });

  it('writes inside the cache directory', async () => {
    const filePath = await getSharedPath(await createCsvFile());

    expect(filePath.startsWith(cacheDirectory)).toBe(true);
  });

  it('replaces URI delimiters in the name', async () => {
    const filePath = await getSharedPath(await createCsvFile('Van #2 1/27.csv'));

    expect(path.basename(filePath)).toBe('Van -2 1-27.csv');
  });

  it.each([
    [59, true],
    [61, false],
  ])('finds an export of %i minutes ago retained: %s', async (ageInMinutes, shouldExist) => {
    const filePath = await getSharedPath(await createCsvFile());
    const modifiedAt = new Date(Date.now() - ageInMinutes * 60000);
    fs.utimesSync(path.dirname(filePath), modifiedAt, modifiedAt);

    await createCsvFile();

    expect(fs.existsSync(filePath)).toBe(shouldExist);
  });
});

describe('share', () => {
  it.each([true, false])('resolves %s as the share sheet reports', async success => {
    nativeShare.open.mockResolvedValue({ success });

    expect(await (await createCsvFile()).share()).toBe(success);
  });
});

describe('save', () => {
  it('copies the file under its name and type', async () => {
    await (await createCsvFile()).save();

    expect(nativePicker.writeDocuments).toHaveBeenCalledWith({
      sourceUris: [expect.stringMatching(/^file:\/\/.*\/trips%202027\.csv$/)],
      fileName: 'trips 2027.csv',
      mimeType: 'text/csv',
      copy: true,
    });
  });

  it('resolves true when the file is written', async () => {
    expect(await (await createCsvFile()).save()).toBe(true);
  });

  it('resolves false on cancel', async () => {
    nativePicker.writeDocuments.mockRejectedValue(createCancelError());

    expect(await (await createCsvFile()).save()).toBe(false);
  });

  it('rejects when the result carries an error', async () => {
    nativePicker.writeDocuments.mockResolvedValue([{ error: 'No output stream' }]);

    await expect((await createCsvFile()).save()).rejects.toThrow('No output stream');
  });
});
