import { inspectBackup } from '../../../src/services/backup/readBackup';
import { createTestDatabase } from '../../../test/database';
import {
  createBackupText,
  exportFile,
  readStoredRecords,
  restoreText,
} from '../../../test/exports';
import { buildTrip, buildVehicle } from '../../../test/factories';
import { buildPickedFile } from '../../../test/files';

let database;
let backupText;

beforeEach(async () => {
  const trips = [buildTrip(), buildTrip(), buildTrip()];
  database = await createTestDatabase({ vehicles: [buildVehicle()], trips });
  backupText = await createBackupText(database);
});

function editBackup(getChanges) {
  const backup = JSON.parse(backupText);
  return JSON.stringify({ ...backup, ...getChanges(backup) });
}

function inspectText(text) {
  return inspectBackup(buildPickedFile(text), { onProgress: jest.fn() });
}

test.each([
  ['a truncated backup', 'BACKUP_TRUNCATED', () => backupText.slice(0, -400)],
  ['an empty file', 'BACKUP_TRUNCATED', () => ''],
  ['another app’s JSON', 'BACKUP_FOREIGN', () => '{"trips":[{"miles":3}]}'],
  ['a CSV file', 'BACKUP_FOREIGN', () => 'Date,Miles\n2024-05-01,3\n'],
  ['a JSON export', 'BACKUP_IS_EXPORT', async () => (await exportFile(database, 'json')).text],
  ['a newer backup', 'BACKUP_TOO_NEW', () => editBackup(() => ({ schemaVersion: 2, trips: [{}] }))],
  ['broken JSON', 'BACKUP_MALFORMED', () => backupText.replace('"status":', '"status"')],
  [
    'a backup without a version',
    'BACKUP_INVALID',
    () => editBackup(() => ({ schemaVersion: null })),
  ],
  ['a backup without trips', 'BACKUP_INVALID', () => editBackup(() => ({ trips: undefined }))],
  ['a trip that is not an object', 'BACKUP_INVALID', () => editBackup(() => ({ trips: [null] }))],
  [
    'a repeated id',
    'BACKUP_INVALID',
    () => editBackup(({ trips }) => ({ trips: [...trips, ...trips] })),
  ],
  ['an unknown unit', 'BACKUP_INVALID', () => backupText.replace('"mi"', '"furlong"')],
])('a replace from %s fails with %s and changes nothing', async (_, code, getText) => {
  const expectedRecords = await readStoredRecords(database);

  await expect(restoreText(database, await getText())).rejects.toMatchObject({ code });

  expect(await readStoredRecords(database)).toEqual(expectedRecords);
});

test('a backup that is cut at any point is reported as truncated', async () => {
  for (let length = 1; length < backupText.trimEnd().length; length += 37) {
    await expect(inspectText(backupText.slice(0, length))).rejects.toMatchObject({
      code: 'BACKUP_TRUNCATED',
    });
  }
});

test('an invalid record is named with its number and field', async () => {
  const text = editBackup(({ trips }) => ({ trips: [trips[0], { ...trips[1], endAt: null }] }));

  await expect(inspectText(text)).rejects.toMatchObject({
    details: { tableKey: 'trips', recordNumber: 2, field: 'endAt' },
  });
});

test('a file over the size limit is refused without being read', async () => {
  const file = { size: 320_000_001, readTextChunks: jest.fn() };

  await expect(inspectBackup(file, {})).rejects.toMatchObject({ code: 'FILE_TOO_LARGE' });
  expect(file.readTextChunks).not.toHaveBeenCalled();
});

test('inspecting counts the records that are not deleted', async () => {
  const text = editBackup(({ trips }) => ({ trips: [...trips, buildTrip({ deletedAt: 5 })] }));

  expect((await inspectText(text)).counts).toEqual({
    vehicles: 1,
    networks: 0,
    savedLocations: 0,
    trips: 3,
    chargingStops: 0,
  });
});
