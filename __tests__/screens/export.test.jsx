import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { createOfflineApi, createTokenStorage } from '../../test/adapters';
import { createTestDatabase } from '../../test/database';
import { readStoredRecords } from '../../test/exports';
import { buildOtherVehicle, buildTrip, buildVehicle } from '../../test/factories';
import { createMemoryFiles } from '../../test/files';
import backup from '../../test/fixtures/backupVersion1.json';
import { fillFields, pressControl, renderApp } from '../../test/renderApp';
import { EMAIL } from '../../test/sync/devices';
import { createFakeServer } from '../../test/sync/fakeServer';

const otherVehicle = buildOtherVehicle();
const records = {
  vehicles: [buildVehicle(), otherVehicle],
  trips: [buildTrip(), buildTrip({ vehicleId: otherVehicle.id })],
};

async function openFromMore(title, { files = createMemoryFiles(), ...options } = {}) {
  const adapters = await renderApp({ records, files, ...options });
  await pressControl('More', 'tab');
  await pressControl(new RegExp(`^${title}`));
  return adapters;
}

/** Its buttons are disabled until the totals have loaded. */
async function openExport(options) {
  const adapters = await openFromMore('Export', options);
  await screen.findByLabelText('In this export');
  return adapters;
}

/** Runs the timers that a job yields to. */
function finishJob() {
  return act(() => jest.advanceTimersByTimeAsync(100));
}

async function chooseBackup(files, changes) {
  files.setPickedFile(JSON.stringify({ ...backup, ...changes }));
  await pressControl(/^Choose a backup/);
  await finishJob();
}

async function openSignedIn(title) {
  const server = createFakeServer();
  const tokenStorage = createTokenStorage();
  const api = createOfflineApi(server.createApi(tokenStorage));
  const adapters = await openFromMore('Sync is off', { api, tokenStorage });
  await fillFields({ Email: EMAIL });
  await pressControl('Email me a code');
  await fillFields({ Code: server.readCode(EMAIL) });
  await screen.findByRole('heading', { name: 'Up to date' });
  await pressControl('Back');
  await pressControl(new RegExp(`^${title}`));
  return { ...adapters, server };
}

/** Ends on the confirmation. */
async function startReplace(files) {
  await chooseBackup(files);
  await pressControl(/^Replace/, 'radio');
  await pressControl('Restore');
}

test('an export holds only the chosen vehicles', async () => {
  const { files } = await openExport();
  await pressControl('Vehicles: All vehicles');
  await pressControl(/Red Leaf/, 'checkbox');
  await pressControl('Done');
  await pressControl(/CSV of trips/, 'radio');

  await pressControl('Share');
  await finishJob();

  expect(files.deliveredFiles).toMatchObject([
    { method: 'share', text: expect.stringContaining('Red Leaf') },
  ]);
  expect(files.deliveredFiles[0].text).not.toContain('Blue Ioniq');
});

test('a canceled export delivers no file', async () => {
  const { files } = await openExport();
  await pressControl(/JSON/, 'radio');
  await pressControl('Save file');

  await pressControl('Cancel');
  await finishJob();

  expect(screen.getByRole('button', { name: 'Save file' })).toBeOnTheScreen();
  expect(files.deliveredFiles).toEqual([]);
});

test('a file that cannot be written is reported', async () => {
  const createFile = () => Promise.reject(new Error('ENOSPC'));
  await openExport({ files: { createFile } });

  await pressControl('Save file');
  await finishJob();

  expect(screen.getByText(/free storage/)).toBeOnTheScreen();
});

test('a backup whose dialog is canceled does not count as made', async () => {
  await openFromMore('Backup and restore', { files: createMemoryFiles({ shouldCancel: true }) });

  await pressControl('Save backup');
  await finishJob();

  expect(screen.getByRole('button', { name: 'Save backup' })).toBeOnTheScreen();
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

test('an invalid backup is refused with the record and the field', async () => {
  const { files } = await openFromMore('Backup and restore');

  await chooseBackup(files, { trips: [buildTrip({ endAt: null })] });

  expect(screen.getByText(/“endAt” in trip 1 is missing or not valid/)).toBeOnTheScreen();
});

test('declining the confirmation restores nothing', async () => {
  const { database, files } = await openFromMore('Backup and restore');
  await chooseBackup(files);
  await pressControl('Restore');

  await pressControl('Cancel');
  await finishJob();

  expect((await readStoredRecords(database)).trips).toHaveLength(2);
});

test.each([
  ['Merge', 'mi'],
  ['Replace', 'km'],
])('%s with a backup in kilometers leaves the unit "%s"', async (mode, expectedUnit) => {
  const { files } = await openFromMore('Backup and restore');
  await chooseBackup(files, { settings: { ...backup.settings, unit: 'km' } });
  await pressControl(new RegExp(`^${mode}`), 'radio');
  await pressControl('Restore');

  await pressControl(mode);
  await finishJob();

  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  expect(JSON.parse(await AsyncStorage.getItem('settings')).unit).toBe(expectedUnit);
});

test('Back is refused while a restore runs', async () => {
  const { files } = await openFromMore('Backup and restore', {
    database: await createTestDatabase(),
  });
  await chooseBackup(files);
  await pressControl('Restore');
  await pressControl('Replace');

  await pressControl('Back');

  expect(screen.getByText('Wait for the restore to finish.')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Restoring' })).toBeOnTheScreen();
  await finishJob();
});

test('a restore says so when it reaches its final batch', async () => {
  const { database, files } = await openFromMore('Backup and restore');
  await startReplace(files);
  const { executeBatch } = database;
  jest
    .spyOn(database, 'executeBatch')
    .mockImplementation(statements =>
      statements.some(({ sql }) => sql.startsWith('INSERT INTO Trip'))
        ? new Promise(() => {})
        : executeBatch(statements),
    );

  await pressControl('Replace');
  await finishJob();

  expect(screen.getByText(/^Last step/)).toBeOnTheScreen();
});

describe('while signed in', () => {
  test('a replace warns that every device changes', async () => {
    await startReplace((await openSignedIn('Backup and restore')).files);

    expect(screen.getByText(/deleted on every device of your account/)).toBeOnTheScreen();
  });

  test('a replace leaves the account with only the backup’s trips', async () => {
    const { files, server } = await openSignedIn('Backup and restore');
    await startReplace(files);

    await pressControl('Replace');
    await finishJob();

    const liveTrips = server.listRows(EMAIL).filter(row => row.status && row.deletedAt === null);
    expect(liveTrips.map(({ id }) => id).sort()).toEqual([backup.trips[0].id, backup.trips[2].id]);
  });

  test('an export writes its file before sync runs again', async () => {
    const { api, connectivity } = await openSignedIn('Export');
    await screen.findByLabelText('In this export');
    const pullItems = jest.spyOn(api, 'pullItems');
    await pressControl(/JSON/, 'radio');
    await pressControl('Save file');

    await act(async () => connectivity.setOnline(false));
    await act(async () => connectivity.setOnline(true));

    expect(pullItems).not.toHaveBeenCalled();
    await finishJob();
  });
});
