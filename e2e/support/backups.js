import fs from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { expectSyncStatus, openSyncScreen, signIn } from './accountFlows';
import { openTab, pressButton } from './controls';
import { uploadFile } from './files';

const FIXTURE_PATH = path.resolve(__dirname, '../../test/fixtures/backupVersion1.json');

/** Returns the fixture backup as a file, with the properties from `getChanges(backup)`. */
export function createBackupFile(getChanges = () => ({})) {
  const backup = JSON.parse(fs.readFileSync(FIXTURE_PATH, 'utf8'));
  const text = JSON.stringify({ ...backup, ...getChanges(backup) });
  return { name: 'wattmile-backup-2024-05-11.json', buffer: Buffer.from(text) };
}

/** `title` is the start of a row's text on the More tab. */
export async function openFromMore(page, title) {
  await openTab(page, 'More');
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

/** Ends on the More tab. */
export async function signInAndSync(page, email) {
  await openSyncScreen(page, 'Sync is off');
  await signIn(page, email);
  await expectSyncStatus(page, 'Up to date');
  await pressButton(page, 'Back');
}

/** Starts on the backup screen. */
export async function replaceFromBackup(page, file) {
  await uploadFile(page, 'Choose a backup', file);
  await page.getByRole('radio', { name: 'Replace' }).click();
  await pressButton(page, 'Restore');
  await pressButton(page, 'Replace');
  await expect(page.getByText('Backup restored')).toBeVisible();
}

export async function restoreOnFirstRun(page, file) {
  await pressButton(page, 'Restore a backup');
  await replaceFromBackup(page, file);
}
