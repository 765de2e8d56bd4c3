/** A string `name` must match the button's whole label. */
export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** `textsByLabel` maps each field's label to the text to type into it. */
export async function fillFields(page, textsByLabel) {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

export function chooseOption(page, fieldLabel, optionLabel) {
  return page.getByRole('combobox', { name: fieldLabel }).selectOption({ label: optionLabel });
}
