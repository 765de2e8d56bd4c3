import fs from 'node:fs';
import path from 'node:path';

import { uploadFile } from './files';

const FILE_DIRECTORY = path.resolve(__dirname, '../../test/importFiles');

/** Starts on the import's first step. `file` is a name in test/importFiles or `{ name, text }`. */
export function chooseCsv(page, file) {
  const pickedFile =
    typeof file === 'string'
      ? { name: file, buffer: fs.readFileSync(path.join(FILE_DIRECTORY, file)) }
      : { name: file.name, buffer: Buffer.from(file.text) };
  return uploadFile(page, 'Choose a CSV file', pickedFile);
}

export async function assignColumn(page, header, fieldLabel) {
  await page.getByRole('button', { name: new RegExp(`^${header}`) }).click();
  await page.getByRole('radio', { name: fieldLabel, exact: true }).click();
}
