import { screen } from '@testing-library/react-native';

import { listVehicles } from '../../src/database/vehicles';
import AppError from '../../src/domain/AppError';
import { buildVehicle } from '../../test/factories';
import { createMemoryFiles } from '../../test/files';
import { chooseOption, fillFields, pressControl, renderApp } from '../../test/renderApp';

const PLAIN_TEXT = 'Date,Network,kWh,Cost (USD)\n2026-05-03,Home,41.5,6.25';

async function chooseFile(text, options) {
  const files = createMemoryFiles();
  files.setPickedFile(text, { name: 'log.csv' });
  const adapters = await renderApp({ files, ...options });
  await pressControl(
    options?.records ? 'More' : 'Import from another app',
    options?.records && 'tab',
  );
  if (options?.records) {
    await pressControl(/^Import/);
  }
  await pressControl('Choose a CSV file');
  return adapters;
}

async function openPreview() {
  const adapters = await chooseFile(PLAIN_TEXT);
  await pressControl('Continue');
  await fillFields({ 'Battery size': '64', Name: 'Kona' });
  await pressControl('Show preview');
  await screen.findByText('First rows');
  return adapters;
}

test('invalid UTF-8 on iOS says how to save the file', async () => {
  const readText = () => Promise.reject(new AppError('FILE_NOT_UTF8', 'Invalid UTF-8'));
  await chooseFile('', {
    files: { pickFile: async () => ({ name: 'log.csv', size: 9, readText }) },
  });

  expect(await screen.findByText(/save it as “CSV UTF-8”\.$/)).toBeVisible();
});

test('a file over the size limit says what to do', async () => {
  await chooseFile('', {
    files: { pickFile: async () => ({ name: 'wattmile-trips.csv', size: 39_000_000 }) },
  });

  expect(await screen.findByText(/30 MB.*Export fewer dates.*Backup and restore/)).toBeVisible();
});

test('switching to trips names the columns that are missing', async () => {
  await chooseFile(PLAIN_TEXT);
  await pressControl('Trips', 'radio');

  expect(
    screen.getByText(
      'Choose a column for Start odometer, End odometer, Start battery and End battery.',
    ),
  ).toBeVisible();
});

test('a new vehicle needs its battery size', async () => {
  await chooseFile(PLAIN_TEXT);
  await pressControl('Continue');
  await pressControl('Show preview');

  expect(await screen.findByText('Enter the battery size, such as 75.')).toBeVisible();
});

test('an ambiguous date has to be answered', async () => {
  await chooseFile('Date,kWh\n03/04/2026,5');
  await pressControl('Continue');
  await pressControl('Show preview');

  expect(await screen.findByText('Choose what the file means.')).toBeVisible();
});

test('a name in the file can mean a vehicle that is already here', async () => {
  await chooseFile('Date,Car,Network,kWh\n2026-05-03,Hyundai,Home,5', {
    records: { vehicles: [buildVehicle()] },
  });
  await pressControl('Continue');
  await screen.findByText('A few details');
  await chooseOption('Vehicle', 'Blue Ioniq');
  await pressControl('Show preview');

  expect(await screen.findByText(/PM · Blue Ioniq$/)).toBeVisible();
});

test('going back to the columns keeps the answers', async () => {
  await openPreview();
  await pressControl('Back');
  await pressControl('Back');
  await pressControl('Continue');

  expect(await screen.findByLabelText('Battery size')).toHaveDisplayValue('64');
});

test('the import adds the vehicle as it was entered', async () => {
  const { database } = await openPreview();
  await pressControl('Import 1 charge');
  await screen.findByText('1 charge imported');

  expect(await listVehicles(database)).toMatchObject([
    { name: 'Kona', batteryKwh: 64, isDefault: true },
  ]);
});

test('a failed write says that nothing changed, and can be tried again', async () => {
  const { database } = await openPreview();
  jest.spyOn(database, 'executeBatch').mockRejectedValueOnce(new Error('disk full'));
  await pressControl('Import 1 charge');
  await screen.findByText(/nothing was changed/);
  await pressControl('Import 1 charge');

  expect(await screen.findByText('1 charge imported')).toBeVisible();
});
