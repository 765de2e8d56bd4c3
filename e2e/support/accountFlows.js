import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { fillFields, openTab, pressButton } from './controls';
import { readSignInCode } from './preview';

/** Tests share one server, so each needs an account of its own. */
export function createEmail(name = 'driver') {
  return `${name}.${randomUUID().slice(0, 6)}@example.com`;
}

/** Starts on any tab. `status` is the title of the sync status row. */
export async function openSyncScreen(page, status) {
  await openTab(page, 'More');
  await page.getByRole('button', { name: status }).click();
}

export async function requestCode(page, email) {
  await fillFields(page, { Email: email });
  await pressButton(page, 'Email me a code');
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
}

/** Starts on the sign-in form. */
export async function signIn(page, email) {
  await requestCode(page, email);
  await fillFields(page, { Code: await readSignInCode(email) });
}

export function expectSyncStatus(page, status) {
  return expect(page.getByRole('heading', { name: status })).toBeVisible();
}

export function confirmDialog(page, name) {
  return page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
}
