import { expect } from '@playwright/test';

const LOAD_TIMEOUT_MS = 80_000;

async function waitForApp(page) {
  const root = page.locator('html[data-status]');
  await root.waitFor({ timeout: LOAD_TIMEOUT_MS });
  if ((await root.getAttribute('data-status')) === 'failed') {
    const message = await page.locator('#launch-message').textContent();
    throw new Error(`The preview failed to start: ${message}`);
  }
}

/** `parameters` are the preview's URL parameters, which dev/parameters.js lists. */
export async function openApp(page, parameters = {}) {
  const query = new URLSearchParams({ systemBars: 'shown', ...parameters });
  await page.goto(`${process.env.PREVIEW_URL}/?${query}`);
  await waitForApp(page);
}

/** Restarts the app with its stored records, settings, network and location. */
export async function reloadApp(page) {
  await page.reload();
  await waitForApp(page);
}

function setDeviceState(page, changes) {
  return page.evaluate(state => window.preview.setDeviceState(state), changes);
}

/** `network` is 'online' or 'offline'. */
export function setNetwork(page, network) {
  return setDeviceState(page, { network });
}

/** `location` is `{ lat, lng }` or a value of the `location` URL parameter. */
export function setLocation(page, location) {
  const value = typeof location === 'string' ? location : `${location.lat},${location.lng}`;
  return setDeviceState(page, { location: value });
}

/** `value` is 'YYYY-MM-DDTHH:mm'; a date or time field also takes that part alone. */
export async function pickDateTime(page, fieldLabel, value) {
  await page.getByRole('button', { name: `${fieldLabel}:` }).click();
  const input = page.getByTestId('date-time-input');
  const parts = value.split('T');
  const valuesByInputType = { date: parts[0], time: parts.at(-1), 'datetime-local': value };
  await input.fill(valuesByInputType[await input.getAttribute('type')]);
  await page
    .getByRole('dialog', { name: fieldLabel })
    .getByRole('button', { name: 'Done' })
    .click();
  await expect(input).toBeHidden();
}

/** Returns `[{ to, subject, text }]`, newest first. */
export async function listMail(email) {
  const query = new URLSearchParams({ to: email });
  const response = await fetch(`${process.env.PREVIEW_URL}/api/dev/mail?${query}`);
  return response.json();
}

/** Returns the newest code mailed to `email`. Call it once the app asks for the code. */
export async function readSignInCode(email) {
  await expect.poll(() => listMail(email), `mail to ${email}`).not.toHaveLength(0);
  const [{ text }] = await listMail(email);
  return text.match(/\b\d{6}\b/)[0];
}
