import path from 'node:path';

import { pressButton } from './controls';

const FILE_DIRECTORY = path.resolve(__dirname, '../../test/importFiles');

/** Starts on the import's first step. `file` is a name in test/importFiles or `{ name, text }`. */
export async function chooseCsv(page, file) {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a CSV file');
  const chooser = await chooserPromise;
  await chooser.setFiles(
    typeof file === 'string'
      ? path.join(FILE_DIRECTORY, file)
      : { name: file.name, mimeType: 'text/csv', buffer: Buffer.from(file.text) },
  );
}

export async function assignColumn(page, header, fieldLabel) {
  await page.getByRole('button', { name: new RegExp(`^${header}`) }).click();
  await page.getByRole('radio', { name: fieldLabel, exact: true }).click();
}
