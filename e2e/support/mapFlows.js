import { pressButton } from './controls';

/** Starts on the place search, and chooses the first result for `text`. */
export async function choosePlace(page, text) {
  await page.getByRole('searchbox').fill(text);
  await page
    .getByRole('button', { name: new RegExp(`^${text} `) })
    .first()
    .click();
}

/** Starts on the home screen. */
export async function planRouteTo(page, town) {
  await pressButton(page, 'Plan route');
  await pressButton(page, 'To: Destination');
  await choosePlace(page, town);
}

export async function selectChipOption(page, chipTitle, optionLabel) {
  await page.getByRole('button', { name: `${chipTitle}:` }).click();
  await page.getByRole('radio', { name: optionLabel, exact: true }).click();
}
