import fs from 'node:fs/promises';

import { pressButton } from './controls';

/** Presses the button that saves a file, and returns that file as `{ name, buffer }`. */
export async function downloadFile(page, buttonName) {
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, buttonName);
  const download = await downloadPromise;
  return { name: download.suggestedFilename(), buffer: await fs.readFile(await download.path()) };
}

/** Presses the button that opens the file picker, and picks the file. */
export async function uploadFile(page, buttonName, { name, buffer }) {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await chooserPromise).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}
