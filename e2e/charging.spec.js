import { expect, fillFields, openApp, pressButton, test } from './support';

test('acceptance 4: a stop far past the previous reading saves once confirmed', async ({
  page,
}) => {
  await openApp(page, { data: 'single' });
  await pressButton(page, 'Start trip');
  await expect(page.getByLabel('Start odometer')).toHaveValue('1150');
  await pressButton(page, 'Start trip');
  await pressButton(page, 'Add stop');
  await fillFields(page, { Energy: '38.2', Cost: '18.34', 'Odometer (optional)': '3150' });
  await pressButton(page, 'Save stop');

  await expect(page.getByRole('alertdialog')).toContainText(
    '3,150 mi is 2,000 mi past the previous reading of 1,150 mi.',
  );
  await pressButton(page, 'Save anyway');
  await expect(
    page.getByRole('button', { name: /\$18\.34.*38\.2 kWh|38\.2 kWh.*\$18\.34/ }),
  ).toBeVisible();
});
